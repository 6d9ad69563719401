import { rideSchema, type Ride } from '../../domain/records/ride';
import { unpackSamples, type Samples } from '../../domain/samples';
import type { LocalDate } from '../../utils/localDate';
import { Refusal } from '../../utils/refusal';
import type { Reader } from '../database';
import { createRecordRepository } from '../recordRepository';

const rides = createRecordRepository<Ride>({
  type: 'ride',
  table: 'rides',
  payloadTable: 'ride_samples',
  schema: rideSchema,
  columns: {
    name: 'plain',
    startAt: 'plain',
    utcOffsetMin: 'plain',
    localDate: 'plain',
    kind: 'plain',
    type: 'plain',
    origin: 'plain',
    device: 'plain',
    bikeId: { references: 'bikes' },
    routeId: { references: 'routes' },
    workoutId: { references: 'workouts' },
    workout: 'json',
    isEbike: 'flag',
    excludedFromBests: 'flag',
    ftpW: 'plain',
    ftpEstimated: 'flag',
    weightKg: 'plain',
    riderMaxHr: 'plain',
    elapsedS: 'plain',
    durationS: 'plain',
    movingS: 'plain',
    breaksS: 'json',
    distanceM: 'plain',
    gainM: 'plain',
    gainApproximate: 'flag',
    avgPowerW: 'plain',
    maxPowerW: 'plain',
    workKj: 'plain',
    powerSpikeCount: 'plain',
    avgHr: 'plain',
    peakHr: 'plain',
    avgCadence: 'plain',
    maxSpeedMs: 'plain',
    npW: 'plain',
    intensityFactor: 'plain',
    tss: 'plain',
    tssSource: 'plain',
    metricsVersion: 'plain',
    powerZoneS: 'json',
    hrZoneS: 'json',
    curve: 'json',
    laps: 'json',
    thumbnailSvg: 'plain',
  },
});

async function idsWhere(reader: Reader, condition: string, value: number): Promise<string[]> {
  return (await rides.selectFields(reader, ['id'], `WHERE ${condition}`, [value])).map(({ id }) => id);
}

export const rideRepository = {
  ...rides,

  async samples(reader: Reader, id: string): Promise<Samples> {
    const packed = await rides.readPayload(reader, id);
    if (!packed) throw new Refusal('errors.gone');
    return unpackSamples(packed);
  },

  /** Rides of those days in the order ridden, with an outing that two devices recorded listed once. */
  countedBetween: (reader: Reader, from: LocalDate, to: LocalDate): Promise<Ride[]> =>
    rides.select(
      reader,
      'WHERE local_date BETWEEN ? AND ? AND id NOT IN (SELECT id FROM ride_copies) ORDER BY local_date, start_at, id',
      [from, to],
    ),

  /** The ride that counts in place of this one, if both record one outing. */
  async countedInstead(reader: Reader, id: string): Promise<string | null> {
    const row = await reader.first<{ id: string }>(
      'SELECT counted_ride_id AS id FROM ride_copies WHERE ride_copies.id = ?',
      [id],
    );
    return row?.id ?? null;
  },

  idsWithEstimatedFtp: (reader: Reader): Promise<string[]> => idsWhere(reader, 'ftp_estimated = ?', 1),
  idsScoredBefore: (reader: Reader, version: number): Promise<string[]> =>
    idsWhere(reader, 'metrics_version < ?', version),
};
