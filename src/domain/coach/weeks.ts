import { sum } from '../../utils/numbers';
import {
  calibratedBase,
  calibrationEndOf,
  fitToHabit,
  growthAfter,
  MAX_GROWTH,
  MIN_BASE_TSS,
} from './baseLoad';
import { weekdayOf, WEEKDAYS, weekStartOf, type Day } from './days';
import { breakBefore, weekTss, type Diary } from './diary';
import {
  goalRaceBefore,
  isGoalRace,
  isRace,
  lengthOf,
  raceOn,
  TAPER_DAYS,
  taperOn,
  tripOn,
  type DatedEvent,
} from './eventDays';

export const BUILD_WEEKS = 3;
export const LIGHT_SHARE = 0.6;
const TRIP_CAP = 1.5;
const TRIP_DAY_CAP = 0.25;
const LONG_TRIP_DAYS = 4;
const CYCLE_DAYS = 28;
const UNCOACHED_DAYS_READ = 182;
const OWN_RECOVERY_BELOW = 0.7;

export type WeekType = 'build' | 'recovery' | 'taper';
type RecoveryCause = 'cycle' | 'afterBreak' | 'afterRace' | 'afterTrip' | 'beforeTrip';
export type WeekCause =
  | RecoveryCause
  | 'taper'
  | 'trip'
  | 'calibrating'
  | 'fitted'
  | 'growing'
  | 'holding'
  | 'steppedBack'
  | 'outOfTime';

/** What stays the same from week to week. */
export interface Season {
  start: Day;
  today: Day;
  /** Weeks before this day were ridden without the coach. */
  coachedSince: Day;
  /** The most weekly load that the rider's time holds. */
  capacityTss: number;
  events: readonly DatedEvent[];
}

export interface Week {
  monday: Day;
  type: WeekType;
  cause: WeekCause;
  /** A normal week: the last ordinary build week's target. */
  base: number;
  /** Trips aside. */
  targetTss: number;
  /** Monday first: 1 for a normal day, less for a light one, and 0 where an A race or a trip takes the day. */
  dayShares: number[];
  tripTssByDay: number[];
  /** Consecutive build weeks, this one included. */
  buildsInARow: number;
  /** The events near enough to matter. */
  events: DatedEvent[];
  /** Growth that was earned, and waits for the next ordinary build week. */
  nextBase: number;
  peakBase: number;
}

type Footing = Pick<Week, 'base' | 'nextBase' | 'peakBase' | 'buildsInARow'> & {
  owedRecovery: RecoveryCause | null;
};

export const isOrdinaryBuild = ({ type, cause }: Week): boolean => type === 'build' && cause !== 'trip';

const isLongTrip = (dated: DatedEvent): boolean => !isRace(dated) && lengthOf(dated) >= LONG_TRIP_DAYS;
const endsBetween = ({ last }: DatedEvent, from: Day, to: Day): boolean => last >= from && last <= to;

/** The share of base that a day of a trip gets. A race or a taper takes the day from it. */
function tripShareOn(events: readonly DatedEvent[], day: Day): number {
  const trip = tripOn(events, day);
  if (!trip || raceOn(events, day) || taperOn(events, day)) return 0;
  return Math.min(TRIP_DAY_CAP, TRIP_CAP / lengthOf(trip));
}

const holdsTrip = (events: readonly DatedEvent[], monday: Day): boolean =>
  events.length > 0 && WEEKDAYS.some((weekday) => tripShareOn(events, monday + weekday) > 0);

const isRecoveryDueOnTrip = (
  monday: Day,
  { buildsInARow }: Footing,
  events: readonly DatedEvent[],
): boolean => buildsInARow === BUILD_WEEKS - 1 && holdsTrip(events, monday + 7) && !holdsTrip(events, monday);

function recoveryCauseOf(monday: Day, footing: Footing, season: Season, diary: Diary): RecoveryCause | null {
  const { events } = season;
  // An event that ends as a week begins is recovered from in that week, not the next.
  if (events.some((each) => isGoalRace(each) && each.first <= monday && each.last >= monday - 6))
    return 'afterRace';
  if (events.some((each) => isLongTrip(each) && endsBetween(each, monday - 5, monday + 1)))
    return 'afterTrip';
  if (footing.owedRecovery) return footing.owedRecovery;
  if (footing.buildsInARow >= BUILD_WEEKS) return 'cycle';
  // A gentle return that runs into Wednesday leaves no room for a build week.
  if (monday > season.start + 7 && breakBefore(diary, monday, 2) > 0) return 'afterBreak';
  // A trip added late cannot turn a week that was ridden in full into recovery.
  return isRecoveryDueOnTrip(monday, footing, events) && weekTss(diary, monday) <= 0.8 * footing.base
    ? 'beforeTrip'
    : null;
}

function ordinaryCauseOf(monday: Day, base: number, before: Week | null, season: Season): WeekCause {
  if (base >= season.capacityTss) return 'outOfTime';
  if (!before || monday <= calibrationEndOf(season.start)) return 'calibrating';
  if (monday <= season.coachedSince) return 'fitted';
  if (base < before.base || (before.cause === 'afterBreak' && base < before.peakBase)) return 'steppedBack';
  return base > before.base ? 'growing' : 'holding';
}

function openWeek(monday: Day, footing: Footing, before: Week | null, season: Season, diary: Diary): Week {
  const events = season.events.filter(
    ({ first, last }) => last >= monday - 7 && first <= monday + 6 + TAPER_DAYS,
  );
  const days = WEEKDAYS.map((weekday) => monday + weekday);
  const tripShares = days.map((day) => tripShareOn(events, day));
  const recoveryCause = recoveryCauseOf(monday, footing, { ...season, events }, diary);
  const type = days.some((day) => taperOn(events, day)) ? 'taper' : recoveryCause ? 'recovery' : 'build';
  const eventCause = type === 'taper' ? 'taper' : (recoveryCause ?? (sum(tripShares) > 0 ? 'trip' : null));

  const capacityTss = monday + 6 < season.coachedSince ? Infinity : season.capacityTss;
  const mayGrow = !eventCause && !isRecoveryDueOnTrip(monday, footing, events);
  const base = Math.min(capacityTss, mayGrow ? footing.nextBase : footing.base);
  const tripScale = Math.min(1, TRIP_CAP / sum(tripShares));
  const tripTssByDay = tripShares.map((share) => Math.floor(base * share * tripScale));
  const dayShares = days.map((day, weekday) => {
    const race = raceOn(events, day);
    if (tripShares[weekday] > 0 || (race && isGoalRace(race))) return 0;
    const isLight = recoveryCause || sum(tripShares) > 0 || taperOn(events, day);
    return isLight || goalRaceBefore(events, day, weekdayOf(day)) ? LIGHT_SHARE : 1;
  });
  const wantedTss = (base * Math.round(10 * sum(dayShares))) / 70;
  return {
    monday,
    type,
    cause: eventCause ?? ordinaryCauseOf(monday, base, before, season),
    base,
    targetTss: Math.floor(Math.min(wantedTss, TRIP_CAP * base - sum(tripTssByDay))),
    dayShares,
    tripTssByDay,
    buildsInARow: type === 'build' ? footing.buildsInARow + 1 : 0,
    events,
    nextBase: eventCause ? footing.nextBase : base,
    peakBase: Math.max(footing.peakBase, base),
  };
}

function footingAfter(week: Week, season: Season, diary: Diary): Footing {
  const { monday, peakBase } = week;
  const doneTss = weekTss(diary, monday);
  const isEmpty = doneTss === 0 && monday > season.start;
  let { base, nextBase, buildsInARow } = week;
  if (isEmpty || (isOrdinaryBuild(week) && monday + 6 >= calibrationEndOf(season.start))) {
    const growth = growthAfter(isEmpty ? 0 : doneTss / week.targetTss, base * MAX_GROWTH <= peakBase);
    const earned = Math.floor(base * growth);
    if (growth < 1) base = Math.max(earned, Math.min(base, MIN_BASE_TSS));
    // The rise is also measured from what was ridden, so that targets cannot drift away from the rider.
    nextBase = Math.max(base, Math.min(earned, Math.floor(doneTss * MAX_GROWTH)));
  }
  if (monday + 6 < season.coachedSince) {
    const fitted = fitToHabit(base, diary, monday + 7, season.start);
    if (fitted !== base) base = nextBase = fitted;
    // The rider took a light week by themselves.
    if (monday > calibrationEndOf(season.start) && doneTss < OWN_RECOVERY_BELOW * week.base) buildsInARow = 0;
  }
  const isHeavyTrip = week.targetTss + sum(week.tripTssByDay) > MAX_GROWTH * week.base;
  return {
    base,
    nextBase,
    peakBase,
    buildsInARow,
    owedRecovery: isEmpty ? 'afterBreak' : isHeavyTrip ? 'afterTrip' : null,
  };
}

/** The next week, once the diary holds this one's days. */
export function weekAfter(week: Week, season: Season, diary: Diary): Week {
  return openWeek(week.monday + 7, footingAfter(week, season, diary), week, season, diary);
}

function firstWeek(season: Season, diary: Diary): Week {
  // Years of imported rides are skipped by whole cycles: only the last months decide the base.
  const cycles = Math.max(
    0,
    Math.floor((weekStartOf(season.coachedSince) - UNCOACHED_DAYS_READ - season.start) / CYCLE_DAYS),
  );
  const start = season.start + cycles * CYCLE_DAYS;
  const base = calibratedBase(diary, start, season.today);
  const footing = { base, nextBase: base, peakBase: 0, buildsInARow: 0, owedRecovery: null };
  return openWeek(weekStartOf(start), footing, null, season, diary);
}

/** The season's weeks up to the one that holds a day, carrying on from those already `known`. */
export function weeksUpTo(day: Day, season: Season, diary: Diary, known: readonly Week[] = []): Week[] {
  const weeks = known.length > 0 ? known.slice() : [firstWeek(season, diary)];
  let week = weeks[weeks.length - 1];
  while (week.monday + 6 < day) weeks.push((week = weekAfter(week, season, diary)));
  return weeks;
}
