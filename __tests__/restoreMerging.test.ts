import { fileOf } from '../dev/testing/memoryPorts';
import { draftOf, ridden } from '../dev/testing/ridden';
import { startTestDevice } from '../dev/testing/testDevice';
import { startLinkedDevices, syncAll } from '../dev/sync/testGroup';
import {
  addresses,
  connectedPhone,
  intercept,
  saveRide,
  serveStandIns,
  statuses,
} from './deliveries/support';

serveStandIns();
const backupOf = async (device) => {
  await device.app.backup.save(device.app.ports.files);
  return device.sharedFiles.at(-1).bytes;
};
const restore = async ({ app }, bytes) => app.backup.restore(await app.backup.verify(fileOf('b.zip', bytes)));
const count = async ({ app }) => (await app.db.first('SELECT count(*) n FROM rides')).n;
const W200 = { powerW: 200 };

test('restoring after onboarding keeps this device’s answers, whatever its id', async () => {
  const seen = new Set();
  for (let run = 0; run < 12; run++) {
    const old = await startTestDevice({
      now: '2026-01-10T08:00:00Z',
      rider: { weightKg: 82, ftpW: 280, maxHr: 178 },
    });
    const fresh = await startTestDevice({ rider: { weightKg: 75, ftpW: 200, maxHr: 190 } });
    await restore(fresh, await backupOf(old));
    const { rider, ftpW } = await fresh.app.fitness.ability();
    seen.add(`${rider.weightKg} kg ${rider.maxHr} bpm ${ftpW} W`);
  }
  expect([...seen]).toEqual(['75 kg 190 bpm 200 W']);
});

test('uploads that were pending in a backup go out from the new phone', async () => {
  const old = await connectedPhone('activity_a');
  intercept(old, () => Promise.reject(new TypeError('offline')));
  const id = await saveRide(old);
  const bytes = await backupOf(old);
  const fresh = await startTestDevice({ addresses, rider: null });
  await restore(fresh, bytes);
  await fresh.app.healthAccess.request();
  await fresh.app.connections.connect('activity_a');
  for (let poll = 0; poll < 3; poll++) await fresh.app.deliveries.flush();
  expect(await statuses(fresh, id)).toEqual({ activity_a: 'done', health: 'done' });
});

test('a backup does not add a ride that was already brought back', async () => {
  const {
    devices: [a, b],
  } = await startLinkedDevices('phone', 'desktop');
  const { id } = await a.app.rides.add(draftOf('2026-06-09T07:00:00Z', ridden([600, W200])));
  await syncAll(a, b);
  const bytes = await backupOf(a);
  await a.app.rides.remove(id);
  await syncAll(a, b);
  await b.app.deletedRides.restore([id]);
  await syncAll(b, a);
  await restore(a, bytes);
  expect(await count(a)).toBe(1);
});

test('a restore does not bring back an FTP that was corrected', async () => {
  const device = await startTestDevice({ rider: { weightKg: 75, ftpW: 150, maxHr: 190 } });
  const bytes = await backupOf(device);
  await device.clock.advance(60_000);
  await device.app.rider.setFtp(250, 'ramp_test');
  await restore(device, bytes);
  const ride = await device.app.rides.add(
    draftOf('2026-05-01T07:00:00Z', ridden([3600, W200]), { origin: 'imported' }),
  );
  expect([ride.ftpW, Math.round(ride.tss)]).toEqual([250, 64]);
});

test('Erase all data works on a full disk', async () => {
  const device = await connectedPhone('activity_a');
  device.disk.beforeStatement = (s) => {
    if (/^\s*(COMMIT)/.test(s)) throw new Error('database or disk is full');
  };
  await device.app.prepareErase();
  expect(await device.app.ports.secrets.get('service.activity_a.access')).toBeNull();
});
