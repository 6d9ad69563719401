import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { gainBetween, type Course } from '../../src/domain/route/course';
import type { Section } from '../../src/domain/route/profile';
import { useLiveRide } from '../../src/hooks/recording/useLiveRide';
import { useCourseProgress, useRoutePositionM } from '../../src/hooks/ride/useLiveCourse';
import { useRideRoom, useRideScale } from '../../src/hooks/ride/useRideScale';
import { themedStyles } from '../../src/hooks/usePalette';
import { useFormat } from '../../src/hooks/usePreferences';
import { MIN_TARGET, RADIUS, SPACE, SURFACE_COLORS } from '../../src/theme';
import { clamp } from '../../src/utils/numbers';
import { ElevationProfile } from '../routes/ElevationProfile';
import { Row, Touchable } from '../ui';
import { RideText } from './RideText';

const PROFILE_HEIGHT = 84;
const AHEAD_M = 5000;
// The window moves in steps, so that the terrain is drawn again every few hundred metres, not every second.
const WINDOW_STEP_M = 500;
const STATUS_TONES = { approaching: 'muted', on: 'success', off: 'warning', finished: 'success' } as const;

function windowAhead({ fromM, toM }: Section, positionM: number): Section {
  const steppedM = (Math.floor(positionM / WINDOW_STEP_M) - 0.5) * WINDOW_STEP_M;
  const startM = clamp(steppedM, fromM, Math.max(fromM, toM - AHEAD_M));
  return { fromM: startM, toM: Math.min(toM, startM + AHEAD_M) };
}

/** Indoors, the surface under the wheels. Outdoors, whether the rider is on the course. */
function Whereabouts(): ReactNode {
  const { t } = useTranslation();
  const size = 10 * useRideScale();
  const surface = useLiveRide((ride) => ride?.indoor?.surface);
  const isFinishedIndoors = useLiveRide((ride) => ride?.indoor?.isRouteFinished);
  const outdoorStatus = useCourseProgress((progress) => progress?.status);
  const status = isFinishedIndoors ? 'finished' : outdoorStatus;
  if (status)
    return (
      <RideText variant="strong" tone={STATUS_TONES[status]}>
        {t(`ride.course.status.${status}`)}
      </RideText>
    );
  if (!surface) return null;
  const name = t(`surfaces.${surface}`);
  return (
    <Row gap="sm" accessible role="group" aria-label={`${t('figures.surface')} ${name}`}>
      <View
        style={{ width: size, height: size, borderRadius: size, backgroundColor: SURFACE_COLORS[surface] }}
      />
      <RideText variant="strong">{name}</RideText>
    </Row>
  );
}

function Remaining({ amount, words }: { amount: string; words: string }): ReactNode {
  return (
    <RideText variant="strong">
      {amount}
      <RideText variant="caption" tone="muted">{` ${words}`}</RideText>
    </RideText>
  );
}

/** What is left of the route, over its profile. A tap switches between the whole profile and what lies ahead. */
export function CoursePanel({ course, startsZoomed }: { course: Course; startsZoomed: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const scale = useRideScale();
  const isTight = useRideRoom() === 'tight';
  const [isZoomed, setZoomed] = useState(startsZoomed);
  const section = useLiveRide((ride) => ({
    fromM: ride?.setup.fromM ?? 0,
    toM: ride?.setup.toM ?? course.route.distanceM,
  }));
  const positionM = clamp(useRoutePositionM(), section.fromM, section.toM);
  const profile = (
    <ElevationProfile
      course={course}
      positionM={positionM}
      window={isZoomed ? windowAhead(section, positionM) : section}
      bare={isTight}
      height={isTight ? MIN_TARGET : Math.round(PROFILE_HEIGHT * scale)}
    />
  );
  return (
    <View style={styles.panel}>
      <Row wrap style={styles.facts}>
        <View style={styles.whereabouts}>
          <Whereabouts />
        </View>
        <Remaining amount={format.distance(section.toM - positionM).text} words={t('ride.course.toGo')} />
        {course.route.hasElevation && (
          <Remaining
            amount={format.height(gainBetween(course, positionM, section.toM)).text}
            words={t('ride.course.toClimb')}
          />
        )}
      </Row>
      {section.toM - section.fromM > AHEAD_M ? (
        <Touchable
          label={t(isZoomed ? 'ride.course.showWhole' : 'ride.course.showAhead')}
          onPress={() => setZoomed(!isZoomed)}
        >
          {profile}
        </Touchable>
      ) : (
        profile
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  panel: {
    paddingHorizontal: SPACE.gap,
    paddingVertical: 6,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  facts: { rowGap: 0 },
  whereabouts: { flexGrow: 1 },
}));
