import { clamp, sum } from '../../utils/numbers';
import { CALIBRATION_DAYS } from '../metrics/trainingLoad';
import type { Day } from './days';
import { rodeOn, tssBetween, weekTss, type Diary } from './diary';

export const MIN_BASE_TSS = 120;
export const MAX_GROWTH = 1.08;
const STEADY_GROWTH = 1.05;
const STEP_BACK = 0.85;
const LAYOFF_DAYS = 42;
const HABIT_WEEKS = 4;

/** The first ride since the last layoff of six weeks: what came before says little about the rider now. */
export function seasonStartOf(diary: Diary, today: Day): Day {
  let start = today;
  for (let day = today; day >= diary.firstDay && start - day <= LAYOFF_DAYS; day--) {
    if (rodeOn(diary, day)) start = day;
  }
  return start;
}

export const calibrationEndOf = (seasonStart: Day): Day => seasonStart + CALIBRATION_DAYS - 1;

/** The weekly mean of the season's first 14 days, or of those that have passed. */
export function calibratedBase(diary: Diary, seasonStart: Day, today: Day): number {
  const last = Math.min(today - 1, calibrationEndOf(seasonStart));
  const firstWeek = tssBetween(diary, seasonStart, Math.min(last, seasonStart + 6));
  // Whole weeks only: a mean over ten days would swing with where the long ride falls.
  const weekly = (firstWeek + tssBetween(diary, last - 6, last)) / 2;
  return Math.max(MIN_BASE_TSS, Math.round(weekly));
}

/** What the next build week is multiplied by, from the share of the last one that was ridden. */
export function growthAfter(doneShare: number, isRegaining: boolean): number {
  if (doneShare < 0.7) return STEP_BACK;
  if (doneShare < 0.9) return 1;
  return doneShare > 1.1 || isRegaining ? MAX_GROWTH : STEADY_GROWTH;
}

/** Holds the base to what was really ridden, for weeks in which nobody followed a plan. */
export function fitToHabit(base: number, diary: Diary, monday: Day, seasonStart: Day): number {
  const latestFirst: number[] = [];
  const ridden: number[] = [];
  for (let start = monday - 7; start >= seasonStart && ridden.length < HABIT_WEEKS; start -= 7) {
    const tss = weekTss(diary, start);
    latestFirst.push(tss);
    if (tss > 0) ridden.push(tss);
  }
  if (ridden.length < 2) return base;
  // The second biggest week: one holiday or one cold does not make a habit.
  const usual = ridden.sort((a, b) => b - a)[1];
  const recent = latestFirst.slice(0, HABIT_WEEKS);
  const least = Math.min(usual, sum(recent) / recent.length);
  return Math.max(MIN_BASE_TSS, Math.round(clamp(base, least, Math.min(ridden[0], usual * MAX_GROWTH))));
}
