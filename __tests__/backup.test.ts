import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { fileOf } from '../dev/testing/memoryPorts';
import { draftOf, ridden } from '../dev/testing/ridden';
import { killDuring, startTestDevice } from '../dev/testing/testDevice';
import { seededRandom } from '../dev/seededRandom';
import { eraseInstallation } from '../src/services/installation';

async function riderWith(rideCount) {
  const device = await startTestDevice();
  const { app } = device;
  const bike = await app.bikes.add({ name: 'Grüne 🚲', isEbike: false, archived: false });
  await app.rider.setFtp(220, 'ramp_test', '2025-06-01');
  for (let day = 0; day < rideCount; day++) {
    const start = new Date(Date.UTC(2024, 11, 1 + day, 9)).toISOString();
    await app.rides.add(
      draftOf(start, ridden([90, { powerW: 150 + (day % 90) }]), { bikeId: bike.id, distanceM: 700 + day }),
    );
  }
  await app.ports.secrets.set('token', 'a-secret-token');
  await app.backup.save(app.ports.files);
  return { device, bike, bytes: device.sharedFiles[0].bytes };
}

const restore = async ({ app }, bytes) =>
  app.backup.restore(await app.backup.verify(fileOf('mine.zip', bytes)));

const everything = ({ app }) =>
  Promise.all(
    ['rider', 'ftp_entries', 'bikes', 'rides', 'ride_months']
      .map((table) => app.db.all(`SELECT * FROM ${table} ORDER BY 1`))
      .concat(app.db.all('SELECT hex(packed) FROM ride_samples ORDER BY id')),
  );

test('an interrupted restore says so, and a second run brings exactly what was backed up', async () => {
  const { device, bytes } = await riderWith(533);
  const fresh = await startTestDevice({ rider: null });
  let rides = 0;
  await killDuring(
    fresh,
    () => restore(fresh, bytes),
    (statement) => statement.startsWith('INSERT INTO rides ') && ++rides > 379,
  );
  expect(fresh.app.backupLog.getState().unfinishedRestore).toBe('mine.zip');

  await restore(fresh, bytes);
  expect(await everything(fresh)).toEqual(await everything(device));
  expect(fresh.app.backupLog.getState().unfinishedRestore).toBeNull();
  expect(await restore(fresh, bytes)).toEqual({});
});

test('40 kills at random moments of a restore lose nothing and double nothing', async () => {
  const { device, bytes } = await riderWith(30);
  const expected = await everything(device);
  const random = seededRandom(35);
  for (let run = 0; run < 40; run++) {
    const fresh = await startTestDevice({ rider: null });
    let statementsLeft = Math.floor(random.uniform(0, 200));
    await killDuring(
      fresh,
      () => restore(fresh, bytes),
      () => statementsLeft-- === 0,
    );
    expect(statementsLeft).toBeLessThan(0);
    await restore(fresh, bytes);
    expect(await everything(fresh)).toEqual(expected);
  }
});

test('a restore brings back what was deleted, once and linked as before, and keeps later edits', async () => {
  const { device, bike, bytes } = await riderWith(2);
  const { app } = device;
  await app.rides.remove('2024-12-01T09:00:00.000Z');
  await app.bikes.remove(bike.id);
  await app.rides.edit('2024-12-02T09:00:00.000Z', { name: 'Renamed since' });

  expect(await restore(device, bytes)).toEqual({ bike: 1, ride: 1 });
  expect(await restore(device, bytes)).toEqual({});
  expect(await app.bikes.listWithDistance()).toMatchObject([{ name: 'Grüne 🚲', rideCount: 2 }]);
  expect((await app.rides.get('2024-12-02T09:00:00.000Z')).name).toBe('Renamed since');
});

test('a backup holds no secret, and still restores after being unpacked and packed in a folder', async () => {
  const entries = Object.entries(unzipSync((await riderWith(2)).bytes));
  expect(entries.map(([, content]) => strFromU8(content)).join()).not.toContain('a-secret-token');
  const repacked = zipSync(
    Object.fromEntries(entries.map(([name, content]) => [`my backup/${name}`, content])),
  );
  expect(await restore(await startTestDevice({ rider: null }), repacked)).toMatchObject({
    ride: 2,
    rider: 1,
  });
});

test('a file that cannot be restored whole is refused with its reason, and nothing is stored', async () => {
  const { bytes } = await riderWith(30);
  const { 'columns/1-0.bin': _, ...withoutOneRide } = unzipSync(bytes);
  const fresh = await startTestDevice({ rider: null });
  for (const [content, reason] of [
    ['', 'backup.notABackup'],
    [zipSync({ 'ride.fit': strToU8('x') }), 'backup.notABackup'],
    [bytes.subarray(0, bytes.length - 500), 'files.cutOff'],
    [zipSync(withoutOneRide), 'backup.damaged'],
    [zipSync({ 'cobblewatt-backup.json': strToU8('{"version":2}') }), 'errors.newerData'],
  ]) {
    await expect(restore(fresh, content)).rejects.toThrow(reason);
  }
  expect((await everything(fresh)).flat()).toEqual([]);
});

test('a backup with any one byte changed restores whole or not at all', async () => {
  const { device, bytes } = await riderWith(2);
  const expected = await everything(device);
  await fc.assert(
    fc.asyncProperty(fc.noBias(fc.nat(bytes.length - 1)), async (at) => {
      const fresh = await startTestDevice({ rider: null });
      const refusal = await restore(fresh, bytes.with(at, bytes[at] ^ 0x55)).then(
        () => null,
        (error) => error.name,
      );
      expect([refusal, await everything(fresh)]).toEqual(
        refusal ? ['Refusal', expected.map(() => [])] : [null, expected],
      );
    }),
    { seed: 35, numRuns: 40 },
  );
});

test('erasing leaves a device as new', async () => {
  const { device } = await riderWith(1);
  const { app } = device;
  app.preferences.setState({ units: 'imperial' });
  await app.prepareErase();
  await app.stop();
  await eraseInstallation(app.ports);
  await device.relaunch();
  expect((await everything(device)).flat()).toEqual([]);
  expect(device.app.preferences.getState().units).toBe('metric');
  expect(device.app.deviceId).not.toBe(app.deviceId);
});
