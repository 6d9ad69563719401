import type * as HealthKit from '@kingstinct/react-native-healthkit';
import type { HealthStore } from '../../ports/deliveries';
import { ServiceFailure } from '../../ports/services';
import type { PermissionState } from '../../ports/system';
import { QUANTITY_TYPES, ROUTE_TYPE, toHealthKit, WORKOUT_TYPE } from './healthKitMapper';

const NAME = 'Apple Health';
const CYCLING: HealthKit.WorkoutActivityType.cycling = 13;
/** In the order of HealthKit's `AuthorizationStatus`. */
const STATES: PermissionState[] = ['undetermined', 'denied', 'granted'];
const ALL_TYPES = [...QUANTITY_TYPES, ROUTE_TYPE, WORKOUT_TYPE] as const;
type WrittenType = (typeof ALL_TYPES)[number];

export function createHealthKitWriter(kit: typeof HealthKit, openSettings: () => Promise<void>): HealthStore {
  const knownTypes = (): WrittenType[] => ALL_TYPES.filter((type) => kit.isObjectTypeAvailable(type));
  const stateOf = (type: WrittenType): PermissionState => STATES[kit.authorizationStatusFor(type)];

  /** A workout, its samples and its route are saved one after another, so a kill can leave any of them. */
  async function removeEarlierWrite(rideId: string, granted: WrittenType[]): Promise<void> {
    const filter = { metadata: { withMetadataKey: 'HKExternalUUID', value: rideId } };
    if (granted.includes(ROUTE_TYPE)) {
      // A route has no metadata, and is found through its workout. One that is left behind shows nowhere,
      // so a refused query is no reason to give up the ride.
      const workouts = await kit.queryWorkoutSamples({ filter, limit: 0 }).catch(() => []);
      for (const workout of workouts) await kit.deleteObjects(ROUTE_TYPE, { workout });
    }
    for (const type of granted) if (type !== ROUTE_TYPE) await kit.deleteObjects(type, filter);
  }

  return {
    name: NAME,
    openSettings,

    permission: {
      status: async () => stateOf(WORKOUT_TYPE),
      async request() {
        await kit.requestAuthorization({ toShare: knownTypes() });
        return stateOf(WORKOUT_TYPE);
      },
    },

    async write(entry) {
      // A locked phone takes writes, but cannot find what an earlier try left.
      if (!(await kit.isProtectedDataAvailableAsync())) throw new ServiceFailure('locked', NAME);
      const granted = knownTypes().filter((type) => stateOf(type) === 'granted');
      const { quantities, totals, metadata, route } = toHealthKit(entry, new Set(granted));
      await removeEarlierWrite(entry.rideId, granted);
      const [start, end] = [new Date(entry.startAt), new Date(entry.endAt)];
      const workout = await kit.saveWorkoutSample(CYCLING, quantities, start, end, totals, metadata);
      if (route.length > 0) await workout.saveWorkoutRoute(route);
    },
  };
}
