import { sha256 } from '@noble/hashes/sha2.js';
import { createInProcessStandIn } from '../../dev/sync/standIn';
import {
  contentsOf,
  exchangeCodes,
  linkDevices,
  reachStep,
  startSyncDevice,
  syncAll,
} from '../../dev/sync/testGroup';
import { addBike, addRide, bikeNames } from '../../dev/sync/testRecords';
import { startTestDevice } from '../../dev/testing/testDevice';

async function twoDevices(joinerOptions = {}) {
  const server = createInProcessStandIn();
  return {
    server,
    phone: await startSyncDevice(server),
    tv: await startSyncDevice(server, { kind: 'tv', ...joinerOptions }),
  };
}

async function showCode(device) {
  void device.app.linking.showCode();
  return (await reachStep(device, 'showCode')).code;
}

/** Plays a server that stores other bytes in some places of a mailbox. */
function alterMailbox(server, bodies) {
  const { fetch } = server;
  server.fetch = (url, init) => fetch(url, { ...init, body: bodies[url.split('/').at(-1)] ?? init.body });
}

const profileOf = async ({ app }) => {
  const { rider, ftpW } = await app.fitness.ability();
  return { weightKg: rider.weightKg, maxHr: rider.maxHr, ftpW };
};

test('two devices that both have data end with the union', async () => {
  const { phone, tv } = await twoDevices();
  await Promise.all([addRide(phone, 1), addRide(tv, 2), addBike(phone, 'Gravel'), addBike(tv, 'Turbo')]);
  await linkDevices(phone, tv);

  expect(await contentsOf(tv)).toEqual(await contentsOf(phone));
  expect(await bikeNames(tv)).toEqual(['Gravel', 'Turbo']);
  expect((await phone.app.rides.samples('ride-2')).powerW[0]).toBe(152);
  expect(await tv.app.sync.overview()).toMatchObject({
    stage: 'linked',
    pendingCount: 0,
    profileQuestion: null,
    members: [{ kind: 'tv', isThisDevice: true }, { kind: 'phone' }],
  });
  expect(phone.isKeptAwake()).toBe(false);
});

test('nothing is sent before linking, and nothing uploads before both confirmations', async () => {
  const { server, phone, tv } = await twoDevices();
  const requests = jest.spyOn(server, 'fetch');
  await Promise.all([addRide(phone, 1), addRide(tv, 2)]);
  phone.setForeground(true);
  await phone.clock.advance(600_000);
  await syncAll(phone, tv);
  expect(requests).not.toHaveBeenCalled();

  await exchangeCodes(phone, tv);
  await syncAll(phone, tv);
  tv.app.linking.cancel();
  tv.app.linking.confirmLinked();
  await syncAll(phone, tv);
  expect(server.storage.groups.size).toBe(0);
  expect([phone.app.sync.isLinked(), await tv.app.sync.overview()]).toEqual([false, null]);

  await linkDevices(tv, phone);
  expect(await phone.app.rides.get('ride-2')).not.toBeNull();
});

test('a code works once, and a wrong one not at all', async () => {
  const { server, phone, tv } = await twoDevices();
  const code = await showCode(phone);
  expect(code).toMatch(/^\d{6}$/);
  void tv.app.linking.enterCode(String(999_999 - Number(code)).padStart(6, '0'));
  await expect(reachStep(tv, 'showNumber')).rejects.toThrow('unknownCode');

  void tv.app.linking.enterCode(code);
  await reachStep(phone, 'typeNumber');
  const third = await startSyncDevice(server);
  void third.app.linking.enterCode(code);
  await expect(reachStep(third, 'showNumber')).rejects.toThrow('usedCode');
});

test('a code expires after ten minutes, on the device and on the server', async () => {
  const { phone, tv } = await twoDevices();
  const code = await showCode(phone);
  await phone.clock.advance(595_000);
  expect(phone.app.linkingState.getState().step).toBe('showCode');
  await expect(reachStep(phone, 'typeNumber')).rejects.toThrow('expired');

  const serverTime = jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime() + 600_000);
  await tv.app.linking.enterCode(code);
  serverTime.mockRestore();
  await expect(reachStep(tv, 'showNumber')).rejects.toThrow('unknownCode');
});

test('a wrong confirmation number ends the attempt on both devices, with no second try', async () => {
  const { phone, tv } = await twoDevices();
  void tv.app.linking.enterCode(await showCode(phone));
  await reachStep(phone, 'typeNumber');
  const { number } = await reachStep(tv, 'showNumber');
  phone.app.linking.typeNumber(String(99_999 - Number(number)).padStart(5, '0'));
  phone.app.linking.typeNumber(number);

  await expect(reachStep(phone, 'linked')).rejects.toThrow('wrongNumber');
  await expect(reachStep(tv, 'confirmLinked')).rejects.toThrow('wrongNumber');
  expect(await phone.app.sync.overview()).toBeNull();
});

const ZEROS = new Uint8Array(32);
const OTHER_KEY = ZEROS.with(0, 9);

test.each([
  ['a key that is not the one committed to', { 3: OTHER_KEY }, 'tampered'],
  ['an all-zero joiner key', { 2: ZEROS }, 'tampered'],
  ['an all-zero holder key', { 1: Uint8Array.of(1, ...sha256(ZEROS)), 3: ZEROS }, 'tampered'],
  ['its own key in place of the joiner’s', { 2: OTHER_KEY }, /wrongNumber|tampered/],
  ['another group key', { 4: new Uint8Array(76) }, 'tampered'],
])('linking stops when the server passes on %s', async (_, bodies, problem) => {
  const { server, phone, tv } = await twoDevices();
  alterMailbox(server, bodies);
  await expect(exchangeCodes(phone, tv)).rejects.toThrow(problem);
  await syncAll(phone, tv);
  expect(server.storage.groups.size).toBe(0);
});

test('linking outlasts lost answers', async () => {
  const { server, phone, tv } = await twoDevices();
  void tv.app.linking.enterCode(await showCode(phone));
  await tv.clock.advance(1000);
  const { fetch } = server;
  let count = 0;
  server.fetch = (url, init) =>
    fetch(url, init).then((answer) => (count++ % 2 ? answer : Promise.reject(new TypeError())));
  await reachStep(phone, 'typeNumber');
  phone.app.linking.typeNumber((await reachStep(tv, 'showNumber')).number);
  await reachStep(phone, 'linked');
  expect(await reachStep(tv, 'confirmLinked')).toEqual({ step: 'confirmLinked' });
});

test.each(['own', 'other'])(
  'differing profiles are asked about, and both devices take the %s one',
  async (side) => {
    const own = { weightKg: 60, maxHr: 170, ftpW: 180 };
    const other = { weightKg: 74, maxHr: 190, ftpW: 250 };
    const { phone, tv } = await twoDevices({ rider: own, now: '2026-06-10T09:00:00Z' });
    await phone.app.rider.edit({ weightKg: 74, focus: 'vo2' });
    await linkDevices(phone, tv);
    await tv.relaunch();
    const { profileQuestion } = await tv.app.sync.overview();
    expect(profileQuestion).toEqual({ own, other });
    expect(await profileOf(phone)).toEqual(other);

    await tv.app.sync.keepProfile(profileQuestion[side]);
    await syncAll(tv, phone);
    expect([await profileOf(phone), await profileOf(tv)]).toEqual([
      profileQuestion[side],
      profileQuestion[side],
    ]);
    expect((await tv.app.rider.find()).focus).toBe('vo2');
    expect(await tv.app.sync.overview()).toMatchObject({ profileQuestion: null, pendingCount: 0 });
  },
);

test('a device that links before onboarding takes the group’s rider', async () => {
  const { phone, tv } = await twoDevices({ rider: null });
  await linkDevices(phone, tv);
  expect(await profileOf(tv)).toEqual(await profileOf(phone));
});

test('a first sync shows progress, resumes after a kill, and counts as unfinished until all has arrived', async () => {
  const { server, phone, tv } = await twoDevices();
  for (let nth = 0; nth < 30; nth++) await addRide(phone, nth);
  await exchangeCodes(phone, tv);
  tv.app.linking.confirmLinked();
  await reachStep(tv, 'joined');
  await tv.app.sync.now();

  const { fetch } = server;
  const uploads = [];
  server.fetch = async (url, init) =>
    init.method === 'PUT' && uploads.push(url) === 31 ? Promise.reject(new TypeError()) : fetch(url, init);
  await phone.app.sync.now();
  await tv.app.sync.now();
  await Promise.all([phone.relaunch(), tv.relaunch()]);
  const { progress } = await tv.app.sync.overview();
  expect(progress.done / progress.total).toBeCloseTo(0.5, 0);
  expect(tv.app.sync.isCatchingUp()).toBe(true);

  await syncAll(phone, tv);
  expect(tv.app.sync.isCatchingUp()).toBe(false);
  expect(await contentsOf(tv)).toEqual(await contentsOf(phone));
  expect(uploads.length - new Set(uploads).size).toBeLessThanOrEqual(2);
});

test('a joiner leaves its earlier group and brings its data along', async () => {
  const { server, phone, tv } = await twoDevices();
  await addBike(phone, 'Shared before');
  await linkDevices(phone, tv);
  const tablet = await startSyncDevice(server, { kind: 'tablet' });
  await linkDevices(tablet, tv);
  await addBike(phone, 'Added after');
  await syncAll(phone, tv, tablet);

  expect(await bikeNames(tablet)).toEqual(['Shared before']);
  expect((await phone.app.sync.overview()).members).toMatchObject([{ kind: 'phone' }]);
  expect((await tablet.app.sync.overview()).members).toMatchObject([{ kind: 'tablet' }, { kind: 'tv' }]);
});

test.each([
  [undefined, 'sync.server.missing'],
  ['http://sync.invalid', 'sync.server.needsTls'],
])('a build whose server is %s sends nothing and says why', async (sync, problem) => {
  const device = await startTestDevice({ addresses: { sync } });
  const requests = jest.spyOn(device.corePorts.network, 'fetch').mockRejectedValue(new TypeError());
  await expect(showCode(device)).rejects.toThrow(problem);
  expect(requests).not.toHaveBeenCalled();
});
