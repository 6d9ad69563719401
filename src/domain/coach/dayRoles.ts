import { formOf } from '../metrics/trainingLoad';
import { daysFrom, weekdayOf, type Day } from './days';
import { breakBefore, hardDaysBetween, ridesBetween, tssOn } from './diary';
import { goalRaceBefore, raceNear, raceOn, taperOn, tripOn } from './eventDays';
import type { Reason } from './reason';
import type { Situation } from './situation';
import { restAroundEvents, ridesPerWeek, trainedOn, type WeekPattern } from './weekPattern';

export const HARD_FROM_FORM = -20;
const MOST_DAYS_IN_A_ROW = 6;
const IDLE_DAYS = 3;
const EASY_DAYS_AFTER_RACE = 3;
const EASY_DAYS_AFTER_ILLNESS = 2;
const EASY_DAYS_OF_RECOVERY_WEEK = 3;
const SHORTEST_HARD_S = 1800;
const BIG_DAY = { tss: 120, shareOfBase: 0.25 };

export type Role = 'race' | 'openers' | 'afterRace' | 'gentle' | 'hard' | 'short' | 'long' | 'steady';

export interface RideDay {
  day: Day;
  role: Role;
  reason: Reason;
}

export function limitOn({ day: today, statedS, time }: Situation, day: Day): number {
  return (day === today ? statedS : null) ?? time.dayLimitsS[weekdayOf(day)];
}

/** Why a day is for rest, given the days ridden in the week before it. Null if it is for riding. */
function restReason(situation: Situation, pattern: WeekPattern, day: Day, ridden: Day[]): Reason | null {
  const { week } = situation;
  if (raceOn(week.events, day) || week.dayShares[weekdayOf(day)] === 0) return null;
  const aroundEvents = restAroundEvents(week, day);
  if (aroundEvents) return aroundEvents;
  if (limitOn(situation, day) === 0) return { key: 'dayOff' };
  const riddenSince = (first: Day): number => ridden.filter((each) => each >= first).length;
  if (riddenSince(day - MOST_DAYS_IN_A_ROW) === MOST_DAYS_IN_A_ROW) return { key: 'sixInARow' };
  const isAskedFor = day === situation.day && situation.statedS !== null;
  if (isAskedFor || day === pattern.longDay || taperOn(week.events, day)?.first === day + 1) return null;
  if (riddenSince(day - IDLE_DAYS) === 0) return null;

  const count = riddenSince(week.monday);
  const isBehind = count < pattern.rideDays.filter((each) => each <= day).length;
  const rodeYesterday = ridden.includes(day - 1);
  if (isBehind && (pattern.rideDays.includes(day) || !rodeYesterday)) return null;
  if (rodeYesterday && !pattern.rideDays.includes(day))
    return { key: 'absorb', doneTss: tssOn(situation.diary, day - 1) };
  return count > 0 ? { key: 'onPace', count } : { key: 'ridesAhead', count: pattern.rideDays.length };
}

/** Why a day cannot take hard work, given the hard days before it. Null if it can. */
export function barToHardWork(situation: Situation, day: Day, hardDays: Day[]): Reason | null {
  const { week, diary, load, unwellOn } = situation;
  const goalRace = goalRaceBefore(week.events, day, EASY_DAYS_AFTER_RACE);
  const raced = goalRace ?? raceOn(week.events, day - 1);
  if (raced) return { key: 'afterRace', event: raced.event.name };
  if (unwellOn !== null && day > unwellOn && day <= unwellOn + EASY_DAYS_AFTER_ILLNESS)
    return { key: 'afterIllness' };
  const daysOff = breakBefore(diary, situation.day, day - situation.day);
  if (daysOff > 0) return { key: 'afterBreak', count: daysOff };
  if (hardDays.includes(day - 1)) return { key: 'afterHard' };
  if (day === situation.day) {
    if (formOf(load) < HARD_FROM_FORM) return { key: 'tired', form: formOf(load) };
    const doneTss = tssOn(diary, day - 1);
    if (doneTss > Math.max(BIG_DAY.tss, BIG_DAY.shareOfBase * week.base))
      return { key: 'afterBigDay', doneTss };
    if (ridesBetween(diary, day - 1, day - 1).some(({ effort }) => effort === 'brisk'))
      return { key: 'afterBrisk' };
  }
  const near = raceNear(week.events, day) ?? tripOn(week.events, day + 1);
  if (near) return { key: 'eventAhead', event: near.event.name };
  if (
    week.type === 'recovery' &&
    (weekdayOf(day) < EASY_DAYS_OF_RECOVERY_WEEK || week.cause.startsWith('after'))
  )
    return { key: 'recoveryWeek' };

  const allowed = week.type === 'recovery' || ridesPerWeek(week.base) === 3 ? 0 : 1;
  const count = hardDays.filter((each) => each >= day - 6).length;
  if (count > allowed) return { key: 'enoughHardDays', count };
  const race = week.events.find(
    ({ event, first }) => event.kind === 'race' && first > day && first <= week.monday + 6,
  );
  // A race takes the place of one of its week's hard days.
  if (race && hardDays.filter((each) => each >= week.monday).length >= allowed)
    return { key: 'eventAhead', event: race.event.name };
  const limitS = limitOn(situation, day);
  return limitS > 0 && limitS < SHORTEST_HARD_S ? { key: 'tooShortForHard', seconds: limitS } : null;
}

const ROLE_WHEN_BARRED: Partial<Record<Reason['key'], Role>> = {
  afterRace: 'afterRace',
  afterIllness: 'gentle',
  afterBreak: 'gentle',
};

function roleOn(
  situation: Situation,
  day: Day,
  hardDays: Day[],
  { isLong, isLast }: { isLong: boolean; isLast: boolean },
): Omit<RideDay, 'day'> {
  const { events, type } = situation.week;
  const race = raceOn(events, day);
  if (race) return { role: 'race', reason: { key: 'raceDay', event: race.event.name } };
  const bar = barToHardWork(situation, day, hardDays);
  const protective = bar && ROLE_WHEN_BARRED[bar.key];
  if (protective) return { role: protective, reason: bar };
  const tomorrows = raceOn(events, day + 1);
  if (tomorrows) return { role: 'openers', reason: { key: 'openers', event: tomorrows.event.name } };
  if (isLong && bar?.key !== 'eventAhead') return { role: 'long', reason: { key: 'longRide' } };
  if (bar)
    return { role: bar.key === 'afterHard' || raceNear(events, day) ? 'short' : 'steady', reason: bar };
  if (isLast) return { role: 'steady', reason: { key: type === 'recovery' ? 'recoveryWeek' : 'lastRide' } };
  return { role: 'hard', reason: { key: 'fresh', form: formOf(situation.load) } };
}

/** The rides that the rest of the week will likely hold, A races and trips aside; and why not today, if not. */
export function sketchWeek(
  situation: Situation,
  pattern: WeekPattern,
): { rest: Reason | null; rides: RideDay[] } {
  const { day: today, week, diary } = situation;
  const ridden = daysFrom(today - 6, today - 1).filter((day) => trainedOn(situation, day));
  const rest = restReason(situation, pattern, today, ridden);
  for (const day of daysFrom(today, week.monday + 6)) {
    if (!restReason(situation, pattern, day, ridden)) ridden.push(day);
  }

  const days = ridden.filter((day) => day >= today);
  const { longDay } = pattern;
  const missedLong = longDay !== null && longDay < today && !trainedOn(situation, longDay);
  const hardDays = hardDaysBetween(diary, today - 6, today - 1);
  const rides = days.flatMap((day) => {
    if (week.dayShares[weekdayOf(day)] === 0) return [];
    const isLast = day === days.at(-1);
    const ride = {
      day,
      ...roleOn(situation, day, hardDays, { isLast, isLong: missedLong ? isLast : day === longDay }),
    };
    if (ride.role === 'hard' || ride.role === 'race') hardDays.push(day);
    return [ride];
  });
  return { rest, rides };
}
