import { base64, hex } from '@scure/base';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createMemoryDisk } from '../dev/testing/memoryDisk';
import { fileOf } from '../dev/testing/memoryPorts';
import { startTestDevice } from '../dev/testing/testDevice';
import { readWatchJournal } from '../src/contracts/watchJournal';
import { absorbVersion } from '../src/db/absorbVersion';
import { deliveryRepository } from '../src/db/repositories/deliveryRepository';
import { rideRepository } from '../src/db/repositories/rideRepository';
import { blockRepository, eventRepository } from '../src/db/repositories/seasonRepository';
import { sampleAt } from '../src/domain/samples';
import { blobIdOf, openBlob } from '../src/services/sync/blobs';
import { deriveGroupKeys } from '../src/services/sync/keys';
import { runToEnd } from '../src/utils/sliced';

const RELEASED = join(__dirname, 'released');

function expectWholeRide(facts, samples) {
  expect(facts).toMatchObject({
    startAt: Date.parse('2026-06-09T07:00:00Z'),
    type: 'enduro',
    elapsedS: 150,
    distanceM: 952,
    laps: [{ endS: 60, label: 'liaison' }],
  });
  expect([samples.length, sampleAt(samples, 0).heartRate]).toEqual([120, null]);
  expect(sampleAt(samples, 60)).toMatchObject({
    timeS: 90,
    trackBreak: true,
    powerW: 200,
    heartRate: 140,
    cadence: 90,
    speedMs: 8,
    distanceM: 480,
    elevationM: 406,
    lat: 47.00432,
    lon: -8,
  });
}

async function expectEveryRecord({ app }) {
  expect(await app.fitness.ability()).toMatchObject({ rider: { weightKg: 75, maxHr: 190 }, ftpW: 250 });
  const [ride] = await rideRepository.select(app.db, '');
  expectWholeRide(ride, await app.rides.samples(ride.id));
  expect(ride).toMatchObject({
    npW: 200,
    tss: expect.closeTo(2.13),
    workout: { steps: [{ durationS: 120 }] },
  });
  expect(await app.bikes.list()).toMatchObject([{ id: ride.bikeId, name: 'Grüne 🚲' }]);
  expect(await app.workouts.get(ride.workoutId)).toMatchObject({ name: 'Two minutes' });
  const { route, segments } = await app.routes.course(ride.routeId);
  expect([route.name, Math.round(route.distanceM), segments.at(-1).surface]).toEqual([
    'Mill lane',
    1000,
    'gravel',
  ]);
  expect(await eventRepository.select(app.db, '')).toMatchObject([{ priority: 'A', gpxRouteId: route.id }]);
  expect(await blockRepository.select(app.db, '')).toMatchObject([{ weakness: 'vo2', beforeW: 300 }]);
  expect(await deliveryRepository.get(app.db, `${ride.id}:health`)).toMatchObject({ status: 'pending' });
}

// Riders hold files like these for good. If one of these tests fails, write a migration; never touch the files.
describe.each(readdirSync(RELEASED))('what release %s stored', (release) => {
  const bytesOf = (name) => new Uint8Array(readFileSync(join(RELEASED, release, name)));

  test('its database opens, with the ride that was not saved yet', async () => {
    const device = await startTestDevice({
      rider: null,
      disk: createMemoryDisk({ 'cobblewatt.db': bytesOf('cobblewatt.db') }),
    });
    await expectEveryRecord(device);
    expect(await device.app.recording.save()).toMatchObject({
      durationS: 20,
      workout: { name: 'Two minutes' },
    });
  });

  test('its backup restores', async () => {
    const device = await startTestDevice({ rider: null });
    const { backup } = device.app;
    await backup.restore(await backup.verify(fileOf('backup.zip', bytesOf('backup.zip'))));
    await expectEveryRecord(device);
  });

  test('its sync records open, under the same token and ids', async () => {
    const { groupKey, token, blobs } = JSON.parse(new TextDecoder().decode(bytesOf('sync.json')));
    const keys = deriveGroupKeys(hex.decode(groupKey));
    const parts = Object.entries(blobs).map(([id, body]) => openBlob(keys, id, base64.decode(body)));
    expect([keys.token, parts.map((part) => blobIdOf(keys, part, part.part))]).toEqual([
      token,
      Object.keys(blobs),
    ]);

    const device = await startTestDevice({ rider: null });
    for (const { id, version } of parts.filter((part) => part.version)) {
      await device.app.db.write((tx) =>
        absorbVersion(tx, version, parts.find((part) => part.id === id && part.chunk)?.chunk),
      );
    }
    await expectEveryRecord(device);
  });

  test('its watch journal reads', () => {
    const name = readdirSync(join(RELEASED, release)).find((file) => file.endsWith('.journal'));
    const { facts, samples } = runToEnd(readWatchJournal(name.replace('.journal', ''), bytesOf(name)));
    expectWholeRide(facts, samples);
  });
});
