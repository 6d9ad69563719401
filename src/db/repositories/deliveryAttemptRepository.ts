import type { Delivery } from '../../domain/records/delivery';
import type { Reader, Transaction } from '../database';

/** How far this device has come with a pending delivery. It is never synced. */
export interface Attempt {
  failures: number;
  /** What may have reached the service. A retry sends the same bytes, even if the ride was edited since. */
  sentFile: Uint8Array | null;
  /** Set once the service has taken the file and is working on it. */
  uploadId: string | null;
}

async function get(reader: Reader, id: string): Promise<Attempt> {
  const stored = await reader.first<Attempt>(
    'SELECT failures, sent_file AS sentFile, upload_id AS uploadId FROM delivery_attempts WHERE id = ?',
    [id],
  );
  return stored ?? { failures: 0, sentFile: null, uploadId: null };
}

export const deliveryAttemptRepository = {
  get,

  /** Does nothing once the ride is deleted. */
  async note(tx: Transaction, { id, rideId }: Delivery, changes: Partial<Attempt>): Promise<void> {
    const { failures, sentFile, uploadId } = { ...(await get(tx, id)), ...changes };
    await tx.run(
      `INSERT OR REPLACE INTO delivery_attempts (id, ride_id, failures, sent_file, upload_id)
       SELECT ?, id, ?, ?, ? FROM rides WHERE id = ?`,
      [id, failures, sentFile, uploadId, rideId],
    );
  },

  /** Also clears up after deliveries that another device settled. */
  dropSettled: (tx: Transaction): Promise<void> =>
    tx.run(
      `DELETE FROM delivery_attempts
       WHERE (SELECT status FROM deliveries WHERE deliveries.id = delivery_attempts.id) IS NOT 'pending'`,
    ),
};
