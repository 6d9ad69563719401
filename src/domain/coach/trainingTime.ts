import { clamp, sum } from '../../utils/numbers';
import type { Rider } from '../records/rider';
import type { Guidance } from '../records/workout';
import { WEEKDAYS } from './days';

export const WEEKLY_HOURS = { min: 1, max: 30 } as const;
export const SHORTEST_RIDE_MIN = 20;
export const MIN_RIDING_DAYS = 2;
export const LONGEST_RIDE_S = 7 * 3600;
const MIN_ESTIMATED_HOURS = 3;
const UNLIMITED_DAY_MIN = 300;
/** A ride scores about as if it were this much shorter, since it warms up and cools down. */
export const WARM_UP_COST_S = 240;
const ROOM_TO_GROW = 1.2;
const LONGEST_TO_OTHERS = 4 / 3;

/** What an hour of the coach's sessions scores. The same riding scores less without a power meter. */
export const TSS_PER_HOUR: Record<Guidance, { week: number; hard: number; steady: number }> = {
  power: { week: 50, hard: 64, steady: 47 },
  heart_rate: { week: 35, hard: 48, steady: 34 },
  effort: { week: 40, hard: 40, steady: 40 },
};

export type Availability = Pick<Rider, 'weeklyHours' | 'weekdayMinutes'>;

export interface TrainingTime {
  weeklyHours: number;
  isEstimated: boolean;
  /** What `weeklyHours` is while the rider has set none. */
  estimatedHours: number;
  /** Monday first; 0 on a day off. */
  dayLimitsS: number[];
  /** The weekly hours, or the sum of the days if that is less. */
  usableHours: number;
  capacityTss: number;
}

/** The rider's normal week as coaching began. */
interface Habit {
  weeklyTss: number;
  tssPerHour: number | null;
}

export function trainingTimeOf(
  rider: Availability,
  guidance: Guidance,
  { weeklyTss, tssPerHour }: Habit,
): TrainingTime {
  const rate = TSS_PER_HOUR[guidance].week;
  // A guess must never cut the load that the rider already carries.
  const neededHours = Math.max((ROOM_TO_GROW * weeklyTss) / (tssPerHour || rate), weeklyTss / rate);
  const estimatedHours = Math.min(
    WEEKLY_HOURS.max,
    Math.max(MIN_ESTIMATED_HOURS, Math.ceil(2 * neededHours) / 2),
  );
  const weeklyHours = rider.weeklyHours ?? estimatedHours;
  const dayLimitsS = WEEKDAYS.map((weekday) => {
    const minutes = rider.weekdayMinutes?.[weekday] ?? UNLIMITED_DAY_MIN;
    return minutes < SHORTEST_RIDE_MIN ? 0 : Math.min(minutes * 60, LONGEST_RIDE_S);
  });
  // One day in seven is always rest.
  const ridingDaysS = [...dayLimitsS].sort((a, b) => b - a).slice(0, 6);
  const usableHours = Math.min(weeklyHours, sum(ridingDaysS) / 3600);
  // No one ride may be most of its week.
  const [longestS, ...othersS] = ridingDaysS.map((dayS) => Math.max(0, dayS - WARM_UP_COST_S));
  const loadedS = sum(othersS) + Math.min(longestS, LONGEST_TO_OTHERS * sum(othersS));
  return {
    weeklyHours,
    isEstimated: rider.weeklyHours === null && usableHours === weeklyHours,
    estimatedHours,
    dayLimitsS,
    usableHours,
    capacityTss: Math.floor(rate * clamp(loadedS / 3600, WEEKLY_HOURS.min / 2, weeklyHours)),
  };
}
