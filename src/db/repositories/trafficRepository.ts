import type { Reader, Transaction } from '../database';

/** A log that outgrows these loses its middle, since the opening holds the handshakes. */
export const KEPT_CHUNKS = { first: 20, last: 2000 };
const PAGE_SIZE = 100;

interface TrafficChunk {
  position: number;
  lines: string;
}

export const trafficRepository = {
  async append(tx: Transaction, lines: string, endsRide: boolean): Promise<void> {
    await tx.run('INSERT INTO traffic_log (ends_ride, lines) VALUES (?, ?)', [Number(endsRide), lines]);
    await tx.run(
      `DELETE FROM traffic_log
       WHERE position >= (SELECT MIN(position) FROM traffic_log) + ?
         AND position <= (SELECT MAX(position) FROM traffic_log) - ?`,
      [KEPT_CHUNKS.first, KEPT_CHUNKS.last],
    );
  },

  /** A ride that was cut short by a relaunch never ended, so its log goes on. */
  dropEndedRides: (tx: Transaction): Promise<void> =>
    tx.run(
      'DELETE FROM traffic_log WHERE position <= (SELECT MAX(position) FROM traffic_log WHERE ends_ride)',
    ),

  pageAfter: (reader: Reader, position: number): Promise<TrafficChunk[]> =>
    reader.all('SELECT position, lines FROM traffic_log WHERE position > ? ORDER BY position LIMIT ?', [
      position,
      PAGE_SIZE,
    ]),
};
