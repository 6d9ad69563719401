import { rideSchema, type Ride } from '../../domain/records/ride';
import type { Reader, Transaction } from '../database';

export interface DeletedRide {
  ride: Ride;
  deletedAt: number;
}

interface DeletedRow {
  id: string;
  fields: string;
}

const rideOf = ({ id, fields }: DeletedRow): Ride => rideSchema.parse({ ...JSON.parse(fields), id });

/** This device's own copies of rides that were deleted elsewhere. They never sync. */
export const deletedRideRepository = {
  /** Call it while the ride is still stored. */
  async keep(tx: Transaction, id: string, fields: Record<string, unknown>): Promise<void> {
    await tx.run(
      `INSERT INTO deleted_rides (id, deleted_at, start_at, device, fields, packed)
       SELECT id, ?, start_at, device, ?, packed FROM rides JOIN ride_samples USING (id) WHERE id = ?`,
      [tx.stamp[0], JSON.stringify(fields), id],
    );
    tx.changed('deleted_rides');
  },

  /** Leaves out a ride that another device has brought back already. */
  async listSince(reader: Reader, since: number): Promise<DeletedRide[]> {
    const rows = await reader.all<DeletedRow & { deletedAt: number }>(
      `SELECT id, fields, deleted_at AS deletedAt FROM deleted_rides AS deleted
       WHERE deleted_at > ?
         AND NOT EXISTS (SELECT 1 FROM rides WHERE start_at = deleted.start_at AND device = deleted.device)
       ORDER BY deleted_at DESC, start_at DESC`,
      [since],
    );
    return rows.map((row) => ({ ride: rideOf(row), deletedAt: row.deletedAt }));
  },

  async take(tx: Transaction, id: string): Promise<{ ride: Ride; packed: Uint8Array } | null> {
    const row = await tx.first<DeletedRow & { packed: Uint8Array }>(
      'SELECT id, fields, packed FROM deleted_rides WHERE id = ?',
      [id],
    );
    await tx.run('DELETE FROM deleted_rides WHERE id = ?', [id]);
    tx.changed('deleted_rides');
    return row && { ride: rideOf(row), packed: row.packed };
  },

  purgeUntil: (tx: Transaction, until: number): Promise<void> =>
    tx.run('DELETE FROM deleted_rides WHERE deleted_at <= ?', [until]),
};
