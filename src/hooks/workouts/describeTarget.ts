import type { WorkoutStep } from '../../domain/records/workout';
import { effortOf, heartRateRange, type WorkoutRider } from '../../domain/workouts';
import type { Range } from '../../domain/workouts/targets';
import { i18n } from '../../i18n';
import type { Formatter, Measure } from '../../i18n/formatter';

export type TargetBasis = Pick<WorkoutRider, 'guidance' | 'ftpW' | 'maxHr'>;

export function measureRange(
  { low, high }: Range,
  measure: (value: number) => Measure,
  joint = '–',
): Measure {
  const last = measure(high);
  const lead = low === high ? '' : measure(low).value + joint;
  return { value: lead + last.value, unit: last.unit, text: lead + last.text };
}

/** A step's target in the terms that the rider steers by: "230–250 W", "152–171 bpm" or "Hard". */
export function describeTarget(
  step: WorkoutStep,
  { guidance, ftpW, maxHr }: TargetBasis,
  format: Formatter,
): string {
  const { targetLowW: low, targetHighW: high, ramp } = step;
  if (guidance === 'power' && low !== null && high !== null) {
    const ends = ramp === 'down' ? { low: high, high: low } : { low, high };
    return measureRange(ends, format.power, ramp && ` ${i18n.t('workouts.rampJoint')} `).text;
  }
  const beats = guidance === 'heart_rate' ? heartRateRange(step, ftpW, maxHr) : null;
  return beats
    ? measureRange(beats, format.heartRate).text
    : i18n.t(`workouts.efforts.${effortOf(step, ftpW)}`);
}
