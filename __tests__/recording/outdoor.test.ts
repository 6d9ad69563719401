import { gpxFileOf, road } from '../../dev/routes/roads';
import { startTestDevice } from '../../dev/testing/testDevice';
import { cues, live, pass } from './support';

const setGps = (device, switches) => device.controls.recording.gps.setState(switches);
const setPermission = (device, state) => device.controls.recording.permission.store.setState({ state });

async function startOutdoors(options = {}) {
  const device = await startTestDevice();
  await device.app.recording.start({ kind: 'outdoor', ...options });
  return device;
}

test('a ride along a route saves that route’s distance and climbing', async () => {
  const device = await startTestDevice();
  const legs = [
    { lengthM: 700, gradePct: 5 },
    { lengthM: 700, headingDeg: 90 },
  ];
  const route = await device.app.routes.importFile(gpxFileOf('Hill', road(legs)));
  await device.app.recording.start({ kind: 'outdoor', routeId: route.id });
  await pass(device, 230);
  const ride = await device.app.recording.save();
  expect(Math.abs(ride.distanceM - 1400)).toBeLessThan(14);
  expect(Math.abs(ride.gainM - 35)).toBeLessThan(1);
  expect(ride).toMatchObject({ gainApproximate: false, maxSpeedMs: 7, routeId: route.id });
});

test('a tunnel is moving time, so the average speed stays true', async () => {
  const device = await startOutdoors();
  for (const isOutage of [false, true, false]) {
    setGps(device, { isOutage });
    await pass(device, isOutage ? 75 : 20);
  }
  const { distanceM, movingS } = await device.app.recording.save();
  expect(distanceM / movingS).toBeCloseTo(7, 0);
});

test('switching auto-pause off in mid-ride ends the pause', async () => {
  const device = await startOutdoors();
  await pass(device, 10);
  setGps(device, { isStopped: true });
  await pass(device, 10);
  expect([live(device).pause, live(device).timerS, cues(device)]).toEqual(['auto', 13, ['pause']]);
  device.app.recordingPreferences.setState({ autoPause: false });
  await pass(device, 10);
  expect(live(device)).toMatchObject({ status: 'riding', timerS: 23 });
});

test('enduro laps alternate from Liaison, and a Stage is timed through its stops', async () => {
  const device = await startOutdoors({ type: 'enduro' });
  for (const isStopped of [false, false, true]) {
    await pass(device, 10);
    device.app.recording.lap();
    setGps(device, { isStopped });
  }
  await pass(device, 20);
  expect(live(device).lap).toMatchObject({ label: 'stage', clockS: 20, timerS: 3 });
  const { laps } = await device.app.recording.save();
  expect(laps.map(({ label }) => label)).toEqual(['liaison', 'stage', 'liaison']);
});

test('the next ride takes the last type and bike, unless that bike is archived', async () => {
  const device = await startOutdoors();
  const bike = await device.app.bikes.add({ name: 'Grizzly', isEbike: false, archived: false });
  await device.app.recording.save({ type: 'gravel', bikeId: bike.id });
  await device.relaunch();
  for (const bikeId of [bike.id, null]) {
    await device.app.recording.start({ kind: 'outdoor' });
    expect(live(device).setup).toMatchObject({ type: 'gravel', bikeId });
    await device.app.recording.discard();
    await device.app.bikes.edit(bike.id, { archived: true });
  }
});

test('the preview shows the receiver, or why Start will refuse', async () => {
  const device = await startTestDevice();
  const { recording, gpsPreview } = device.app;
  const stop = recording.previewGps();
  await pass(device, 1);
  expect(gpsPreview.getState()).toMatchObject({ gps: 'good', accuracyM: 4, locationProblem: null });
  for (const [problem, cause] of [
    ['denied', () => setPermission(device, 'denied')],
    ['switchedOff', () => setGps(device, { isSwitchedOn: false })],
  ]) {
    cause();
    await pass(device, 6);
    expect(gpsPreview.getState().locationProblem).toBe(problem);
    await expect(recording.start({ kind: 'outdoor' })).rejects.toThrow(`recording.location.${problem}`);
  }
  stop();
});

test('location revoked in mid-ride is shown, loses nothing, and comes back by itself', async () => {
  const device = await startOutdoors();
  await pass(device, 30);
  setPermission(device, 'denied');
  await pass(device, 30);
  expect(live(device)).toMatchObject({ locationProblem: 'denied', timerS: 60, outdoor: { gps: 'lost' } });
  setPermission(device, 'granted');
  await pass(device, 30);
  expect(live(device)).toMatchObject({ locationProblem: null, timerS: 90, outdoor: { gps: 'good' } });
  expect(live(device).distanceM).toBeGreaterThan(390);
});
