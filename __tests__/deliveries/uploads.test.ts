import { ridden } from '../../dev/testing/ridden';
import {
  account,
  connectedPhone,
  intercept,
  requestLog,
  saveRide,
  serveStandIns,
  statuses,
  until,
  workoutsOn,
} from './support';

serveStandIns();

const ON_A_ROUTE = ridden([60, { powerW: 200, lat: 50.79, lon: 3.58 }]);
const isDone = (device, id, destination) => async () => (await statuses(device, id))[destination] === 'done';
const reply = (status, body, headers = {}) => new Response(JSON.stringify(body), { status, headers });

test('a saved ride goes by itself to both activity services and the health store, with its bike and type', async () => {
  const device = await connectedPhone('activity_a', 'activity_b', 'route_service');
  const bike = await device.app.bikes.add({ name: 'Grävel & Co', isEbike: false, archived: false });
  const id = await saveRide(device, { name: '50% + “fun”?\n#1', type: 'gravel', bikeId: bike.id });
  await until(device, isDone(device, id, 'activity_b'));
  await until(device, async () => {
    await device.clock.advance(100);
    return isDone(device, id, 'activity_a')();
  });

  expect(await statuses(device, id)).toEqual({ activity_a: 'done', activity_b: 'done', health: 'done' });
  for (const service of ['activity_a', 'activity_b']) {
    expect((await account(device, service)).activities).toMatchObject([
      {
        external_id: id,
        name: '50% + “fun”?\n#1',
        sport_type: 'GravelRide',
        bike_name: 'Grävel & Co',
        trainer: 'false',
      },
    ]);
  }
  expect(workoutsOn(device)).toMatchObject([{ rideId: id, distanceM: 500, energyKcal: 12 }]);
});

test.each([
  ['an e-bike ride', { type: 'ebike' }, 'EBikeRide', /^e_biking e_bike_fitness/],
  [
    'a mountain ride on an e-bike',
    { type: 'mtb', onEbike: true },
    'EMountainBikeRide',
    /^e_biking e_bike_mountain/,
  ],
  ['an enduro', { type: 'enduro' }, 'MountainBikeRide', /^cycling mountain/],
  [
    'a gravel route on the trainer',
    { kind: 'indoor', type: 'gravel', samples: ON_A_ROUTE },
    'VirtualRide',
    /virtual/,
  ],
  ['a trainer workout', { kind: 'indoor' }, 'Ride', /indoor/],
])(
  '%s is marked as such in the upload, the file and the health store',
  async (_, { onEbike, ...facts }, sport, inFile) => {
    const device = await connectedPhone('activity_b');
    const bike = await device.app.bikes.add({ name: 'Bike', isEbike: Boolean(onEbike), archived: false });
    await saveRide(device, { ...facts, bikeId: bike.id });
    await device.app.deliveries.flush();
    const isIndoor = facts.kind === 'indoor';
    expect((await account(device, 'activity_b')).activities).toMatchObject([
      { sport_type: sport, trainer: String(isIndoor), file: { sport: expect.stringMatching(inFile) } },
    ]);
    expect(workoutsOn(device)).toMatchObject([{ isIndoor, counts: { route: 0 } }]);
  },
);

test('the rider’s choices for a ride outrank the automatic settings', async () => {
  const device = await connectedPhone('activity_a', 'activity_b', 'route_service');
  await device.app.connections.setAutoUpload('activity_b', false);
  const id = await saveRide(device, { choices: { activity_a: false, route_service: true, health: false } });
  await device.app.deliveries.flush();
  expect(await statuses(device, id)).toEqual({ route_service: 'done' });
  expect((await account(device, 'route_service')).activities).toHaveLength(1);
});

test('an imported ride goes nowhere until the rider turns a destination on', async () => {
  const device = await connectedPhone('activity_b');
  const id = await saveRide(device, { origin: 'imported' });
  expect(await statuses(device, id)).toEqual({});
  await device.app.deliveries.send(id, 'activity_b');
  expect(await statuses(device, id)).toEqual({ activity_b: 'done' });
});

test('a ride and its jobs are stored together or not at all', async () => {
  const device = await connectedPhone('activity_b');
  device.disk.beforeStatement = (statement) => {
    if (statement.startsWith('INSERT INTO deliveries')) throw new Error('disk full');
  };
  await expect(saveRide(device, { id: 'ride' })).rejects.toThrow('errors.writeFailed');
  expect(await device.app.rides.get('ride')).toBeNull();
});

test('offline, uploads wait across a restart and go on reconnecting, while the health store is written at once', async () => {
  const device = await connectedPhone('activity_b');
  device.controls.airplaneMode.setState({ isOn: true });
  const id = await saveRide(device);
  await device.relaunch();
  await device.app.deliveries.flush();
  expect(await statuses(device, id)).toEqual({ activity_b: 'pending', health: 'done' });
  expect(device.app.deliveryProgress.getState().activity_b.setback).toBe('offline');
  expect(await device.app.deliveries.unsentRides()).toEqual({ [id]: 'pending' });

  device.controls.airplaneMode.setState({ isOn: false });
  await until(device, isDone(device, id, 'activity_b'));
  expect(await device.app.deliveries.unsentRides()).toEqual({});
});

test('a failing service is asked ever less often, and at once when the app returns to the foreground', async () => {
  const device = await connectedPhone('activity_b');
  const askedAt = [];
  const mend = intercept(device, async () => {
    askedAt.push(device.clock.monotonic());
    return reply(503, {});
  });
  const id = await saveRide(device);
  while (askedAt.length < 7) await device.clock.advance(1000);
  expect(askedAt[6] - askedAt[5]).toBeGreaterThanOrEqual(32_000);
  await device.app.deliveries.flush();
  expect((await statuses(device, id)).activity_b).toBe('pending');

  mend();
  device.setForeground(true);
  await until(device, isDone(device, id, 'activity_b'));
});

test('nothing is sent before a Retry-After has passed, even if the rider asks', async () => {
  const device = await connectedPhone('activity_b');
  await account(device, 'activity_b', { fault: 'rate_limited' });
  const id = await saveRide(device);
  await device.app.deliveries.flush();
  await account(device, 'activity_b', { fault: 'none' });
  const requests = requestLog(device);
  await device.clock.advance(28_000);
  device.setForeground(true);
  await device.app.deliveries.send(id, 'activity_b');
  expect(requests).toEqual([]);
  await device.clock.advance(2000);
  await until(device, isDone(device, id, 'activity_b'));
});

test('a service that never answers times out, and holds up no other', async () => {
  const device = await connectedPhone('activity_a', 'activity_b');
  await account(device, 'activity_a', { delayMs: 60_000 });
  const id = await saveRide(device);
  await until(device, isDone(device, id, 'activity_b'));
  await device.clock.advance(30_000);
  await until(device, () => device.app.deliveryProgress.getState().activity_a.setback === 'unreachable');
  expect((await statuses(device, id)).activity_a).toBe('pending');
});

test('a refusal fails with the service’s reason, stays failed, and Retry sends it again', async () => {
  const device = await connectedPhone('activity_b');
  await account(device, 'activity_b', { fault: 'refuse' });
  const id = await saveRide(device, { choices: { health: false } });
  await device.app.deliveries.flush();
  await account(device, 'activity_b', { fault: 'none' });
  await device.app.deliveries.flush();
  expect(await device.app.deliveries.ofRide(id)).toMatchObject([
    { status: 'failed', failure: 'Wattledger refused it: Your account is full.' },
  ]);
  await device.app.deliveries.send(id, 'activity_b');
  expect(await device.app.deliveries.ofRide(id)).toMatchObject([{ status: 'done', failure: null }]);
});

test('a ride that a service chokes on does not block the rides behind it', async () => {
  const device = await connectedPhone('activity_b');
  const [bad, good] = [await saveRide(device, { startAt: 1e12 }), await saveRide(device)];
  intercept(device, async (url, send) => (url.includes(bad) ? reply(500, {}) : send()));
  await device.app.deliveries.flush();
  await device.app.deliveries.flush();
  expect(await device.app.deliveries.unsentRides()).toEqual({ [bad]: 'pending' });
  expect((await statuses(device, good)).activity_b).toBe('done');
});

test('a repeat that the service has not listed yet is the same bytes, and its "duplicate" means done', async () => {
  const device = await connectedPhone('activity_b');
  intercept(device, async (url, send) => (url.includes('/activities') ? reply(200, { items: [] }) : send()));
  await account(device, 'activity_b', { fault: 'lost_reply' });
  const id = await saveRide(device);
  await device.app.deliveries.flush();
  await device.app.rides.edit(id, { type: 'mtb' });
  await account(device, 'activity_b', { fault: 'none' });
  await device.app.deliveries.flush();

  const { activities, received } = await account(device, 'activity_b');
  expect(activities).toHaveLength(1);
  expect(received).toEqual([received[0], received[0]]);
  expect((await statuses(device, id)).activity_b).toBe('done');
});

test('an upload that is being processed is asked about after a restart, and not sent again', async () => {
  const device = await connectedPhone('activity_a');
  const id = await saveRide(device);
  await device.app.deliveries.flush();
  await device.relaunch();
  const requests = requestLog(device);
  await device.app.deliveries.flush();
  expect(requests).toEqual([expect.stringMatching(/^\/uploads\/./)]);
  expect((await statuses(device, id)).activity_a).toBe('done');
});

test.each([
  ['a Wi-Fi sign-in page', () => new Response('<html>Welcome</html>')],
  ['a list of other rides', () => reply(200, { items: [{ id: '1', external_id: 'another' }] })],
])('%s is not taken for a finished upload', async (_, answer) => {
  const device = await connectedPhone('activity_b');
  intercept(device, async () => answer());
  const id = await saveRide(device);
  await device.app.deliveries.flush();
  expect((await statuses(device, id)).activity_b).toBe('pending');
});

test.each([
  ['deleted', (app, id) => app.rides.remove(id)],
  ['turned off', (app, id) => app.deliveries.turnOff(id, 'activity_b')],
])('a ride that is %s at the last moment never leaves the device', async (_, withdraw) => {
  const device = await connectedPhone('activity_b');
  const id = await saveRide(device, { choices: { health: false } });
  intercept(device, (_url, send) => withdraw(device.app, id).then(send));
  await device.app.deliveries.flush();
  await device.app.deliveries.flush();
  expect((await account(device, 'activity_b')).received).toEqual([]);
  expect(device.app.deliveryProgress.getState().activity_b.setback).toBeNull();
});

test('denied health access turns the write off, and the rider can send the ride after granting it', async () => {
  const device = await connectedPhone();
  const { store } = device.controls.deliveries.health.permission;
  store.setState({ state: 'denied' });
  const id = await saveRide(device);
  await device.app.deliveries.flush();
  expect(await statuses(device, id)).toEqual({ health: 'off' });
  store.setState({ state: 'granted' });
  await device.app.deliveries.flush();
  expect(workoutsOn(device)).toEqual([]);
  await device.app.deliveries.send(id, 'health');
  expect(workoutsOn(device)).toHaveLength(1);
});

test('a skipped health question keeps rides waiting until access is given', async () => {
  const device = await connectedPhone();
  device.controls.deliveries.health.permission.store.setState({ state: 'undetermined' });
  const id = await saveRide(device);
  await device.app.deliveries.flush();
  expect(await statuses(device, id)).toEqual({ health: 'pending' });
  await device.app.healthAccess.request();
  await until(device, isDone(device, id, 'health'));
});

test('a health store that keeps throwing fails the write with its words', async () => {
  const device = await connectedPhone();
  device.controls.deliveries.health.write = () => Promise.reject(new Error('Quota exceeded'));
  const id = await saveRide(device);
  for (let round = 0; round < 3; round++) await device.app.deliveries.flush();
  expect(await device.app.deliveries.ofRide(id)).toMatchObject([
    { status: 'failed', failure: expect.stringContaining('Quota exceeded') },
  ]);
});
