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
  /** The curves that may hold a best: no e-bike's, and none that the rider excluded. */
  async curvesBetween(reader: Reader, from: LocalDate, to: LocalDate): Promise<RideCurve[]> {
    const rows = await reader.all<{ id: string; curve: string; purpose: string | null }>(
      `SELECT id, curve, json_extract(workout, '$.purpose') AS purpose FROM rides
       WHERE local_date BETWEEN ? AND ? AND NOT is_ebike AND NOT excluded_from_bests AND curve <> '[]'
       ORDER BY local_date, start_at, id`,
      [from, to],
    );
    return rows.map(({ id, curve, purpose }) => ({
      ...bestsOfRide(id, JSON.parse(curve) as number[]),
      isRampTest: purpose === 'ramp_test',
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
