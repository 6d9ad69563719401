import type { Database, Reader, Transaction } from '../../db/database';
import { bikeRepository } from '../../db/repositories/bikeRepository';
import { deliveryRepository } from '../../db/repositories/deliveryRepository';
import { rideRepository } from '../../db/repositories/rideRepository';
import { ftpRepository, riderRepository } from '../../db/repositories/riderRepository';
import { versionRepository } from '../../db/repositories/versionRepository';
import { curveValueAt } from '../../domain/metrics/curve';
import { estimateFtp, ftpOn } from '../../domain/metrics/ftp';
import { measureRide, METRICS_VERSION } from '../../domain/metrics/rideMetrics';
import type { Ride, RideBasis, RideFacts } from '../../domain/records/ride';
import { packSamples, type Samples } from '../../domain/samples';
import { rideThumbnail } from '../../domain/thumbnails';
import { withCompletion } from '../../domain/workouts/completion';
import type { Clock } from '../../ports/clock';
import { localDateAt } from '../../utils/localDate';
import { Refusal } from '../../utils/refusal';
import { readAbility } from './fitnessService';

/** A ride as the recorder, the watch or a file hands it over. */
export interface RideDraft {
  facts: RideFacts;
  samples: Samples;
  /** The FTP that an imported file names. */
  fileFtpW?: number | null;
}

export type RideEdits = Partial<Pick<Ride, 'name' | 'type' | 'bikeId' | 'excludedFromBests' | 'laps'>>;

/** A ride reads differently once its bike, route or workout is deleted. */
export const RIDE_TABLES = ['rides', 'bikes', 'routes', 'workouts'] as const;

export interface RideService {
  /** The ride as it would be saved. */
  preview(draft: RideDraft): Promise<Ride>;
  /**
   * Scores and stores a ride; whatever `alongside` writes commits with it. Null if that id has been
   * stored before, even if it was deleted since, so handing a ride over twice is safe.
   */
  add(draft: RideDraft, alongside?: (tx: Transaction, ride: Ride) => Promise<void>): Promise<Ride | null>;
  get(id: string): Promise<Ride | null>;
  samples(id: string): Promise<Samples>;
  edit(id: string, edits: RideEdits): Promise<void>;
  remove(id: string): Promise<void>;
  /** Scores again the rides that used a guessed FTP, once a real one is known, or an older formula. */
  rescoreOutdated(): Promise<void>;
}

async function ridesOnEbike(
  reader: Reader,
  { type, bikeId }: Pick<Ride, 'type' | 'bikeId'>,
): Promise<boolean> {
  return (
    type === 'ebike' || (bikeId !== null && (await bikeRepository.get(reader, bikeId))?.isEbike === true)
  );
}

async function scoreDraft(reader: Reader, { facts, samples, fileFtpW }: RideDraft): Promise<Ride> {
  const localDate = localDateAt(facts.startAt, facts.utcOffsetMin);
  const { weightKg, maxHr } = await riderRepository.current(reader);
  const knownFtpW = ftpOn(await ftpRepository.log(reader), localDate, fileFtpW);
  const basis: RideBasis = {
    ftpW: knownFtpW ?? (await readAbility(reader, localDate)).ftpW,
    ftpEstimated: knownFtpW === null,
    weightKg,
    riderMaxHr: maxHr,
    isEbike: await ridesOnEbike(reader, facts),
  };
  let metrics = measureRide(samples, basis);
  // With no FTP on record, this ride may itself be the best evidence of one.
  const ownEstimateW = estimateFtp(weightKg, curveValueAt(metrics.curve, 1200));
  if (basis.ftpEstimated && !basis.isEbike && ownEstimateW > basis.ftpW) {
    basis.ftpW = ownEstimateW;
    metrics = measureRide(samples, basis);
  }
  const thumbnailSvg = rideThumbnail(facts, samples);
  const workout = withCompletion(facts.workout, samples, basis);
  return { ...facts, ...basis, ...metrics, workout, localDate, excludedFromBests: false, thumbnailSvg };
}

/** What `RideService.add` does, for a caller that stores several rides in one transaction. */
export async function storeRide(tx: Transaction, draft: RideDraft): Promise<Ride | null> {
  if (await versionRepository.get(tx, rideRepository.type, draft.facts.id)) return null;
  const ride = await scoreDraft(tx, draft);
  await rideRepository.insert(tx, ride, { payload: packSamples(draft.samples) });
  return ride;
}

async function rescore(tx: Transaction, ride: Ride, basis: Partial<RideBasis>): Promise<void> {
  const metrics = measureRide(await rideRepository.samples(tx, ride.id), { ...ride, ...basis });
  await rideRepository.update(tx, ride.id, { ...basis, ...metrics });
}

async function editRide(tx: Transaction, id: string, edits: RideEdits): Promise<void> {
  const before = await rideRepository.get(tx, id);
  if (!before) throw new Refusal('errors.gone');
  await rideRepository.update(tx, id, edits);
  const { type = before.type, bikeId = before.bikeId } = edits;
  // A ride remembers that it was on an e-bike after that bike is deleted.
  if ((type === 'ebike') === (before.type === 'ebike') && bikeId === before.bikeId) return;
  const isEbike = await ridesOnEbike(tx, { type, bikeId });
  if (isEbike !== before.isEbike) await rescore(tx, before, { isEbike });
}

export function createRideService({ db, clock }: { db: Database; clock: Clock }): RideService {
  return {
    preview: (draft) => db.read((reader) => scoreDraft(reader, draft)),
    get: (id) => rideRepository.get(db, id),
    samples: (id) => rideRepository.samples(db, id),
    edit: (id, edits) => db.write((tx) => editRide(tx, id, edits)),
    remove: (id) =>
      db.write(async (tx) => {
        for (const delivery of await deliveryRepository.ofRide(tx, id))
          await deliveryRepository.remove(tx, delivery.id);
        await rideRepository.remove(tx, id);
      }),

    add: (draft, alongside) =>
      db.write(async (tx) => {
        const ride = await storeRide(tx, draft);
        if (ride) await alongside?.(tx, ride);
        return ride;
      }),

    async rescoreOutdated() {
      const log = await ftpRepository.log(db);
      const guessed = log.length > 0 ? await rideRepository.idsWithEstimatedFtp(db) : [];
      for (const id of new Set([
        ...guessed,
        ...(await rideRepository.idsScoredBefore(db, METRICS_VERSION)),
      ])) {
        await db.write(async (tx) => {
          const ride = await rideRepository.get(tx, id);
          if (!ride) return;
          const ftpW = ride.ftpEstimated ? ftpOn(log, ride.localDate) : null;
          await rescore(tx, ride, ftpW === null ? {} : { ftpW, ftpEstimated: false });
        });
        await clock.breathe();
      }
    },
  };
}
