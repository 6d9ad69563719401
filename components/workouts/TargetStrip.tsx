import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CurrentStep } from '../../src/domain/workouts/player/playerView';
import { stepsAsTimed } from '../../src/domain/workouts/player/timeline';
import { effortOf, HR_SETTLES_WITHIN_S } from '../../src/domain/workouts/targets';
import { themedStyles } from '../../src/hooks/usePalette';
import { useFormat } from '../../src/hooks/usePreferences';
import { describeTarget } from '../../src/hooks/workouts/describeTarget';
import { stepTitles } from '../../src/hooks/workouts/stepTitles';
import { useTargetStrip, type TargetStripModel } from '../../src/hooks/workouts/useTargetStrip';
import { RADIUS, SPACE, tint, type Tone } from '../../src/theme';
import { IconTile, Row, Stack, Text } from '../ui';
import { RescueControls } from './RescueControls';
import { TargetGauge } from './TargetGauge';
import { WorkoutProfile } from './WorkoutProfile';

interface StepProps extends TargetStripModel {
  current: CurrentStep;
  scale: number;
}

const LAST_SECONDS = 5;
// The figures are large already, and the strip shares its screen.
const MAX_FONT_SCALE = 1.3;

/** One line: the most urgent of a released load, the workout's own words and the next step. */
function Message({
  workout: { spinUpRpm, plan },
  current: { next, text },
  basis,
  scale,
}: StepProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const line = (words: string, tone: Tone, role?: 'alert'): ReactNode => (
    <Text variant="control" tone={tone} role={role} numberOfLines={3} scale={scale}>
      {words}
    </Text>
  );
  if (plan.purpose === 'ramp_test' && !next) return line(t('workouts.strip.rampOver'), 'success', 'alert');
  if (spinUpRpm !== null)
    return line(
      t('workouts.strip.released', { cadence: format.cadence(spinUpRpm).text }),
      'warning',
      'alert',
    );
  if (text !== null) return line(text, 'text');
  if (!next) return line(t('workouts.strip.lastStep'), 'muted');
  return line(
    t('workouts.strip.next', {
      duration: format.duration(next.durationS),
      target: describeTarget(next, basis, format),
    }),
    'muted',
  );
}

function RunningStep(props: StepProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const { workout, current, session, basis, range, actual, scale } = props;
  const { plan, timeline } = workout;
  const { step, targetW, leftS } = current;
  const { ftpW, guidance } = basis;
  const { drawn, titleOf } = useMemo(
    () => ({
      drawn: { ...plan, steps: stepsAsTimed(timeline) },
      titleOf: stepTitles({ ...plan, steps: timeline.steps }, ftpW),
    }),
    [plan, timeline, ftpW],
  );
  const effort = effortOf(step, ftpW);
  const heading = [
    titleOf(current.index),
    guidance === 'heart_rate' && range && t(`workouts.efforts.${effort}`),
    step.cadenceRpm && format.cadence(step.cadenceRpm).text,
  ];
  const target =
    guidance === 'power' && step.ramp ? format.power(targetW).text : describeTarget(step, basis, format);
  const timeLeft = format.stopwatch(leftS);
  const figure = {
    variant: 'stat',
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    scale,
  } as const;
  const caption = {
    variant: 'label',
    tone: 'muted',
    numberOfLines: 1,
    scale,
  } as const;

  return (
    <>
      <Row>
        <Stack gap="none" grow>
          <Text {...caption}>{heading.filter(Boolean).join(' · ')}</Text>
          <View accessible role="group" aria-label={t('workouts.strip.target', { target })}>
            <Text {...figure}>{target}</Text>
          </View>
        </Stack>
        <View
          accessible
          role="timer"
          aria-label={`${t('workouts.strip.timeLeft')} ${timeLeft}`}
          style={styles.countdown}
        >
          <Text {...caption}>{t('workouts.strip.timeLeft')}</Text>
          <Text {...figure} tone={leftS <= LAST_SECONDS ? 'warning' : 'primary'}>
            {timeLeft}
          </Text>
        </View>
      </Row>
      {range ? (
        <TargetGauge
          range={range}
          actual={actual}
          isSettling={guidance === 'heart_rate' && current.offsetS < HR_SETTLES_WITHIN_S}
          mayGoEasy={current.step.type === 'cooldown'}
          measure={guidance === 'power' ? format.power : format.heartRate}
          scale={scale}
        />
      ) : (
        <Text variant="control" scale={scale}>
          {t(`workouts.feels.${effort}`)}
        </Text>
      )}
      <Message {...props} />
      <WorkoutProfile plan={drawn} ftpW={ftpW} height={36 * scale} cursorS={workout.timerS} />
      <RescueControls
        session={session}
        intensityPct={plan.purpose === 'ramp_test' || guidance !== 'power' ? null : workout.intensityPct}
        isErgOn={workout.isErgOn}
        isOnRamp={workout.isOnRamp}
      />
    </>
  );
}

/** The running workout on a ride screen, or nothing without one. `scale` enlarges it for a distant screen. */
export function TargetStrip({ scale = 1 }: { scale?: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const model = useTargetStrip();
  if (!model) return null;
  const { current } = model.workout;
  return (
    <View role="region" aria-label={t('workouts.strip.label')} style={styles.strip}>
      {current ? (
        <RunningStep {...model} current={current} scale={scale} />
      ) : (
        <Row style={styles.finished}>
          <IconTile name="checkmark-done" tone="success" size={40 * scale} />
          <Stack gap="none" grow>
            <Text variant="heading" scale={scale}>
              {t('workouts.strip.finishedTitle')}
            </Text>
            <Text variant="caption" tone="muted" scale={scale}>
              {t('workouts.strip.finishedBody')}
            </Text>
          </Stack>
        </Row>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  strip: {
    gap: 1,
    paddingTop: SPACE.sm,
    paddingHorizontal: SPACE.gap,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: tint(palette.primary, 0.6),
    backgroundColor: palette.card,
  },
  countdown: { alignItems: 'flex-end' },
  finished: { paddingBottom: SPACE.sm },
}));
