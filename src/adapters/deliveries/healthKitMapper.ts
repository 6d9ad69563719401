import type {
  LocationForSaving,
  QuantitySampleForSaving,
  WorkoutTotals,
} from '@kingstinct/react-native-healthkit';
import { ROUTE_ACCURACY_M, type HealthEntry, type HealthReading } from '../../domain/deliveries/healthEntry';

export const WORKOUT_TYPE = 'HKWorkoutTypeIdentifier';
export const ROUTE_TYPE = 'HKWorkoutRouteTypeIdentifier';
// Core Location's mark for a value that is not known.
const UNKNOWN = -1;

const overWholeRide = ({ startAt, endAt }: HealthEntry, value: number): HealthReading[] =>
  value > 0 ? [{ startAt, endAt, value }] : [];

const QUANTITIES = [
  ['HKQuantityTypeIdentifierHeartRate', 'count/min', (entry: HealthEntry) => entry.heartRate],
  ['HKQuantityTypeIdentifierCyclingCadence', 'count/min', (entry: HealthEntry) => entry.cadence],
  ['HKQuantityTypeIdentifierCyclingPower', 'W', (entry: HealthEntry) => entry.powerW],
  [
    'HKQuantityTypeIdentifierDistanceCycling',
    'm',
    (entry: HealthEntry) => overWholeRide(entry, entry.distanceM),
  ],
  [
    'HKQuantityTypeIdentifierActiveEnergyBurned',
    'kcal',
    (entry: HealthEntry) => overWholeRide(entry, entry.energyKcal),
  ],
] as const;

export const QUANTITY_TYPES = QUANTITIES.map(([type]) => type);

export interface HealthKitWorkout {
  quantities: QuantitySampleForSaving[];
  totals: WorkoutTotals;
  metadata: { HKExternalUUID: string; HKIndoorWorkout: boolean };
  route: LocationForSaving[];
}

/** `granted` lacks what the rider refused, and power and cadence before iOS 17. */
export function toHealthKit(entry: HealthEntry, granted: ReadonlySet<string>): HealthKitWorkout {
  const ifGranted = (type: (typeof QUANTITY_TYPES)[number], total: number): number | undefined =>
    granted.has(type) ? total : undefined;
  return {
    quantities: QUANTITIES.filter(([type]) => granted.has(type)).flatMap(([quantityType, unit, readingsOf]) =>
      readingsOf(entry).map(({ startAt, endAt, value }) => ({
        quantityType,
        unit,
        quantity: value,
        startDate: new Date(startAt),
        endDate: new Date(endAt),
      })),
    ),
    totals: {
      distance: ifGranted('HKQuantityTypeIdentifierDistanceCycling', entry.distanceM),
      energyBurned: ifGranted('HKQuantityTypeIdentifierActiveEnergyBurned', entry.energyKcal),
    },
    // No HKSyncIdentifier: the library copies this onto every sample, and each would replace the last.
    metadata: { HKExternalUUID: entry.rideId, HKIndoorWorkout: entry.isIndoor },
    route: (granted.has(ROUTE_TYPE) ? entry.route : []).map(({ at, lat, lon, elevationM, speedMs }) => ({
      date: new Date(at),
      latitude: lat,
      longitude: lon,
      altitude: elevationM ?? 0,
      speed: speedMs ?? UNKNOWN,
      course: UNKNOWN,
      horizontalAccuracy: ROUTE_ACCURACY_M,
      verticalAccuracy: elevationM === null ? UNKNOWN : ROUTE_ACCURACY_M,
    })),
  };
}
