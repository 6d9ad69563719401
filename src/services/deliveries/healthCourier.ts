import type { Database } from '../../db/database';
import { healthEntryOf } from '../../domain/deliveries/healthEntry';
import type { Clock } from '../../ports/clock';
import type { HealthStore } from '../../ports/deliveries';
import type { Permission } from '../../ports/system';
import { readRide, type Courier } from './courier';
import { settleOwn } from './settle';

interface Needs {
  db: Database;
  clock: Clock;
  deviceId: string;
  healthAccess: Permission;
}

export function createHealthCourier(
  store: HealthStore,
  { db, clock, deviceId, healthAccess }: Needs,
): Courier {
  return {
    async canDeliver() {
      const access = await healthAccess.status();
      if (access === 'granted') return true;
      // A skipped question is no refusal: the ride waits for whichever device gets access first.
      const changes = access === 'denied' ? { status: 'off' as const } : { ownerDeviceId: null };
      await db.write((tx) => settleOwn(tx, 'health', deviceId, changes));
      return false;
    },

    async deliver({ rideId }) {
      const { ride, samples } = await readRide(db, rideId);
      await clock.breathe();
      await store.write(healthEntryOf(ride, samples));
      return { status: 'stored', activityId: null };
    },
  };
}
