import { sum } from '../../utils/numbers';
import type { WorkoutPlan } from '../records/workout';
import type { Day } from './days';

/** Brisk is above endurance pace: no hard day follows it, though it is not one itself. */
export type Effort = 'easy' | 'brisk' | 'hard';

export interface DiaryRide {
  day: Day;
  durationS: number;
  effort: Effort;
  /** Null, like the rest below, for a ride without a workout. */
  purpose: WorkoutPlan['purpose'] | null;
  level: number | null;
  /** How much of its workout was ridden as asked, from 0 to 1. */
  completion: number | null;
}

/** What the rider has done: the load of every day, and the rides of recent weeks. */
export interface Diary {
  firstDay: Day;
  tss: number[];
  rides: DiaryRide[];
}

export const tssOn = ({ firstDay, tss }: Diary, day: Day): number =>
  day < firstDay ? 0 : (tss[day - firstDay] ?? 0);

export const rodeOn = (diary: Diary, day: Day): boolean => tssOn(diary, day) > 0;

/** Both ends are included, here and below. */
export function tssBetween(diary: Diary, first: Day, last: Day): number {
  let total = 0;
  for (let day = first; day <= last; day++) total += tssOn(diary, day);
  return total;
}

export const weekTss = (diary: Diary, monday: Day): number => tssBetween(diary, monday, monday + 6);

export function ridesBetween({ rides }: Diary, first: Day, last: Day): DiaryRide[] {
  let from = rides.length;
  while (from > 0 && rides[from - 1].day >= first) from--;
  return rides.slice(from).filter(({ day }) => day <= last);
}

export const secondsBetween = (diary: Diary, first: Day, last: Day): number =>
  sum(ridesBetween(diary, first, last).map(({ durationS }) => durationS));

export function hardDaysBetween(diary: Diary, first: Day, last: Day): Day[] {
  const hard = ridesBetween(diary, first, last).filter(({ effort }) => effort === 'hard');
  return [...new Set(hard.map(({ day }) => day))];
}

const BREAK_DAYS = 7;

/**
 * The length of a break of a week or more, for a week from the first ride after it; else 0.
 * With `daysAhead`, it answers for a later day, given that the rider keeps riding until then.
 */
export function breakBefore(diary: Diary, day: Day, daysAhead = 0): number {
  let rideless = 0;
  for (let earlier = day - 1; earlier >= diary.firstDay; earlier--) {
    if (!rodeOn(diary, earlier)) rideless++;
    else if (rideless >= BREAK_DAYS) return rideless;
    else if (earlier <= day + daysAhead - BREAK_DAYS) return 0;
    else rideless = 0;
  }
  return 0;
}
