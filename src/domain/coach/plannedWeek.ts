import type { LocalDate } from '../../utils/localDate';
import { sum } from '../../utils/numbers';
import type { SeasonEvent } from '../records/season';
import { plannedZoneS } from '../workouts';
import { dateOf, WEEKDAYS } from './days';
import { tssOn } from './diary';
import type { Forecast } from './forecast';
import type { RecentRide } from './records';
import type { Session } from './session';
import type { Standing } from './standing';
import type { Week } from './weeks';

export interface PlannedDay {
  date: LocalDate;
  rides: RecentRide[];
  doneTss: number;
  /** Null once the day is ridden or past. */
  session: Session | null;
}

export interface PlannedWeek extends Pick<Week, 'type' | 'cause' | 'base' | 'targetTss'> {
  startDate: LocalDate;
  tripTss: number;
  /** The whole bar: the target and the trips. */
  plannedTss: number;
  doneTss: number;
  /** Time in Z1–2, Z3–4 and Z5+, ridden and still to ride. */
  mixPct: [number, number, number];
  days: PlannedDay[];
  events: SeasonEvent[];
}

function mixOf(zoneLists: readonly number[][]): PlannedWeek['mixPct'] {
  const secondsIn = (from: number, to?: number): number =>
    sum(zoneLists.map((zoneS) => sum(zoneS.slice(from, to))));
  const percentFrom = (zone: number): number => Math.round((100 * secondsIn(zone)) / (secondsIn(0) || 1));
  // Rounding the running totals keeps the sum at 100.
  return [100 - percentFrom(2), percentFrom(2) - percentFrom(4), percentFrom(4)];
}

export function plannedWeekOf(week: Week, { records, situation }: Standing, ahead: Forecast): PlannedWeek {
  const { monday, type, cause, base } = week;
  const days = WEEKDAYS.map((weekday): PlannedDay => {
    const day = monday + weekday;
    const date = dateOf(day);
    const rides = records.rides.filter(({ localDate }) => localDate === date);
    const session = day < situation.day || rides.length > 0 ? null : ahead.days[day - situation.day].session;
    return { date, rides, session, doneTss: tssOn(situation.diary, day) };
  });
  const zoneLists = days.flatMap(({ rides, session }) =>
    session?.workout
      ? [plannedZoneS(session.workout, records.rider.ftpW)]
      : rides.map(({ zoneS, movingS }) => (zoneS.length > 0 ? zoneS : [movingS])),
  );
  const tripTss = sum(week.tripTssByDay);
  const otherDays = days.filter((_, weekday) => week.dayShares[weekday] > 0);
  // The days around a trip are often rest, and then leave no room for their allowance.
  const roomTss =
    tripTss > 0 ? sum(otherDays.map(({ session, doneTss }) => session?.tss ?? doneTss)) : Infinity;
  const targetTss = Math.min(week.targetTss, Math.round(roomTss));
  return {
    startDate: days[0].date,
    type,
    cause,
    base,
    targetTss,
    tripTss,
    plannedTss: targetTss + tripTss,
    doneTss: sum(days.map(({ doneTss }) => doneTss)),
    mixPct: mixOf(zoneLists),
    days,
    events: week.events
      .filter(({ first, last }) => first <= monday + 6 && last >= monday)
      .map(({ event }) => event),
  };
}
