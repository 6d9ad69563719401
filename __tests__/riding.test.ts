import { gpxFileOf, road } from '../dev/routes/roads';
import { startTestDevice } from '../dev/testing/testDevice';

const seconds = (device, count) => device.clock.advance(count * 1000);
const commands = ({ controls }) =>
  controls.bluetooth.writes.getState().log.filter(({ words }) => /^(Simulation|ERG)/.test(words));
const lastCommand = (device) => commands(device).at(-1)?.words;
const progress = ({ app }) => app.courseProgress.getState().progress;
const cues = ({ controls }) => controls.cues.getState().played;

async function startOn(legs, options) {
  const device = await startTestDevice();
  await device.controls.bluetooth.pair('trainer', 'strap');
  device.controls.bluetooth.rider.setState({ powerW: 200 });
  device.controls.recording.gps.setState({ speedMs: 10 });
  const route = await device.app.routes.importFile(gpxFileOf('Route', road(legs)));
  await device.app.recording.start({ routeId: route.id, ...options });
  return device;
}

describe('steering the trainer', () => {
  const CLIMB = [{ lengthM: 5000, gradePct: 8, surface: 'gravel' }];
  const ON_THE_CLIMB = 'Simulation grade 8.00% Crr 0.008';

  test('the road is sent at the start and on resume, and taken off for a pause and at the end', async () => {
    const device = await startOn(CLIMB, { kind: 'indoor', fromM: 1000 });
    const { recording } = device.app;
    for (const [act, isOnRoad] of [
      [() => undefined, true],
      [recording.pause, false],
      [recording.resume, true],
      [recording.end, false],
    ]) {
      act();
      await seconds(device, 3);
      expect(lastCommand(device) === ON_THE_CLIMB).toBe(isOnRoad);
    }
  });

  test('a recovered ride sends nothing until it is resumed', async () => {
    const device = await startOn(CLIMB, { kind: 'indoor', fromM: 1000 });
    await seconds(device, 20);
    await device.relaunch(60_000);
    await seconds(device, 5);
    expect(commands(device)).toEqual([]);
    device.app.recording.resume();
    await seconds(device, 3);
    expect(lastCommand(device)).toBe(ON_THE_CLIMB);
  });

  test('a workout keeps the road out, through a pause too, until its last step ends', async () => {
    const steps = [{ durationS: 60, targetLowW: 200, targetHighW: 200, type: 'work' }];
    const workout = { name: 'Steady', purpose: 'custom', steps };
    const device = await startOn(CLIMB, { kind: 'indoor', fromM: 1000, workout });
    await seconds(device, 25);
    device.app.recording.pause();
    await seconds(device, 10);
    device.app.recording.resume();
    await seconds(device, 30);
    expect(lastCommand(device)).toBe('ERG 200 W');
    expect(commands(device).map(({ words }) => words)).not.toContain(ON_THE_CLIMB);
    await seconds(device, 10);
    expect(lastCommand(device)).toBe(ON_THE_CLIMB);
  });

  test('an outdoor ride leaves the trainer at home alone', async () => {
    const device = await startOn(CLIMB, { kind: 'outdoor' });
    await seconds(device, 10);
    expect(device.controls.bluetooth.writes.getState().log).toEqual([]);
  });
});

describe('following a course with no screen', () => {
  const OUT_AND_BACK = [
    { lengthM: 2000 },
    { lengthM: 4, headingDeg: 90 },
    { lengthM: 2000, headingDeg: 180 },
  ];

  test('leaving, rejoining and finishing each sound once', async () => {
    const device = await startOn([{ lengthM: 1500 }], { kind: 'outdoor' });
    const { gps } = device.controls.recording;
    device.app.recordingPreferences.setState({ autoPause: false });
    await seconds(device, 50);
    gps.setState({ isOffCourse: true });
    await seconds(device, 14);
    expect(cues(device)).toEqual([]);
    await seconds(device, 4);
    expect(cues(device)).toEqual(['alert']);
    expect(device.app.notices.getState().notice.title).toBe('You have left the course');
    await seconds(device, 30);
    gps.setState({ isOffCourse: false });
    await seconds(device, 200);
    expect(cues(device)).toEqual(['alert', 'resume', 'step']);
    await device.app.recording.discard();
    expect(progress(device)).toBeNull();
  });

  test('progress on the way home survives a kill', async () => {
    const device = await startOn(OUT_AND_BACK, { kind: 'outdoor' });
    await seconds(device, 340);
    await device.relaunch(30_000);
    await seconds(device, 1);
    expect(Math.abs(progress(device).progressM - 3400)).toBeLessThan(80);
    device.app.recording.resume();
    await seconds(device, 20);
    expect(Math.abs(progress(device).progressM - 3600)).toBeLessThan(30);
    expect(cues(device)).not.toContain('alert');
  });
});
