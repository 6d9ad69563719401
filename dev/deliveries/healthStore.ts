import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import type { HealthStore } from '../../src/ports/deliveries';
import type { PersistedStoreFactory } from '../../src/store/persistedStore';
import { createSwitchedPermission, type SwitchedPermission } from '../core/switchedPermission';

const workoutSchema = z.object({
  rideId: z.string(),
  name: z.string(),
  isIndoor: z.boolean(),
  distanceM: z.number(),
  energyKcal: z.number(),
  /** How many of each kind of reading it has. */
  counts: z.record(z.string(), z.number()),
});
const writtenSchema = z.object({ workouts: z.array(workoutSchema).catch([]) });

export interface HealthStandIn extends HealthStore {
  permission: SwitchedPermission;
  written: StoreApi<z.infer<typeof writtenSchema>>;
}

export async function createHealthStandIn(persistedStore: PersistedStoreFactory): Promise<HealthStandIn> {
  const permission = await createSwitchedPermission(persistedStore, 'healthStore');
  const written = await persistedStore('dev.healthStore', writtenSchema);
  return {
    name: 'Health store',
    permission,
    written,
    openSettings: async () => permission.store.setState({ state: 'granted' }),

    async write({ heartRate, powerW, cadence, route, ...entry }) {
      if ((await permission.status()) !== 'granted') throw new Error('Not authorized');
      const counts = {
        heartRate: heartRate.length,
        power: powerW.length,
        cadence: cadence.length,
        route: route.length,
      };
      written.setState(({ workouts }) => ({
        workouts: [
          ...workouts.filter(({ rideId }) => rideId !== entry.rideId),
          workoutSchema.parse({ ...entry, counts }),
        ],
      }));
    },
  };
}
