import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLiveRide } from '../../src/hooks/recording/useLiveRide';
import { describeOpenLap } from '../../src/hooks/ride/describeOpenLap';
import { useFormat } from '../../src/hooks/usePreferences';
import { i18n } from '../../src/i18n';
import type { Formatter } from '../../src/i18n/formatter';
import type { RideSnapshot } from '../../src/services/recording/recordingTypes';
import type { Tone } from '../../src/theme';
import { FaceText, useFaceScale } from './Face';

/** There is room for one line, so the gravest news wins. */
function statusOf(ride: RideSnapshot, format: Formatter): { words: string; tone: Tone } {
  const gps = ride.outdoor?.gps;
  if (ride.isWriteFailing) return { words: i18n.t('watch.notSaving'), tone: 'danger' };
  if (ride.locationProblem) return { words: i18n.t('watch.noLocation'), tone: 'danger' };
  if (ride.pause) return { words: i18n.t(`ride.paused.${ride.pause}.title`), tone: 'warning' };
  if (gps === 'lost' || gps === 'searching') return { words: i18n.t(`ride.gps.${gps}`), tone: 'warning' };
  const { title, time, isStage } = describeOpenLap(ride, format);
  return { words: `${title} · ${time}`, tone: isStage ? 'plan' : 'muted' };
}

export function RideStatus(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const scale = useFaceScale();
  const shown = useLiveRide(
    (ride) =>
      ride && {
        ...statusOf(ride, format),
        timer: format.stopwatch(ride.timerS),
        isPaused: ride.pause !== null,
      },
  );
  if (!shown) return null;
  return (
    <View
      accessible
      role="group"
      aria-label={`${t('figures.time')} ${shown.timer}, ${shown.words}`}
      style={{ height: 44 * scale, paddingTop: 8 * scale }}
    >
      <FaceText
        variant="title"
        tone={shown.isPaused ? 'warning' : 'primary'}
        allowFontScaling={false}
        style={{ lineHeight: 22 * scale }}
      >
        {shown.timer}
      </FaceText>
      <FaceText
        variant="control"
        scale={0.85}
        tone={shown.tone}
        allowFontScaling={false}
        style={{ lineHeight: 14 * scale }}
      >
        {shown.words}
      </FaceText>
    </View>
  );
}
