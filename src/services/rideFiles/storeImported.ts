import type { Database } from '../../db/database';
import { rideImportRepository } from '../../db/repositories/rideImportRepository';
import { rideRepository } from '../../db/repositories/rideRepository';
import type { ImportedRide } from '../../domain/activity/importedRide';
import { repeats } from '../../domain/activity/sameRecording';
import { titleFrom, wordsInFileName } from '../../domain/formats/titles';
import type { RideFacts } from '../../domain/records/ride';
import { defaultNameOf } from '../../i18n/rideName';
import type { Clock } from '../../ports/clock';
import type { Device, Random } from '../../ports/system';
import { derivedId } from '../../utils/derivedId';
import { Refusal } from '../../utils/refusal';
import { storeRide, type RideDraft } from '../rider/rideService';

export interface StoringNeeds {
  db: Database;
  clock: Clock;
  random: Random;
  device: Device;
}

const MAX_UTC_OFFSET_MIN = 14 * 60;
const CLOCK_SLACK_MS = 86_400_000;

function draftOf(
  { clock, device }: StoringNeeds,
  ride: ImportedRide,
  fileName: string,
  id: string,
): RideDraft {
  // Some devices write a local time of 0, which would date the ride 1989.
  const { utcOffsetMin: stated = NaN } = ride;
  const utcOffsetMin =
    Math.abs(stated) <= MAX_UTC_OFFSET_MIN ? stated : clock.utcOffsetMin(ride.facts.startAt);
  const facts: RideFacts = {
    ...ride.facts,
    id,
    utcOffsetMin,
    name: ride.name || wordsInFileName(fileName),
    device: device.kind,
    origin: 'imported',
    gainApproximate: false,
    bikeId: null,
    routeId: null,
    workoutId: null,
    workout: null,
  };
  const name = titleFrom(defaultNameOf(facts), fileName);
  return { facts: { ...facts, name }, samples: ride.samples, fileFtpW: ride.ftpW };
}

/** Stores a ride unless that recording is already there. Nothing is queued for upload. */
export function storeImported(
  needs: StoringNeeds,
  ride: ImportedRide,
  fileName: string,
): Promise<'added' | 'overlapping' | 'alreadyThere'> {
  const { facts, samples } = ride;
  if (facts.startAt > needs.clock.now() + CLOCK_SLACK_MS) throw new Refusal('rideFiles.inFuture');
  return needs.db.write(async (tx) => {
    const others = await rideImportRepository.recordingsOf(tx, facts);
    for (const { id, startAt } of others) {
      const stored = { startAt, samples: await rideRepository.samples(tx, id) };
      if (repeats(stored, { startAt: facts.startAt, samples })) return 'alreadyThere';
    }
    // Paired devices that each import this file give it one id, and so hold one ride. A deleted ride's id is spent.
    const sharedId = derivedId(`imported-${facts.startAt / 1000}-${samples.length}`);
    if (!(await storeRide(tx, draftOf(needs, ride, fileName, sharedId)))) {
      await storeRide(tx, draftOf(needs, ride, fileName, needs.random.uuid()));
    }
    return others.length > 0 ? 'overlapping' : 'added';
  });
}
