import { base64, hex } from '@scure/base';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { version } from '../package.json';
import { listRecordsToBackUp } from '../src/db/repositories/backupRepository';
import { blockRepository } from '../src/db/repositories/seasonRepository';
import type { App } from '../src/bootstrap';
import { writeWatchJournal } from '../src/contracts/watchJournal';
import { samplesFrom } from '../src/domain/samples';
import { blobIdOf, sealPart, type Part } from '../src/services/sync/blobs';
import { deriveGroupKeys, KEY_BYTES } from '../src/services/sync/keys';
import { gpxFileOf, road } from './routes/roads';
import { draftOf } from './testing/ridden';
import { startTestDevice } from './testing/testDevice';
import { planOf, stepAt } from './workouts/examples';

const SAMPLES = samplesFrom(
  Array.from({ length: 120 }, (_, row) => ({
    timeS: row < 60 ? row : row + 30,
    trackBreak: row === 60,
    powerW: 200,
    heartRate: row === 0 ? null : 140,
    cadence: 90,
    speedMs: 8,
    distanceM: row * 8,
    elevationM: 400 + row / 10,
    lat: 47 + row * 0.000072,
    lon: -8,
  })),
);

/** Every record as it would lie on the server, with the key of an invented group. */
async function sealedRecords({ db, ports: { random } }: App): Promise<string> {
  const keys = deriveGroupKeys(new Uint8Array(KEY_BYTES));
  const blobs: Record<string, string> = {};
  for (const { repository, id } of await listRecordsToBackUp(db)) {
    const chunk = await repository.readPayload(db, id);
    const label = { type: repository.type, id, chunkCount: chunk ? 1 : 0 };
    const parts: Part[] = [
      { ...label, part: 0, version: (await repository.readVersion(db, id)) ?? undefined },
    ];
    if (chunk) parts.push({ ...label, part: 1, chunk });
    for (const part of parts)
      blobs[blobIdOf(keys, part, part.part)] = base64.encode(sealPart(keys, part, random));
  }
  return JSON.stringify({ groupKey: hex.encode(keys.groupKey), token: keys.token, blobs }, null, 2);
}

/** Run once for each release: `npx tsx dev/writeReleasedSamples.ts`. It never replaces a release's files. */
async function main(): Promise<void> {
  const device = await startTestDevice();
  const { app } = device;
  const { uuid } = app.ports.random;
  const bike = await app.bikes.add({ name: 'Grüne 🚲', isEbike: false, archived: false });
  const route = await app.routes.importFile(
    gpxFileOf(
      'Mill lane',
      road([
        { lengthM: 400, surface: 'paved' },
        { lengthM: 600, gradePct: 5, surface: 'gravel' },
      ]),
    ),
  );
  const plan = { ...planOf(stepAt(120, 200)), name: 'Two minutes' };
  const workout = await app.workouts.save(plan);
  await app.events.add({
    name: 'Hill climb',
    kind: 'race',
    priority: 'A',
    startDate: '2026-09-05',
    endDate: '2026-09-05',
    goal: 'Finish',
    registered: true,
    gpxRouteId: route.id,
  });
  await app.db.write((tx) =>
    blockRepository.insert(tx, {
      id: uuid(),
      weakness: 'vo2',
      startDate: '2026-06-08',
      weeks: 3,
      status: 'active',
      ordinal: 0,
      endDate: null,
      pickedByRider: true,
      beforeW: 300,
    }),
  );
  const draft = draftOf('2026-06-09T07:00:00Z', SAMPLES, {
    id: uuid(),
    type: 'enduro',
    distanceM: 952,
    bikeId: bike.id,
    routeId: route.id,
    workoutId: workout.id,
    workout: plan,
    laps: [{ index: 0, startS: 0, endS: 60, label: 'liaison' }],
  });
  await app.rides.add(draft, app.deliveries.enqueue);
  if (app.ports.files) await app.backup.save(app.ports.files);

  await app.recording.start({ kind: 'outdoor', routeId: route.id, workout: plan });
  await device.clock.advance(20_000);
  app.recording.pause();
  await device.clock.advance(0);

  const folder = join(__dirname, '..', '__tests__', 'released', version);
  mkdirSync(folder);
  writeFileSync(join(folder, 'backup.zip'), device.sharedFiles[0].bytes);
  writeFileSync(join(folder, 'sync.json'), await sealedRecords(app));
  writeFileSync(join(folder, `${draft.facts.id}.journal`), writeWatchJournal(draft));
  writeFileSync(join(folder, 'cobblewatt.db'), device.disk.bytesOf('cobblewatt.db'));
}

void main();
