import type { App } from '../../src/bootstrap';
import { bikeRepository } from '../../src/db/repositories/bikeRepository';
import { versionRepository } from '../../src/db/repositories/versionRepository';
import { storeRide, type RideDraft } from '../../src/services/rider/rideService';
import { daysBetween, localDateAt } from '../../src/utils/localDate';
import { sampleRides, SEASON_WEEKS } from './season';
import { SAMPLE_BIKES } from './sessions';

const ROWS_PER_BATCH = 60_000;

export interface SeasonOptions {
  weeks?: number;
  /** Exactly this many rides: the newest of the season, then commutes for the years before it. */
  rideCount?: number;
  seed?: number;
  onProgress?(share: number): void;
}

/** Stores a generated season, sized to the app's rider. Loading twice adds nothing. Gives the rides added. */
export async function loadSeason(app: App, options: SeasonOptions = {}): Promise<number> {
  const { weeks = SEASON_WEEKS, rideCount, seed = 1, onProgress } = options;
  const { db, ports } = app;
  const { rider, ftpW } = await app.fitness.ability();
  const today = app.today();
  const utcOffsetMin = ports.clock.utcOffsetMin(ports.clock.now());
  const batch: RideDraft[] = [];
  let [generated, added, batchRows] = [0, 0, 0];

  const storeBatch = (): Promise<void> =>
    db.write(async (tx) => {
      for (const bike of Object.values(SAMPLE_BIKES)) {
        if (!(await versionRepository.get(tx, bikeRepository.type, bike.id)))
          await bikeRepository.insert(tx, bike);
      }
      for (const draft of batch.splice(0)) if (await storeRide(tx, draft)) added++;
      batchRows = 0;
    });

  const setting = { body: { ...rider, ftpW }, today, utcOffsetMin, seed };
  for (const draft of sampleRides(setting, weeks, rideCount !== undefined)) {
    if (generated++ === rideCount) break;
    batch.push(draft);
    batchRows += draft.samples.length;
    if (batchRows < ROWS_PER_BATCH) continue;
    await storeBatch();
    const daysDone = daysBetween(localDateAt(draft.facts.startAt, utcOffsetMin), today);
    onProgress?.(rideCount ? generated / rideCount : daysDone / (weeks * 7));
    await ports.clock.breathe();
  }
  await storeBatch();
  return added;
}
