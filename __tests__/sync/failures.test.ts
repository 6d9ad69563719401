import { createInProcessStandIn } from '../../dev/sync/standIn';
import {
  contentsOf,
  linkDevices,
  startLinkedDevices,
  startSyncDevice,
  syncAll,
} from '../../dev/sync/testGroup';
import { addBike, addRide, bikeNames } from '../../dev/sync/testRecords';

const pendingOn = async ({ app }) => (await app.sync.overview()).pendingCount;
const problemOn = ({ app }) => app.syncStatus.getState().error?.problem;

/** Passes time, and lets the sync that a timer began run to its end. */
async function wait(device, ms) {
  await device.clock.advance(ms);
  for (let turn = 0; turn < 20; turn++) await device.clock.breathe();
}

function timesOfRequests(server, { clock }) {
  const { fetch } = server;
  const times = [];
  server.fetch = (url, init) => (times.push(clock.monotonic()), fetch(url, init));
  return times;
}

test('sync runs by itself after a change, on launch, on foregrounding and on reconnect', async () => {
  const {
    devices: [phone, tv],
  } = await startLinkedDevices('phone', 'tv');
  const triggers = [
    () => tv.relaunch(),
    () => tv.setForeground(true),
    () => [true, false].forEach((isOn) => tv.controls.airplaneMode.setState({ isOn })),
  ];
  for (const [index, trigger] of triggers.entries()) {
    await addBike(phone, `Bike ${index}`);
    await wait(phone, 1000);
    await wait(tv, 1000);
    expect(await bikeNames(tv)).toHaveLength(index);
    await trigger();
    await wait(tv, 1000);
    expect(await bikeNames(tv)).toHaveLength(index + 1);
  }
});

test.each([
  ['offline', 'unreachable'],
  ['unauthorized', 'unauthorized'],
  ['rate_limited', 'rateLimited'],
  ['unavailable', 'unavailable'],
])('with the server %s, a change stays pending and goes once it is back', async (fault, problem) => {
  const {
    server,
    devices: [phone, tv],
  } = await startLinkedDevices('phone', 'tv');
  server.switches.fault = fault;
  await addBike(phone, 'Gravel');
  await wait(phone, 1000);
  expect([await pendingOn(phone), problemOn(phone), phone.app.sync.isLinked()]).toEqual([1, problem, true]);

  server.switches.fault = 'none';
  await wait(phone, 30_000);
  await tv.app.sync.now();
  expect([await pendingOn(phone), problemOn(phone), await bikeNames(tv)]).toEqual([0, undefined, ['Gravel']]);
});

test('retries slow from a second to five minutes', async () => {
  const {
    server,
    devices: [phone],
  } = await startLinkedDevices('phone', 'tv');
  const times = timesOfRequests(server, phone);
  server.switches.fault = 'offline';
  await phone.app.sync.now();
  await wait(phone, 30 * 60_000);
  const gaps = times.slice(1).map((time, index) => time - times[index]);
  expect(gaps[0]).toBeLessThanOrEqual(2000);
  expect(gaps.at(-1)).toBeGreaterThan(149_000);
  expect(gaps.filter((gap) => gap < 999 || gap > 300_001)).toEqual([]);
});

test('neither a change nor foregrounding cuts Retry-After short', async () => {
  const {
    server,
    devices: [phone],
  } = await startLinkedDevices('phone', 'tv');
  const times = timesOfRequests(server, phone);
  server.switches.fault = 'rate_limited';
  await phone.app.sync.now();
  await addBike(phone, 'Gravel');
  phone.setForeground(true);
  await wait(phone, 31_000);
  expect(times).toEqual([times[0], times[0] + 30_000]);
});

test('a long upload that meets the rate limit waits and goes on, with no problem shown', async () => {
  const {
    server,
    devices: [phone],
  } = await startLinkedDevices('phone', 'tv');
  for (let nth = 0; nth < 9; nth++) await addBike(phone, `Bike ${nth}`);
  const { fetch } = server;
  let count = 0;
  server.fetch = async (url, init) =>
    ++count === 5 ? new Response('', { status: 429, headers: { 'retry-after': '7' } }) : fetch(url, init);
  await phone.app.sync.now();
  expect([await pendingOn(phone), problemOn(phone)]).toEqual([9, undefined]);
  await wait(phone, 7000);
  expect(await pendingOn(phone)).toBe(0);
});

test('a server that never answers blocks no save, and is given up on', async () => {
  const {
    server,
    devices: [phone],
  } = await startLinkedDevices('phone', 'tv');
  server.fetch = () => new Promise(() => undefined);
  void phone.app.sync.now();
  await addRide(phone, 1);
  await wait(phone, 90_000);
  expect([await pendingOn(phone), problemOn(phone)]).toEqual([1, 'unreachable']);
});

test('a change stays pending after a 200 until the feed shows it, and behind a Wi-Fi sign-in page', async () => {
  const {
    server,
    devices: [phone],
  } = await startLinkedDevices('phone', 'tv');
  const { fetch } = server;
  await addBike(phone, 'Gravel');
  server.fetch = async () => new Response('<html>Welcome</html>');
  await phone.app.sync.now();
  expect([await pendingOn(phone), problemOn(phone)]).toEqual([1, 'notASyncServer']);

  server.fetch = async (url, init) =>
    init.body ? Response.json({ seq: 99, tag: 'f'.repeat(16) }) : fetch(url, init);
  await phone.app.sync.now();
  expect([await pendingOn(phone), problemOn(phone)]).toEqual([1, 'unavailable']);
  server.fetch = fetch;
  await phone.app.sync.now();
  expect(await pendingOn(phone)).toBe(0);
});

test('a hold stops sync in mid-flight, and its release sends the rest', async () => {
  const {
    server,
    devices: [phone],
  } = await startLinkedDevices('phone', 'tv');
  for (const nth of [1, 2, 3]) await addRide(phone, nth);
  const { fetch } = server;
  let count = 0;
  let release;
  server.fetch = (url, init) => {
    if (++count === 3) release = phone.app.sync.hold();
    return fetch(url, init);
  };
  await wait(phone, 600_000);
  expect(count).toBe(3);
  release();
  await wait(phone, 0);
  expect(await pendingOn(phone)).toBe(0);
});

test('an idle sync is one request, and an upload is not downloaded again', async () => {
  const {
    server,
    devices: [phone],
  } = await startLinkedDevices('phone', 'tv');
  const pages = jest.spyOn(server.storage, 'readPage');
  await phone.app.sync.now();
  expect(pages).toHaveBeenCalledTimes(1);
  await addRide(phone, 1);
  await phone.app.sync.now();
  expect(
    (await Promise.all(pages.mock.results.map(({ value }) => value))).flatMap(({ blobs }) => blobs),
  ).toEqual([]);
});

test('a server restored from a backup is mended, even once its counter has passed the old cursor', async () => {
  const {
    server,
    devices: [phone, tv],
  } = await startLinkedDevices('phone', 'tv');
  const doomed = await addBike(phone, 'Deleted since');
  await syncAll(phone, tv);
  const restore = server.storage.backUp();
  await addRide(phone, 1);
  await phone.app.bikes.remove(doomed.id);
  await phone.app.sync.now();
  restore();
  for (const nth of [2, 3, 4]) await addRide(tv, nth);

  await syncAll(tv, phone);
  expect(await contentsOf(tv)).toEqual(await contentsOf(phone));
  expect([await bikeNames(tv), (await tv.app.rides.get('ride-1')).name]).toEqual([[], 'Ride 1']);
});

test('a full group says so, and deleting makes room', async () => {
  const group = { blobs: 1000, bytes: 1_000_000 };
  const server = createInProcessStandIn({ group });
  const [phone, tv] = [await startSyncDevice(server), await startSyncDevice(server)];
  for (const nth of [1, 2]) await addRide(phone, nth);
  await linkDevices(phone, tv);
  group.bytes = [...server.storage.groups.values()][0].bytes;
  await addBike(phone, 'Gravel');
  await phone.app.sync.now();
  expect([await pendingOn(phone), problemOn(phone)]).toEqual([1, 'quota']);

  await phone.app.rides.remove('ride-1');
  await syncAll(phone, tv);
  expect(await bikeNames(tv)).toEqual(['Gravel']);
});
