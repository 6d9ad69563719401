import { gpxFileOf, road } from '../../dev/routes/roads';
import { readingAt, sampleAt } from '../../src/domain/samples';
import { cues, live, pass, rowCount, startRider } from './support';

async function startOn(parts, options = {}) {
  const device = await startRider();
  const route = parts && (await device.app.routes.importFile(gpxFileOf('Route', ...parts)));
  await device.app.recording.start({ kind: 'indoor', routeId: route?.id, ...options });
  return device;
}

test('power moves the rider up 8% at 10 km/h, and each sample keeps its own place', async () => {
  const device = await startOn([road([{ lengthM: 5000, gradePct: 8, surface: 'paved' }])], { fromM: 1000 });
  await pass(device, 120);
  const { speedMs, distanceM, gainM, indoor, setup } = live(device);
  expect(speedMs * 3.6).toBeCloseTo(10, 0);
  expect(indoor.routeM).toBeCloseTo(1000 + distanceM);
  expect(gainM).toBeCloseTo(distanceM * 0.08, 0);

  await device.app.routes.remove(setup.routeId);
  await device.relaunch();
  const { id } = await device.app.recording.save();
  expect(await device.app.rides.get(id)).toMatchObject({ routeId: null, durationS: 120, npW: 200, gainM });
  const last = sampleAt(await device.app.rides.samples(id), 119);
  expect(last.elevationM).toBeCloseTo(480 + gainM, 0);
  expect(last.lat).toBeGreaterThan(47.01);
});

test('the end of a section sounds once, and riding goes on along the flat', async () => {
  const device = await startOn([road([{ lengthM: 2000, gradePct: 4, surface: 'gravel' }])], {
    fromM: 500,
    toM: 700,
  });
  await pass(device, 100);
  expect(live(device)).toMatchObject({
    status: 'riding',
    indoor: { routeM: 700, isRouteFinished: true, gradePct: 0, surface: 'paved' },
  });
  expect(live(device).distanceM).toBeGreaterThan(500);
  expect(cues(device)).toEqual(['step']);
});

test('a jump between the parts of a route breaks the track', async () => {
  const elsewhere = { start: { lat: 47.1, lon: 8, elevationM: 400 } };
  const device = await startOn([road([{ lengthM: 200 }]), road([{ lengthM: 1000 }], elsewhere)]);
  await pass(device, 60);
  const samples = device.app.recording.samples();
  const breaks = [...samples.trackBreak.keys()].filter((row) => samples.trackBreak[row]);
  expect(breaks).toEqual([samples.lat.findIndex((lat) => lat > 47.05e6)]);
});

test('a lost trainer holds the position with no catch-up, while time and heart rate go on', async () => {
  const device = await startOn([road([{ lengthM: 5000 }])]);
  await pass(device, 30);
  device.controls.bluetooth.switchedOn.setState({ trainer: false });
  await pass(device, 1);
  const { distanceM } = live(device);
  await pass(device, 59);
  expect(live(device)).toMatchObject({
    status: 'riding',
    timerS: 90,
    distanceM,
    powerW: null,
    heartRate: 150,
  });
  device.controls.bluetooth.switchedOn.setState({ trainer: true });
  await pass(device, 10);
  expect(live(device).distanceM - distanceM).toBeGreaterThan(30);
  expect(live(device).distanceM - distanceM).toBeLessThan(90);
});

test('a strap that drops out is stored as missing', async () => {
  const device = await startOn(null);
  const { switchedOn, rider } = device.controls.bluetooth;
  await pass(device, 20);
  switchedOn.setState({ strap: false });
  await pass(device, 30);
  rider.setState({ heartRateBpm: 110 });
  switchedOn.setState({ strap: true });
  await pass(device, 10);
  const samples = device.app.recording.samples();
  expect([19, 24, 49, 59].map((row) => readingAt(samples, 'heartRate', row))).toEqual([150, null, null, 110]);
});

test('a power-free ride keeps time and laps, never pauses by itself, and invents nothing', async () => {
  const device = await startRider();
  device.controls.bluetooth.switchedOn.setState({ radio: false });
  await pass(device, 5);
  await device.app.recording.start({ kind: 'indoor', isPowerFree: true });
  await pass(device, 40);
  device.app.recording.lap();
  await pass(device, 20);
  expect(await device.app.recording.save()).toMatchObject({
    durationS: 60,
    distanceM: 0,
    avgPowerW: null,
    laps: [{ index: 0, startS: 0, endS: 40, label: 'none' }],
  });
});

test('a pause stops the timer, and End lets the screen sleep', async () => {
  const device = await startOn(null);
  const { recording } = device.app;
  for (const command of [recording.pause, recording.pause, recording.resume, recording.resume]) {
    await pass(device, 10);
    command();
  }
  expect([live(device).timerS, live(device).clockS, device.isKeptAwake()]).toEqual([20, 40, true]);
  recording.end();
  recording.lap();
  await pass(device, 100);
  expect([cues(device), device.isKeptAwake()]).toEqual([['pause', 'resume'], false]);
  expect(await recording.save()).toMatchObject({ durationS: 20, elapsedS: 40, laps: [] });
});

test.each([
  ['is set back an hour', -3600, 60],
  ['jumps an hour, as in sleep', 3600, 3660],
  ['is set on by a year', 365 * 86_400, 86_459],
])('the timer is right when the wall clock %s', async (_, byS, elapsedS) => {
  const device = await startOn(null);
  await pass(device, 30);
  device.clock.shiftWallTime(byS * 1000);
  await pass(device, 30);
  expect(await device.app.recording.save()).toMatchObject({ durationS: 60, elapsedS, workKj: 12 });
});

test('sensor readings keep time while timers fire once a minute', async () => {
  const device = await startOn(null);
  const { after } = device.clock;
  device.clock.after = (delayMs, run) => after(Math.max(delayMs, 60_000), run);
  await pass(device, 150);
  expect(live(device).timerS).toBe(150);
  await device.relaunch();
  expect((await device.app.recording.save()).workKj).toBeGreaterThanOrEqual(29);
});

test('there is one ride at a time, and it is saved once', async () => {
  const device = await startRider();
  const { recording } = device.app;
  const outcomes = async (act) => (await Promise.allSettled([act(), act()])).map(({ reason }) => reason?.key);
  recording.end();
  expect(await outcomes(() => recording.start({ kind: 'indoor' }))).toEqual([
    undefined,
    'recording.alreadyRiding',
  ]);
  await pass(device, 5);
  expect(await outcomes(recording.save)).toEqual([undefined, 'recording.noRide']);
  expect([await rowCount(device, 'rides'), device.app.liveRide.getState().ride]).toEqual([1, null]);
});
