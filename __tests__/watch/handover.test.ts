import { gzipSync } from 'node:zlib';
import { packSamples } from '../../src/domain/samples';
import { account, addresses, serveStandIns, statuses, workoutsOn } from '../deliveries/support';
import { noticeOn, recordRide, ridePaths, ridesOn, startPair } from './support';

describe('with a service connected', () => {
  serveStandIns();

  test('a ride waits on the watch, and on contact the phone scores, uploads and writes it', async () => {
    const { phone, watch, link, settle, setContact } = await startPair({ isInContact: false, addresses });
    await phone.app.healthAccess.request();
    await phone.app.connections.connect('activity_a');
    const { id, distanceM } = await recordRide(watch, 120, { type: 'gravel' });
    const samples = await watch.app.rides.samples(id);
    await settle();
    expect([await ridesOn(watch), await ridesOn(phone)]).toEqual([[id], []]);

    await setContact(true);
    expect(await phone.app.rides.get(id)).toMatchObject({
      ...{ name: 'Morning ride', device: 'watch', type: 'gravel', durationS: 120, distanceM },
      ...{ ftpW: 250, tssSource: 'hr', gainApproximate: false },
    });
    expect(packSamples(await phone.app.rides.samples(id))).toEqual(packSamples(samples));
    expect([await ridesOn(watch), await ridePaths(link.watch)]).toEqual([[], []]);

    expect(watch.isKeptAwake()).toBe(false);

    await phone.app.deliveries.flush();
    expect(await statuses(phone, id)).toMatchObject({ health: 'done', activity_a: expect.any(String) });
    expect(workoutsOn(phone)).toMatchObject([{ rideId: id }]);
    expect(JSON.stringify(await account(phone, 'activity_a'))).toContain(id);
  });
});

test('after a lost acknowledgement the watch keeps the ride, and a deleted one does not come back', async () => {
  const { phone, watch, link, settle, setContact } = await startPair();
  const losing = jest.spyOn(link.phone, 'put').mockResolvedValue();
  const { id } = await recordRide(watch);
  await settle();
  expect([await ridesOn(watch), await ridesOn(phone)]).toEqual([[id], [id]]);

  await phone.app.rides.remove(id);
  losing.mockRestore();
  await setContact(false);
  await setContact(true);
  expect([await ridesOn(watch), await ridesOn(phone)]).toEqual([[], []]);
});

test.each(['phone', 'watch'])(
  'a ride arrives once wherever the %s is killed in the handover',
  async (side) => {
    for (let nth = 1, wasKilled = true; wasKilled; nth++) {
      const pair = await startPair({ isInContact: false });
      const { phone, watch, [side]: victim } = pair;
      const { id } = await recordRide(watch, 3);
      let statements = 0;
      victim.disk.beforeStatement = () => ++statements === nth && victim.kill();
      await pair.settle();
      await pair.setContact(true);
      wasKilled = statements >= nth;
      victim.disk.beforeStatement = undefined;
      await victim.relaunch();
      await pair.settle();
      expect([await ridesOn(phone), await ridesOn(watch)]).toEqual([[id], []]);
      expect(await phone.app.deliveries.ofRide(id)).toHaveLength(1);
      expect(await ridePaths(pair.link.phone)).toEqual([]);
    }
  },
);

test('a phone that cannot store a ride does not acknowledge it, and tries again', async () => {
  const { phone, watch, settle } = await startPair();
  phone.disk.beforeStatement = (statement) => {
    if (statement.startsWith('INSERT')) throw new Error('database or disk is full');
  };
  const { id } = await recordRide(watch);
  await settle();
  expect(noticeOn(phone)).toMatch('Free some storage');
  expect(await ridesOn(watch)).toEqual([id]);

  phone.disk.beforeStatement = undefined;
  await phone.clock.advance(60_000);
  await settle();
  expect([await ridesOn(phone), await ridesOn(watch)]).toEqual([[id], []]);
});

test.each([
  ['newer', gzipSync('{"version":2}'), 'Update Cobblewatt on this phone'],
  ['damaged', Uint8Array.of(1, 2, 3), 'could not be read'],
])('a %s journal is never acknowledged, and holds up no other ride', async (_, bytes, message) => {
  const { phone, watch, link, settle } = await startPair();
  const { put } = link.watch;
  let spoiltPath;
  link.watch.put = (path, written) => put(path, path === (spoiltPath ??= path) ? bytes : written);
  const spoilt = await recordRide(watch);
  await settle();
  expect(noticeOn(phone)).toMatch(message);
  const sound = await recordRide(watch);
  await settle();
  expect([await ridesOn(phone), await ridesOn(watch)]).toEqual([[sound.id], [spoilt.id]]);
  expect(await ridePaths(link.watch)).toEqual([`/rides/${spoilt.id}`]);
});

test('a journal damaged on its way is sent afresh', async () => {
  const { phone, watch, link, settle, setContact } = await startPair({ isInContact: false });
  const { id } = await recordRide(watch);
  await settle();
  await link.watch.put(`/rides/${id}`, (await link.watch.read(`/rides/${id}`)).subarray(0, 100));
  await setContact(true);
  expect([await ridesOn(phone), await ridesOn(watch)]).toEqual([[id], []]);
});

test('a ride waits until the phone has a rider to score it against', async () => {
  const { phone, watch, settle } = await startPair({ rider: null });
  const { id } = await recordRide(watch);
  await settle();
  expect([await ridesOn(phone), noticeOn(phone)]).toEqual([[], undefined]);
  await phone.app.rider.enrol({ weightKg: 58, maxHr: 200, ftpW: 180 });
  await settle();
  expect(await phone.app.rides.get(id)).toMatchObject({ weightKg: 58, riderMaxHr: 200, ftpW: 180 });
});

test('a ride gets the phone’s last bike only if it is of the same type', async () => {
  const { phone, watch, settle } = await startPair();
  const bike = await phone.app.bikes.add({ name: 'Commuter', isEbike: true, archived: false });
  phone.app.recordingPreferences.setState({ outdoor: { type: 'ebike', bikeId: bike.id } });
  const rides = [await recordRide(watch, 5, { type: 'ebike' }), await recordRide(watch, 5, { type: 'road' })];
  await settle();
  expect(await Promise.all(rides.map(({ id }) => phone.app.rides.get(id)))).toMatchObject([
    { bikeId: bike.id },
    { bikeId: null, isEbike: false },
  ]);
});

test('a road ride is never put on an e-bike by a guess', async () => {
  const { phone, watch, settle } = await startPair();
  const bike = await phone.app.bikes.add({ name: 'Commuter', isEbike: true, archived: false });
  phone.app.recordingPreferences.setState({ outdoor: { type: 'road', bikeId: bike.id } });
  const { id } = await recordRide(watch, 5, { type: 'road' });
  await settle();
  expect(await phone.app.rides.get(id)).toMatchObject({ bikeId: null, isEbike: false });
});

test('units, auto-pause and zones follow the phone, and stay when it is away', async () => {
  const { phone, watch, link, settle, setContact } = await startPair({ isInContact: false });
  expect(await link.phone.list()).toEqual([]);
  expect(watch.app.zoneBasis.getState()).toEqual({ ftpW: null, maxHr: null });
  await setContact(true);
  phone.app.preferences.setState({ units: 'imperial' });
  phone.app.recordingPreferences.setState({ autoPause: false });
  await phone.app.rider.setFtp(280, 'manual');
  await settle();
  await setContact(false);
  await watch.relaunch();
  expect(watch.app.zoneBasis.getState()).toEqual({ ftpW: 280, maxHr: 190 });
  expect(watch.app.preferences.getState()).toEqual({ units: 'imperial', theme: 'black' });
  expect(watch.app.recordingPreferences.getState().autoPause).toBe(false);
});
