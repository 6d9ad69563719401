import type { Database } from '../../db/database';
import { rideRepository } from '../../db/repositories/rideRepository';
import type { Delivery } from '../../domain/records/delivery';
import type { Ride } from '../../domain/records/ride';
import type { Samples } from '../../domain/samples';
import type { UploadState } from '../../ports/services';
import { Refusal } from '../../utils/refusal';

/** Takes rides to one destination. */
export interface Courier {
  /** Is asked before each round of waiting deliveries. */
  canDeliver(): Promise<boolean>;
  /** Safe to repeat, wherever the last call was cut off. */
  deliver(delivery: Delivery, signal: AbortSignal): Promise<UploadState>;
}

export function readRide(db: Database, rideId: string): Promise<{ ride: Ride; samples: Samples }> {
  return db.read(async (reader) => {
    const ride = await rideRepository.get(reader, rideId);
    if (!ride) throw new Refusal('errors.gone');
    return { ride, samples: await rideRepository.samples(reader, rideId) };
  });
}
