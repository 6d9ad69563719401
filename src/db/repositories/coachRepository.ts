import type { RecentRide } from '../../domain/coach/records';
import { TELLING_RIDE_S } from '../../domain/records/ride';
import type { LocalDate } from '../../utils/localDate';
import type { Reader } from '../database';

const PACE_RIDES = 20;

/** What the coach reads of rides: a few columns of a few rows, however many there are. */
export const coachRepository = {
  async ridesBetween(reader: Reader, from: LocalDate, to: LocalDate): Promise<RecentRide[]> {
    const rows = await reader.all<Omit<RecentRide, 'zoneS'> & { zoneS: string }>(
      `SELECT id, name, tss, start_at AS startAt, local_date AS localDate, moving_s AS movingS,
         CASE tss_source WHEN 'power' THEN intensity_factor END AS intensityFactor,
         CASE tss_source WHEN 'power' THEN power_zone_s WHEN 'hr' THEN hr_zone_s ELSE '[]' END AS zoneS,
         json_extract(workout, '$.purpose') AS purpose, json_extract(workout, '$.level') AS level,
         json_extract(workout, '$.completion') AS completion
       FROM counted_rides WHERE local_date BETWEEN ? AND ? AND tss > 0`,
      [from, to],
    );
    return rows.map((row) => ({ ...row, zoneS: JSON.parse(row.zoneS) as number[] }));
  },

  /** Over the last rides up to that day. */
  async tssPerHour(reader: Reader, until: LocalDate): Promise<number | null> {
    const row = await reader.first<{ pace: number | null }>(
      `SELECT 3600 * sum(tss) / sum(moving_s) AS pace FROM (SELECT tss, moving_s FROM counted_rides
         WHERE local_date <= ? AND moving_s >= ${TELLING_RIDE_S} ORDER BY local_date DESC, start_at DESC, id LIMIT ?)`,
      [until, PACE_RIDES],
    );
    return row?.pace ?? null;
  },
};
