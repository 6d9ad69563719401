import { gpxFileOf, road } from '../../dev/routes/roads';
import { contentsOf, linkDevices, startLinkedDevices, syncAll } from '../../dev/sync/testGroup';
import { addBike, addRide, bikeNames } from '../../dev/sync/testRecords';
import { draftOf, ridden } from '../../dev/testing/ridden';
import { deliveryRepository } from '../../src/db/repositories/deliveryRepository';
import { blockRepository, eventRepository } from '../../src/db/repositories/seasonRepository';
import { workoutLibraryRepository } from '../../src/db/repositories/workoutLibraryRepository';

const DAY_MS = 24 * 3_600_000;
const blobsOn = (server) => [...server.storage.groups.values()].flatMap(({ blobs }) => [...blobs.values()]);

test('every kind of record arrives, and a deleted route leaves its ride without a link', async () => {
  const {
    devices: [phone, tv],
  } = await startLinkedDevices('phone', 'tv');
  const route = await phone.app.routes.importFile(gpxFileOf('Hill', road([{ lengthM: 900, gradePct: 4 }])));
  await phone.app.rides.add(
    draftOf('2024-06-01T08:00:00Z', ridden([60, { powerW: 200 }]), { id: 'ride', routeId: route.id }),
  );
  await phone.app.rider.setFtp(260, 'ramp_test');
  await addBike(phone, 'Gravel 🚲');
  await phone.app.db.write(async (tx) => {
    const dates = { startDate: '2026-07-01', endDate: '2026-07-01' };
    await eventRepository.insert(tx, {
      id: 'race',
      name: 'Race',
      kind: 'race',
      ...dates,
      priority: 'A',
      goal: '',
      registered: true,
      gpxRouteId: route.id,
    });
    await blockRepository.insert(tx, {
      id: 'block',
      weakness: 'vo2',
      startDate: '2024-01-01',
      weeks: 3,
      ordinal: 0,
      endDate: '2024-01-21',
      pickedByRider: true,
      beforeW: 300,
      status: 'done',
    });
    await workoutLibraryRepository.insert(tx, {
      id: 'workout',
      name: 'Free',
      purpose: 'custom',
      guidance: 'power',
      ftpW: 250,
      steps: [],
      createdAt: 1,
    });
  });
  await syncAll(phone, tv);
  expect(await contentsOf(tv)).toEqual(await contentsOf(phone));
  expect((await tv.app.routes.course(route.id)).segments).toEqual(
    (await phone.app.routes.course(route.id)).segments,
  );

  await tv.app.routes.remove(route.id);
  await phone.app.routes.rename(route.id, 'Renamed meanwhile');
  await syncAll(phone, tv);
  expect(await phone.app.routes.list()).toEqual([]);
  expect(await phone.app.rides.get('ride')).toMatchObject({ routeId: null });
});

test('a long ride travels in chunks once: an edit sends its header alone, and a delete frees them all', async () => {
  const {
    server,
    devices: [phone, tv],
  } = await startLinkedDevices('phone', 'tv');
  const before = blobsOn(server).length;
  await addRide(phone, 1, 5 * 3600);
  await syncAll(phone, tv);
  expect(await contentsOf(tv)).toEqual(await contentsOf(phone));
  expect(blobsOn(server).length - before).toBe(4);

  const requests = jest.spyOn(server, 'fetch');
  const takeUploads = () => requests.mock.calls.splice(0).flatMap(([, { body }]) => body?.length ?? []);
  await tv.app.rides.edit('ride-1', { name: 'Renamed' });
  await syncAll(tv, phone);
  expect(takeUploads()).toHaveLength(1);
  await tv.app.rides.remove('ride-1');
  await syncAll(tv, phone);
  expect(takeUploads()).toEqual([281, 281, 281, 281]);
});

test('a ride deleted elsewhere can be brought back to every device for 30 days', async () => {
  const {
    devices: [phone, tv, tablet],
  } = await startLinkedDevices('phone', 'tv', 'tablet');
  for (const nth of [1, 2]) await addRide(phone, nth);
  await syncAll(phone, tv, tablet);
  for (const nth of [1, 2]) await tv.app.rides.remove(`ride-${nth}`);
  await syncAll(tv, phone, tablet);
  phone.clock.shiftWallTime(29.5 * DAY_MS);
  expect(await phone.app.deletedRides.list()).toMatchObject([
    { ride: { name: 'Ride 2' }, daysLeft: 1 },
    { ride: { name: 'Ride 1' } },
  ]);

  await phone.app.deletedRides.restore(['ride-1']);
  await syncAll(phone, tv, tablet);
  const [restored] = Object.values(await contentsOf(tv)).filter(({ fields }) => fields?.name === 'Ride 1');
  expect((await tv.app.rides.samples(restored.id)).powerW[39]).toBe(151);
  expect(await tablet.app.deletedRides.list()).toMatchObject([{ ride: { name: 'Ride 2' } }]);

  await phone.relaunch(DAY_MS);
  expect(await phone.app.db.all('SELECT id FROM deleted_rides')).toEqual([]);
});

test('a removed device reads nothing new, and its last ride is kept', async () => {
  const {
    server,
    devices: [tablet, lost, tv],
  } = await startLinkedDevices('tablet', 'phone', 'tv');
  await addRide(lost, 1);
  await lost.app.sync.now();
  await addBike(tv, 'Not sent yet');
  server.switches.fault = 'offline';
  await expect(tablet.app.sync.replaceKey()).rejects.toThrow('unreachable');
  server.switches.fault = 'none';

  await tablet.app.sync.replaceKey();
  await addBike(tablet, 'Secret');
  await tablet.relaunch();
  await syncAll(tablet, lost, tv);
  expect(
    [...server.storage.groups.values()].map(({ isClosed, blobs }) => [isClosed, blobs.size > 0]),
  ).toEqual([
    [true, false],
    [false, true],
  ]);
  expect((await tv.app.sync.overview()).stage).toBe('closed');

  await linkDevices(tablet, tv);
  await syncAll(lost);
  expect(await bikeNames(tablet)).toEqual(['Not sent yet', 'Secret']);
  expect(await tv.app.rides.get('ride-1')).not.toBeNull();
  expect(await tablet.app.sync.overview()).toMatchObject({
    isReplacingKey: false,
    members: [{ kind: 'tablet' }, { kind: 'tv' }],
  });
  expect([await bikeNames(lost), (await lost.app.rides.get('ride-1')).name]).toEqual([[], 'Ride 1']);
});

test.each(['none', 'offline'])(
  'erasing a device drops its key and deletes nothing elsewhere (server fault: %s)',
  async (fault) => {
    const {
      server,
      devices: [phone, tv],
    } = await startLinkedDevices('phone', 'tv');
    await addRide(tv, 1);
    await syncAll(tv, phone);
    const before = await contentsOf(phone);
    server.switches.fault = fault;
    await tv.app.prepareErase();
    server.switches.fault = 'none';
    await tv.app.rides.remove('ride-1');
    await syncAll(tv, phone);

    expect(await contentsOf(phone)).toEqual(before);
    expect(await tv.corePorts.secrets.get('sync.groupKeys')).toBeNull();
    expect((await phone.app.sync.overview()).members).toHaveLength(fault === 'none' ? 1 : 2);
  },
);

test('a key that outlives a reinstall is dropped, and a database without its key asks to link again', async () => {
  const {
    devices: [phone, reinstalled, restored],
  } = await startLinkedDevices('phone', 'phone', 'phone');
  await reinstalled.disk.remove('cobblewatt.db');
  await restored.corePorts.secrets.remove('sync.groupKeys');
  await Promise.all([reinstalled.relaunch(), restored.relaunch()]);
  await addBike(restored, 'Kept');
  await syncAll(reinstalled, restored);
  expect([
    await reinstalled.app.sync.overview(),
    await reinstalled.corePorts.secrets.get('sync.groupKeys'),
  ]).toEqual([null, null]);
  expect((await restored.app.sync.overview()).stage).toBe('closed');

  await linkDevices(phone, restored);
  expect(await bikeNames(phone)).toEqual(['Kept']);
});

describe('claiming a delivery', () => {
  async function groupWithOpenDelivery() {
    const { server, devices } = await startLinkedDevices('tv', 'phone', 'phone', 'tablet');
    const delivery = {
      id: 'job',
      rideId: 'ride',
      destination: 'activity_a',
      status: 'pending',
      ownerDeviceId: null,
      remoteId: null,
    };
    await devices[0].app.db.write((tx) => deliveryRepository.insert(tx, delivery));
    await syncAll(...devices);
    return { server, tv: devices[0], rivals: devices.slice(1) };
  }
  const ownerOn = async ({ app }) => (await deliveryRepository.get(app.db, 'job')).ownerDeviceId;

  test('of devices that ask at once, exactly one wins, and all agree who', async () => {
    const { tv, rivals } = await groupWithOpenDelivery();
    const outcomes = await Promise.all(rivals.map(({ app }) => app.sync.claim('job')));
    expect([...outcomes].sort()).toEqual(['lost', 'lost', 'won']);
    await syncAll(...rivals, tv);
    for (const device of [tv, ...rivals])
      expect(await ownerOn(device)).toBe(rivals[outcomes.indexOf('won')].app.deviceId);
  });

  test('an unanswered claim decides nothing until the feed shows it, and the rider can take over', async () => {
    const {
      server,
      rivals: [one, other],
    } = await groupWithOpenDelivery();
    const { fetch } = server;
    server.fetch = (url, init) =>
      fetch(url, init).then((answer) => (init.body ? Promise.reject(new TypeError()) : answer));
    expect([await one.app.sync.claim('job'), await ownerOn(one)]).toEqual(['later', null]);
    server.fetch = fetch;
    expect([await other.app.sync.claim('job'), await one.app.sync.claim('job')]).toEqual(['lost', 'won']);
    expect([await other.app.sync.claim('job', { takeOver: true }), await one.app.sync.claim('job')]).toEqual([
      'won',
      'lost',
    ]);
  });

  test('a device in no group needs no server', async () => {
    const {
      server,
      rivals: [phone],
    } = await groupWithOpenDelivery();
    server.switches.fault = 'offline';
    await phone.app.sync.leave();
    expect([await phone.app.sync.claim('job'), await ownerOn(phone)]).toEqual(['won', phone.app.deviceId]);
  });
});
