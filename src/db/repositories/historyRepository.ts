import {
  LISTED_FIELDS,
  type ListedRide,
  type RideFilter,
  type RideQuery,
  type RideTotals,
} from '../../domain/history/listing';
import type { DateRange, Period } from '../../domain/history/periods';
import type { SqlValue } from '../../ports/sql';
import { shiftDate, type LocalDate } from '../../utils/localDate';
import type { Reader } from '../database';
import { columnName } from '../rowMapping';
import { rideRepository } from './rideRepository';

type Condition = [sql: string, ...values: SqlValue[]];

const PERIOD_START: Record<Period, string> = {
  week: "date(local_date, 'weekday 0', '-6 days')",
  month: "date(local_date, 'start of month')",
  year: "date(local_date, 'start of year')",
};

// Days are local, but the filters' indexes order by instant: a looser bound on that lets them narrow the scan.
const fromDay = (day: LocalDate): Condition => [
  'local_date >= ? AND start_at > ?',
  day,
  Date.parse(shiftDate(day, -1)),
];
const untilDay = (day: LocalDate): Condition => [
  'local_date <= ? AND start_at < ?',
  day,
  Date.parse(shiftDate(day, 2)),
];

function where(filter: RideFilter, more: (Condition | null)[]): { clause: string; values: SqlValue[] } {
  const conditions = Object.entries(filter)
    .map(([field, value]): Condition | null => (value === null ? null : [`${columnName(field)} = ?`, value]))
    .concat(more)
    .filter((condition) => condition !== null);
  return {
    clause: conditions.length > 0 ? `WHERE ${conditions.map(([sql]) => sql).join(' AND ')}` : '',
    values: conditions.flatMap(([, ...values]) => values),
  };
}

export const historyRepository = {
  /** Newest first. A page starts from the last ride of the one before, so a late page costs no more. */
  async page(reader: Reader, { filter, until, after }: RideQuery, size: number): Promise<ListedRide[]> {
    const { clause, values } = where(filter, [
      after && ['(start_at, id) < (?, ?)', after.startAt, after.id],
      until === null ? null : untilDay(until),
    ]);
    const rides = await rideRepository.selectFields(
      reader,
      LISTED_FIELDS,
      `${clause} ORDER BY start_at DESC, id DESC LIMIT ?`,
      [...values, size],
    );
    const copies = await reader.all<{ id: string }>(
      `SELECT id FROM ride_copies WHERE id IN (${rides.map(() => '?').join()})`,
      rides.map(({ id }) => id),
    );
    return rides.map((ride) => ({ ...ride, isCopy: copies.some(({ id }) => id === ride.id) }));
  },

  /** Only the periods that hold a ride, each known by its first day. */
  totals(
    reader: Reader,
    filter: RideFilter,
    period: Period,
    { from, to }: DateRange,
  ): Promise<(RideTotals & { firstDay: LocalDate })[]> {
    const { clause, values } = where(filter, [fromDay(from), untilDay(to)]);
    return reader.all(
      `SELECT ${PERIOD_START[period]} AS firstDay, count(*) AS rideCount, sum(distance_m) AS distanceM,
         sum(duration_s) AS durationS, sum(gain_m) AS gainM, sum(tss) AS tss
       FROM counted_rides ${clause} GROUP BY firstDay`,
      values,
    );
  },

  async firstDay(reader: Reader): Promise<LocalDate | null> {
    return (
      (await reader.first<{ day: LocalDate | null }>('SELECT min(local_date) AS day FROM rides'))?.day ?? null
    );
  },
};
