import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { traceOf } from '../../src/domain/history/traces';
import type { Ride } from '../../src/domain/records/ride';
import type { WorkoutPlan } from '../../src/domain/records/workout';
import { sliceSamples, type Samples } from '../../src/domain/samples';
import { plannedDurationS } from '../../src/domain/workouts';
import {
  completionOf,
  stepResults,
  stepsOnTimer,
  type StepResult,
  type StepVerdict,
} from '../../src/domain/workouts/completion';
import { stepZone } from '../../src/domain/workouts/targets';
import { useFormat } from '../../src/hooks/usePreferences';
import { describeTarget } from '../../src/hooks/workouts/describeTarget';
import { stepTitles } from '../../src/hooks/workouts/stepTitles';
import type { Tone } from '../../src/theme';
import { Card, Divider, Pill, Row, Stack, Text } from '../ui';
import { ShowMore } from './ShowMore';
import { StepRow } from './StepsCard';
import { WorkoutProfile } from './WorkoutProfile';

const VERDICT_TONES: Record<StepVerdict, Tone> = {
  on_target: 'success',
  done: 'success',
  over: 'primary',
  under: 'warning',
  cut_short: 'warning',
  skipped: 'muted',
};
const WELL_DONE_FROM = 0.9;

interface IntervalsCardProps {
  ride: Ride;
  samples: Samples;
}

function Intervals({ ride, samples, plan }: IntervalsCardProps & { plan: WorkoutPlan }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const ftpW = plan.ftpW ?? ride.ftpW;
  const isRampTest = plan.purpose === 'ramp_test';
  const { results, completion, titleOf } = useMemo(
    () => ({
      results: stepResults(plan, samples, ride).map((result, index) => ({ ...result, index })),
      completion: completionOf(plan, samples, ride),
      titleOf: stepTitles(plan, ftpW),
    }),
    [plan, samples, ride, ftpW],
  );
  const { drawn, power } = useMemo(() => {
    const onTimer = { ...plan, steps: stepsOnTimer(plan) };
    return {
      drawn: onTimer,
      power: traceOf(sliceSamples(samples, 0, plannedDurationS(onTimer)), 'powerW'),
    };
  }, [plan, samples]);
  // Nobody finishes a ramp, so the steps that were not reached are no shortfall.
  const work = results.filter(({ step, riddenS }) => step.type === 'work' && (riddenS > 0 || !isRampTest));
  const rideGuidance = results.find(({ riddenS }) => riddenS > 0)?.judgedBy ?? plan.guidance ?? 'power';

  function row({
    index,
    step,
    riddenS,
    avgPowerW,
    settledHr,
    judgedBy,
    verdict,
  }: StepResult & { index: number }): ReactNode {
    const basis = { guidance: riddenS > 0 ? judgedBy : rideGuidance, ftpW, maxHr: ride.riderMaxHr };
    const reading = {
      power: format.power(avgPowerW).text,
      heart_rate: format.heartRate(settledHr).text,
      effort: '',
    }[judgedBy];
    const setting =
      step.intensity && t('workouts.intervals.setTo', { percent: format.percent(100 * step.intensity).text });
    return (
      <StepRow
        key={index}
        zone={stepZone(step, ftpW)}
        title={titleOf(index)}
        detail={`${format.stopwatch(step.durationS)} · ${describeTarget(step, basis, format)}`}
        value={[format.stopwatch(riddenS), reading].filter(Boolean).join(' · ')}
      >
        <Text variant="caption" tone={VERDICT_TONES[verdict]}>
          {[t(`workouts.intervals.verdicts.${verdict}`), setting].filter(Boolean).join(', ')}
        </Text>
      </StepRow>
    );
  }

  return (
    <Card
      icon="stats-chart"
      title={t('workouts.intervals.title')}
      subtitle={plan.name}
      accessory={
        !isRampTest && (
          <Pill
            tone={completion >= WELL_DONE_FROM ? 'success' : 'warning'}
            title={t('workouts.intervals.completed', { percent: format.percent(100 * completion).text })}
          />
        )
      }
    >
      <WorkoutProfile plan={drawn} ftpW={ftpW} height={88} ridden={power} />
      {power && (
        <Text variant="caption" tone="muted">
          {t('workouts.intervals.trace')}
        </Text>
      )}
      <Row>
        <Stack grow>
          <Text variant="label" tone="muted">
            {t('workouts.intervals.planned')}
          </Text>
        </Stack>
        <Text variant="label" tone="muted">
          {t('workouts.intervals.done')}
        </Text>
      </Row>
      <Divider />
      <ShowMore items={work} first={12}>
        {row}
      </ShowMore>
    </Card>
  );
}

/** Each interval, planned against done. Nothing for a ride without a workout. */
export function IntervalsCard({ ride, samples }: IntervalsCardProps): ReactNode {
  return ride.workout && <Intervals ride={ride} samples={samples} plan={ride.workout} />;
}
