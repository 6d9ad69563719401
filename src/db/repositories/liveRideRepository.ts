import { packSamples, unpackSamples, type Samples } from '../../domain/samples';
import type { Reader, Transaction } from '../database';

interface LiveRideRow {
  id: string;
  checkpoint: string;
}

/** The journal of a ride that is not saved yet. It stays on this device. */
export const liveRideRepository = {
  /** Newest first. */
  list: (reader: Reader): Promise<LiveRideRow[]> =>
    reader.all('SELECT id, checkpoint FROM live_ride ORDER BY rowid DESC'),

  async sampleRuns(reader: Reader, id: string): Promise<Samples[]> {
    const rows = await reader.all<{ packed: Uint8Array }>(
      'SELECT packed FROM live_samples WHERE ride_id = ? ORDER BY first_row',
      [id],
    );
    return rows.map(({ packed }) => unpackSamples(packed));
  },

  async append(
    tx: Transaction,
    { id, checkpoint }: LiveRideRow,
    firstRow: number,
    run: Samples,
  ): Promise<void> {
    await tx.run(
      'INSERT INTO live_ride (id, checkpoint) VALUES (?, ?) ON CONFLICT (id) DO UPDATE SET checkpoint = excluded.checkpoint',
      [id, checkpoint],
    );
    if (run.length === 0) return;
    await tx.run('INSERT OR REPLACE INTO live_samples (ride_id, first_row, packed) VALUES (?, ?, ?)', [
      id,
      firstRow,
      packSamples(run),
    ]);
  },

  remove: (tx: Transaction, id: string): Promise<void> => tx.run('DELETE FROM live_ride WHERE id = ?', [id]),
};
