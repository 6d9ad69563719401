import { draftOf, ridden } from '../../dev/testing/ridden';
import { createInProcessStandIn } from '../../dev/sync/standIn';
import { linkDevices, startLinkedDevices, startSyncDevice, syncAll } from '../../dev/sync/testGroup';

const count = async ({ app }) => (await app.db.first('SELECT count(*) n FROM rides')).n;
const W200 = { powerW: 200 };

test('an e-bike edit on one device and the first FTP on another merge to a true score', async () => {
  const server = createInProcessStandIn();
  const rider = { weightKg: 75, ftpW: null, maxHr: 190 };
  const [a, b] = [
    await startSyncDevice(server, { rider }),
    await startSyncDevice(server, { rider, kind: 'desktop' }),
  ];
  await linkDevices(a, b);
  const { id } = await a.app.rides.add(
    draftOf('2026-06-09T07:00:00Z', ridden([3600, { powerW: 380, heartRate: 115 }])),
  );
  await syncAll(a, b);
  await a.app.rides.edit(id, { type: 'ebike' });
  await b.clock.advance(60_000);
  await b.app.rider.setFtp(200, 'manual');
  await syncAll(a, b);
  await a.relaunch();
  await a.app.rides.rescoreOutdated();
  expect(await a.app.rides.get(id)).toMatchObject({ isEbike: true, tssSource: 'hr', ftpW: 200, tss: 35 });
});

test('the first FTP arriving by sync rescores a ride that the sender never saw', async () => {
  const server = createInProcessStandIn();
  const rider = { weightKg: 75, ftpW: null, maxHr: 190 };
  const [a, b] = [
    await startSyncDevice(server, { rider }),
    await startSyncDevice(server, { kind: 'desktop' }),
  ];
  const { id } = await a.app.rides.add(draftOf('2026-06-09T07:00:00Z', ridden([3600, W200])));
  await linkDevices(b, a);
  await syncAll(a, b);
  await a.clock.advance(5000);
  await syncAll(a, b);
  expect(await b.app.rides.get(id)).toMatchObject({ ftpW: 250, tss: 64 });
});

test('two devices that each bring back a deleted ride hold one', async () => {
  const {
    devices: [a, b, c],
  } = await startLinkedDevices('phone', 'desktop', 'tablet');
  const { id } = await a.app.rides.add(draftOf('2026-06-09T07:00:00Z', ridden([600, W200])));
  await syncAll(a, b, c);
  await a.app.rides.remove(id);
  await syncAll(a, b, c);
  await b.app.deletedRides.restore([id]);
  await c.app.deletedRides.restore([id]);
  await syncAll(a, b, c);
  expect(await count(a)).toBe(1);
});
