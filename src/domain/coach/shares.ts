import { sum } from '../../utils/numbers';
import { limitOn, sketchWeek, type RideDay, type Role } from './dayRoles';
import { daysFrom, weekdayOf } from './days';
import { secondsBetween, tssOn } from './diary';
import { isGoalRace } from './eventDays';
import type { Reason } from './reason';
import type { Situation } from './situation';
import { SHORTEST_RIDE_MIN, TSS_PER_HOUR, WARM_UP_COST_S } from './trainingTime';
import { patternOf, steadyRideTss, type WeekPattern } from './weekPattern';
import { isOrdinaryBuild, type Week } from './weeks';

export const MOST_OF_BASE_IN_A_RIDE = 0.6;
const CATCH_UP = 1.2;
const WORTH_RIDING = { tss: 10, shareOfUsual: 0.4 };
const ROUND_S = 300;

export const ROLE_WEIGHTS: Record<Role, number> = {
  long: 1.8,
  race: 1.8,
  hard: 1.15,
  steady: 1,
  gentle: 1,
  short: 0.65,
  openers: 0.65,
  afterRace: 0.5,
};
const ROLE_LIMITS_S: Partial<Record<Role, number>> = { gentle: 3600, openers: 2700, afterRace: 2700 };

interface Slot extends RideDay {
  weight: number;
  limitS: number;
  tssPerS: number;
  mostTss: number;
  /** What it will score if it is given `mostTss`. */
  fullTss: number;
}

/** What a race is assumed to cost. */
export const raceTss = (week: Week): number => Math.round(ROLE_WEIGHTS.race * steadyRideTss(week));

function slotOf(situation: Situation, ride: RideDay): Slot {
  const { week, rider } = situation;
  const { day, role } = ride;
  const dayShare = week.dayShares[weekdayOf(day)];
  const limitS = Math.min(limitOn(situation, day), ROLE_LIMITS_S[role] ?? Infinity);
  const tssPerS = TSS_PER_HOUR[rider.guidance][role === 'hard' || role === 'race' ? 'hard' : 'steady'] / 3600;
  // Fewer rides in a light week must not make each one bigger than usual.
  const lightTss = ROLE_WEIGHTS[role] * steadyRideTss(week) * (dayShare < 1 ? 0.9 : 1.15);
  const cappedTss = week.type === 'build' ? MOST_OF_BASE_IN_A_RIDE * week.base : lightTss;
  const mostTss = role === 'race' ? raceTss(week) : Math.min(limitS * tssPerS, cappedTss);
  const fullTss = role === 'race' ? mostTss : Math.min(mostTss, (limitS - WARM_UP_COST_S) * tssPerS);
  return { ...ride, weight: ROLE_WEIGHTS[role] * dayShare, limitS, tssPerS, mostTss, fullTss };
}

/** The TSS for a weight of 1. What a full day cannot take flows to the others. */
function tssPerWeight(slots: readonly Slot[], budgetTss: number): number {
  let open = slots;
  let leftTss = budgetTss;
  while (open.length > 0) {
    const unit = leftTss / sum(open.map(({ weight }) => weight));
    const full = open.filter(({ weight, fullTss }) => weight * unit > fullTss);
    if (full.length === 0) return unit;
    leftTss -= sum(full.map(({ fullTss }) => fullTss));
    open = open.filter((slot) => !full.includes(slot));
  }
  return Infinity;
}

/** The week as it looked on Monday morning. */
export interface WeekLayout extends WeekPattern {
  tssPerWeight: number;
}

export function layOutWeek(situation: Situation): WeekLayout {
  const onMonday = {
    ...situation,
    day: situation.week.monday,
    statedS: null,
    unwellOn: null,
    load: { ctl: 0, atl: 0 },
  };
  const pattern = patternOf(onMonday);
  const { monday, events, dayShares, targetTss } = situation.week;
  // The allowance of the days after an A race must not be ridden before it.
  const raceDay = events.find((each) => isGoalRace(each) && each.first > monday)?.first ?? Infinity;
  const budgetTss = (targetTss * sum(dayShares.slice(0, raceDay - monday))) / sum(dayShares);
  const rides = sketchWeek(onMonday, pattern).rides.filter(({ day }) => day < raceDay);
  const slots = rides.map((ride) => slotOf(onMonday, ride));
  return { ...pattern, tssPerWeight: tssPerWeight(slots, budgetTss) };
}

export interface Share extends Omit<RideDay, 'day'> {
  tss: number;
  limitS: number;
}

/** Today's part of the load and the time that the week has left, or why it gets none. */
export function shareOfWeek(situation: Situation, layout: WeekLayout): Share | { rest: Reason } {
  const { day, week, diary, time, statedS } = situation;
  const earlier = daysFrom(week.monday, day - 1).filter((each) => week.dayShares[weekdayOf(each)] > 0);
  const doneTss = sum(earlier.map((each) => tssOn(diary, each)));
  const leftTss = week.targetTss - doneTss;
  const spent: Reason = {
    key: week.cause === 'calibrating' ? 'stillLearning' : 'budgetSpent',
    doneTss,
    targetTss: week.targetTss,
  };
  const { rest, rides } = sketchWeek(situation, layout);
  if (rest) return { rest: rest.key === 'onPace' && leftTss < WORTH_RIDING.tss ? spent : rest };

  const slots = rides.map((ride) => slotOf(situation, ride));
  const unit = Math.min(
    tssPerWeight(slots, leftTss),
    layout.tssPerWeight * (isOrdinaryBuild(week) ? CATCH_UP : 1),
  );
  const tssAt = (perWeight: number, slot: Slot): number => Math.min(slot.weight * perWeight, slot.mostTss);
  const [slot] = slots;
  const { role, reason } = slot;
  const usualTss = tssAt(layout.tssPerWeight, slot);
  if (role === 'openers') return { role, reason, tss: usualTss, limitS: slot.limitS };
  const tss = tssAt(unit, slot);
  if (doneTss > 0 && tss < Math.max(WORTH_RIDING.tss, WORTH_RIDING.shareOfUsual * usualTss))
    return { rest: spent };
  if (statedS !== null) return { role, reason, tss, limitS: slot.limitS };

  const weeklyS = time.weeklyHours * 3600;
  const leftS = weeklyS - sum(earlier.map((each) => secondsBetween(diary, each, each)));
  if (leftS < SHORTEST_RIDE_MIN * 60) return { rest: { key: 'hoursSpent', seconds: weeklyS } };
  const neededS = sum(slots.map((each) => tssAt(unit, each) / each.tssPerS));
  const fairS = Math.round(((tss / slot.tssPerS) * (leftS / neededS)) / ROUND_S) * ROUND_S;
  return {
    role,
    reason,
    tss,
    limitS: Math.min(slot.limitS, leftS, Math.max(fairS || 0, SHORTEST_RIDE_MIN * 60)),
  };
}
