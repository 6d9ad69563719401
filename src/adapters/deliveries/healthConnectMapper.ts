import type { HealthConnectRecord, RecordingMethod } from 'react-native-health-connect';
import { ROUTE_ACCURACY_M, type HealthEntry, type HealthReading } from '../../domain/deliveries/healthEntry';

export const WRITTEN_TYPES = [
  'ExerciseSession',
  'ExerciseRoute',
  'HeartRate',
  'Power',
  'CyclingPedalingCadence',
  'Distance',
  'ActiveCaloriesBurned',
] as const;

const EXERCISE_TYPES = { outdoor: 8, stationary: 9 };
const ACTIVELY_RECORDED: RecordingMethod.RECORDING_METHOD_ACTIVELY_RECORDED = 1;
// Keeps a record far below Health Connect's limit of a million bytes.
const MAX_SAMPLES_PER_RECORD = 5000;
// The library demands an altitude, so one that is not known is given as accurate to no purpose.
const UNKNOWN_ALTITUDE_ACCURACY_M = 10_000;

const iso = (at: number): string => new Date(at).toISOString();
const metres = (value: number): { value: number; unit: 'meters' } => ({ value, unit: 'meters' });

type Span = Pick<HealthReading, 'startAt' | 'endAt'>;
type Frame = Pick<HealthConnectRecord, 'metadata'> & { startTime: string; endTime: string };

/** Records with the ids of an earlier write and a higher `version` replace it. */
export function toHealthConnect(
  entry: HealthEntry,
  granted: ReadonlySet<string>,
  version: number,
): HealthConnectRecord[] {
  const frame = (idSuffix: string, { startAt, endAt }: Span = entry): Frame => ({
    startTime: iso(startAt),
    endTime: iso(endAt),
    metadata: {
      clientRecordId: entry.rideId + idSuffix,
      clientRecordVersion: version,
      recordingMethod: ACTIVELY_RECORDED,
    },
  });

  function series<Type extends string, Fields>(
    recordType: Type,
    readings: HealthReading[],
    fieldsOf: (value: number) => Fields,
  ): (Frame & { recordType: Type; samples: (Fields & { time: string })[] })[] {
    return Array.from({ length: Math.ceil(readings.length / MAX_SAMPLES_PER_RECORD) }, (_, index) => {
      const part = readings.slice(index * MAX_SAMPLES_PER_RECORD, (index + 1) * MAX_SAMPLES_PER_RECORD);
      return {
        ...frame(`:${recordType}:${index}`, { startAt: part[0].startAt, endAt: part[part.length - 1].endAt }),
        recordType,
        samples: part.map(({ startAt, value }) => ({ time: iso(startAt), ...fieldsOf(value) })),
      };
    });
  }

  const route = (granted.has('ExerciseRoute') ? entry.route : []).map(({ at, lat, lon, elevationM }) => ({
    time: iso(at),
    latitude: lat,
    longitude: lon,
    altitude: metres(elevationM ?? 0),
    horizontalAccuracy: metres(ROUTE_ACCURACY_M),
    verticalAccuracy: metres(elevationM === null ? UNKNOWN_ALTITUDE_ACCURACY_M : ROUTE_ACCURACY_M),
  }));

  const records: HealthConnectRecord[] = [
    {
      ...frame(''),
      recordType: 'ExerciseSession',
      exerciseType: entry.isIndoor ? EXERCISE_TYPES.stationary : EXERCISE_TYPES.outdoor,
      title: entry.name,
      ...(route.length > 0 && { exerciseRoute: { route } }),
    },
    ...series('HeartRate', entry.heartRate, (beatsPerMinute) => ({ beatsPerMinute })),
    ...series('Power', entry.powerW, (value) => ({ power: { value, unit: 'watts' as const } })),
    ...series('CyclingPedalingCadence', entry.cadence, (revolutionsPerMinute) => ({ revolutionsPerMinute })),
  ];
  if (entry.distanceM > 0)
    records.push({ ...frame(':Distance'), recordType: 'Distance', distance: metres(entry.distanceM) });
  if (entry.energyKcal > 0) {
    const energy = { value: entry.energyKcal, unit: 'kilocalories' as const };
    records.push({ ...frame(':Energy'), recordType: 'ActiveCaloriesBurned', energy });
  }
  return records.filter(({ recordType }) => granted.has(recordType));
}
