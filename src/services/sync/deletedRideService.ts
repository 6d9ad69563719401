import type { Database } from '../../db/database';
import { placeFor } from '../../db/placeFor';
import { deletedRideRepository } from '../../db/repositories/deletedRideRepository';
import { rideRepository } from '../../db/repositories/rideRepository';
import type { Ride } from '../../domain/records/ride';
import type { CorePorts } from '../../ports/core';
import { Refusal } from '../../utils/refusal';

const DAY_MS = 24 * 3_600_000;
export const KEPT_DAYS = 30;

export interface RestorableRide {
  ride: Ride;
  daysLeft: number;
}

/** Rides that another device deleted, kept for a while so that one device cannot wipe the rest. */
export interface DeletedRideService {
  list(): Promise<RestorableRide[]>;
  restore(ids: readonly string[]): Promise<void>;
  purgeExpired(): Promise<void>;
}

export function createDeletedRideService(
  db: Database,
  { clock }: Pick<CorePorts, 'clock'>,
): DeletedRideService {
  const expiredUntil = (): number => clock.now() - KEPT_DAYS * DAY_MS;
  return {
    purgeExpired: () => db.write((tx) => deletedRideRepository.purgeUntil(tx, expiredUntil())),

    list: async () =>
      (await deletedRideRepository.listSince(db, expiredUntil())).map(({ ride, deletedAt }) => ({
        ride,
        daysLeft: Math.ceil((deletedAt - expiredUntil()) / DAY_MS),
      })),

    async restore(ids) {
      for (const id of ids) {
        await db.write(async (tx) => {
          const kept = await deletedRideRepository.take(tx, id);
          if (!kept) throw new Refusal('errors.gone');
          // A tombstone is for ever, so the ride comes back under a new id.
          const place = await placeFor(tx, rideRepository.type, id);
          if (place.isNew)
            await rideRepository.insert(tx, { ...kept.ride, id: place.id }, { payload: kept.packed });
        });
        await clock.breathe();
      }
    },
  };
}
