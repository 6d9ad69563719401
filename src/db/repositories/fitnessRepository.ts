import { bestsOfRide, mergeBests, type Bests } from '../../domain/metrics/bests';
import type { LocalDate } from '../../utils/localDate';
import type { Reader } from '../database';

export interface RideCurve extends Bests {
  isRampTest: boolean;
}

export interface MonthLoad {
  firstDay: LocalDate;
  /** The days with a ride, in order, as [day of the month, TSS]. */
  days: [number, number][];
}

/** Reads what the coach and the Rider Profile need, without touching samples or old rides. */
export const fitnessRepository = {
  /** The curves that may hold a best: none from an outing on an e-bike, and none that the rider excluded. */
  async curvesBetween(reader: Reader, from: LocalDate, to: LocalDate): Promise<RideCurve[]> {
    const rows = await reader.all<{ id: string; curve: string; isRampTest: number }>(
      `SELECT id, curve, isRampTest FROM rides JOIN (
         SELECT id, max(is_ebike) OVER outing AS hadMotor,
           max(json_extract(workout, '$.purpose') IS 'ramp_test') OVER outing AS isRampTest
         FROM rides LEFT JOIN ride_copies USING (id) WHERE local_date BETWEEN ? AND ?
         WINDOW outing AS (PARTITION BY coalesce(counted_ride_id, id))) USING (id)
       WHERE NOT hadMotor AND NOT excluded_from_bests AND curve <> '[]'
       ORDER BY local_date, start_at, id`,
      [from, to],
    );
    return rows.map(({ id, curve, isRampTest }) => ({
      ...bestsOfRide(id, JSON.parse(curve) as number[]),
      isRampTest: isRampTest === 1,
    }));
  },

  async allTimeBests(reader: Reader): Promise<Bests> {
    const months = await reader.all<{ bests: string }>('SELECT bests FROM ride_months ORDER BY month');
    return mergeBests(months.map(({ bests }) => JSON.parse(bests) as Bests));
  },

  async loadByMonth(reader: Reader): Promise<MonthLoad[]> {
    const months = await reader.all<{ month: string; days: string }>(
      'SELECT month, tss_by_day AS days FROM ride_months ORDER BY month',
    );
    return months.map(({ month, days }) => ({
      firstDay: `${month}-01`,
      days: JSON.parse(days) as MonthLoad['days'],
    }));
  },
};
