import { deliverySchema, type Delivery, type Destination } from '../../domain/records/delivery';
import type { Reader } from '../database';
import { createRecordRepository } from '../recordRepository';

const deliveries = createRecordRepository<Delivery>({
  type: 'delivery',
  table: 'deliveries',
  schema: deliverySchema,
  columns: {
    rideId: 'plain',
    destination: 'plain',
    status: 'plain',
    ownerDeviceId: 'plain',
    remoteId: 'plain',
    failure: 'plain',
  },
});

export interface UnsentRide {
  rideId: string;
  status: 'pending' | 'failed';
}

export const deliveryRepository = {
  ...deliveries,

  ofRide: (reader: Reader, rideId: string): Promise<Delivery[]> =>
    deliveries.select(reader, 'WHERE ride_id = ?', [rideId]),

  /**
   * What this device owns, then what it could claim. A ride that keeps failing goes to the back, so that
   * it never blocks the rest. A ride that is deleted, or that sync has not brought yet, is left out.
   */
  waiting: (reader: Reader, destination: Destination, deviceId: string): Promise<Delivery[]> =>
    deliveries.select(
      reader,
      `JOIN rides ON rides.id = deliveries.ride_id
       LEFT JOIN delivery_attempts ON delivery_attempts.id = deliveries.id
       WHERE status = 'pending' AND destination = ? AND coalesce(owner_device_id = ?, 1)
       ORDER BY owner_device_id IS NULL, coalesce(failures, 0), rides.start_at`,
      [destination, deviceId],
    ),

  /** A pending health write is left out: without a phone it waits for good, and nothing is wrong. */
  unsentRides: (reader: Reader): Promise<UnsentRide[]> =>
    reader.all(
      `SELECT ride_id AS rideId, iif(max(status = 'failed'), 'failed', 'pending') AS status FROM deliveries
       WHERE status = 'failed' OR (status = 'pending' AND destination != 'health') GROUP BY ride_id`,
    ),
};
