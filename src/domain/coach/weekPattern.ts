import { clamp, sum } from '../../utils/numbers';
import { WEEKDAYS, type Day } from './days';
import { ridesBetween, tssOn, type Diary } from './diary';
import { goalRaceBefore, raceOn, taperOn, tripOn } from './eventDays';
import type { Reason } from './reason';
import type { Situation } from './situation';
import { TSS_PER_HOUR } from './trainingTime';
import type { Week } from './weeks';

const RIDES_PER_WEEK = { min: 3, max: 6 };
/** Saturday, Tuesday, Thursday, Sunday, Wednesday, Friday, Monday: each count of them is well spaced. */
const SPACED_WEEKDAYS = [5, 1, 3, 6, 2, 4, 0];
const SATURDAY = 5;
const AMPLE_S = 90 * 60;
const AMPLE_FOR_LONG_S = 240 * 60;
const SPARE_TIME = 1.05;
const ERRAND_SHARE = 0.5;
const NOTABLY_BIGGER = 1.25;

/** The days that suit the rider, if nothing comes between. */
export interface WeekPattern {
  rideDays: Day[];
  longDay: Day | null;
}

export const ridesPerWeek = (base: number): number =>
  clamp(Math.round(base / 120) + 2, RIDES_PER_WEEK.min, RIDES_PER_WEEK.max);

/** A plain endurance ride's part of a normal week. */
export const steadyRideTss = ({ base }: Week): number => base / (ridesPerWeek(base) + 0.75);

/** Below this, a day's riding is an errand: it adds load, but takes no session's place. */
const errandTss = (week: Week): number => ERRAND_SHARE * steadyRideTss(week);

export function trainedOn({ diary, week }: Situation, day: Day): boolean {
  return (
    tssOn(diary, day) >= errandTss(week) ||
    ridesBetween(diary, day, day).some(({ completion }) => (completion ?? 0) >= 0.5)
  );
}

/** The load that a weekday reached in three of the last four weeks. */
function usualTssOn(diary: Diary, day: Day): number {
  return [7, 14, 21, 28].map((ago) => tssOn(diary, day - ago)).sort((a, b) => a - b)[1];
}

/** Rest that the calendar asks for. */
export function restAroundEvents({ events }: Week, day: Day): Reason | null {
  const ahead = taperOn(events, day);
  if (ahead?.first === day + 1) return null;
  if (ahead?.first === day + 2) return { key: 'raceRest', event: ahead.event.name };
  const trip = tripOn(events, day - 1);
  const behind = goalRaceBefore(events, day, 1) ?? (trip?.last === day - 1 ? trip : undefined);
  return behind ? { key: 'eventEnded', event: behind.event.name } : null;
}

export function patternOf({ week, diary, time, rider }: Situation): WeekPattern {
  const { monday, dayShares, events } = week;
  const limitS = (weekday: number, ampleS: number): number => Math.min(time.dayLimitsS[weekday], ampleS);
  const usual = WEEKDAYS.map((weekday) => usualTssOn(diary, monday + weekday));
  const isFixed = (weekday: number): boolean =>
    Boolean(raceOn(events, monday + weekday) ?? raceOn(events, monday + weekday + 1));

  const ranked = SPACED_WEEKDAYS.filter(
    (weekday) =>
      dayShares[weekday] > 0 &&
      (raceOn(events, monday + weekday) ??
        (time.dayLimitsS[weekday] > 0 && !restAroundEvents(week, monday + weekday))),
  ).sort(
    (a, b) =>
      Number(isFixed(b)) - Number(isFixed(a)) ||
      limitS(b, AMPLE_S) - limitS(a, AMPLE_S) ||
      Number(usual[b] >= errandTss(week)) - Number(usual[a] >= errandTss(week)) ||
      SPACED_WEEKDAYS.indexOf(a) - SPACED_WEEKDAYS.indexOf(b),
  );
  const isLight = dayShares.filter((share) => share === 1).length < 4;
  const perWeek = Math.max(RIDES_PER_WEEK.min, ridesPerWeek(week.base) - Number(isLight));
  let count = Math.round((perWeek * dayShares.filter(Boolean).length) / 7);
  const neededS = (3600 * week.targetTss) / TSS_PER_HOUR[rider.guidance].week;
  const heldS = (): number => sum(ranked.slice(0, count).map((weekday) => limitS(weekday, neededS / 2)));
  while (count < RIDES_PER_WEEK.max && heldS() < SPARE_TIME * neededS) count++;
  const weekdays = ranked.slice(0, count).sort((a, b) => a - b);

  const bigFrom = NOTABLY_BIGGER * Math.max(steadyRideTss(week), sum(usual) / usual.filter(Boolean).length);
  const bigHabit = (weekday: number): number => (usual[weekday] > bigFrom ? usual[weekday] : 0);
  const [longest] = weekdays
    .filter((weekday) => dayShares[weekday] === 1 && (week.type === 'build' || weekday >= SATURDAY))
    .sort(
      (a, b) =>
        limitS(b, AMPLE_FOR_LONG_S) - limitS(a, AMPLE_FOR_LONG_S) || bigHabit(b) - bigHabit(a) || b - a,
    );
  return {
    rideDays: weekdays.map((weekday) => monday + weekday),
    longDay: longest === undefined ? null : monday + longest,
  };
}
