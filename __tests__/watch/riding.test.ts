import { startTestDevice } from '../../dev/testing/testDevice';
import { live, pass } from '../recording/support';
import { startPair, startRide } from './support';

async function startRiding() {
  const watch = await startTestDevice({ kind: 'watch', rider: null });
  watch.controls.watch.wrist.setState({ heartRateBpm: 140 });
  await startRide(watch);
  await pass(watch, 5);
  return watch;
}

test('a watch killed in mid-ride loses at most five seconds, and the ride reaches the phone whole', async () => {
  const { phone, watch, settle } = await startPair();
  await startRide(watch, { type: 'enduro' });
  await pass(watch, 30);
  watch.app.recording.lap();
  await pass(watch, 31);
  await watch.relaunch(20_000);
  expect(live(watch)).toMatchObject({ isRecovered: true, lap: { label: 'stage' } });
  watch.app.recording.resume();
  await pass(watch, 30);
  const { id } = await watch.app.recording.save();
  await settle();
  const ride = await phone.app.rides.get(id);
  expect(ride.durationS).toBeGreaterThanOrEqual(86);
  expect(ride.laps[0]).toMatchObject({ label: 'liaison', endS: 30 });
});

test('heart rate comes from the wrist, gives way to a strap, and is missing when there is none', async () => {
  const watch = await startRiding();
  expect(live(watch).heartRate).toBe(140);

  watch.controls.bluetooth.rider.setState({ heartRateBpm: 155 });
  await watch.controls.bluetooth.pair('strap');
  await pass(watch, 5);
  expect(live(watch).heartRate).toBe(155);
  watch.controls.bluetooth.switchedOn.setState({ strap: false });
  await pass(watch, 8);
  expect(live(watch).heartRate).toBe(140);

  watch.controls.watch.heartRatePermission.store.setState({ state: 'denied' });
  await pass(watch, 12);
  expect(live(watch).heartRate).toBeNull();
  watch.controls.watch.heartRatePermission.store.setState({ state: 'granted' });
  watch.controls.watch.wrist.setState({ heartRateBpm: 0 });
  await pass(watch, 2);
  expect(live(watch)).toMatchObject({ heartRate: null, status: 'riding' });
});

describe('Wet Mode', () => {
  let watch;
  const lock = () => watch.app.wetMode.getState();
  beforeEach(async () => {
    watch = await startRiding();
    watch.app.startWetMode();
  });

  test.each([1, -1])('opens after one steady turn in direction %i', (direction) => {
    watch.controls.watch.turnCrown(210 * direction);
    expect(lock()).toEqual({ isOn: true, unlocked: 0.5 });
    watch.controls.watch.turnCrown(210 * direction);
    expect(lock()).toEqual({ isOn: false, unlocked: 0 });
  });

  test('keeps the rest of the unlocking turn from the screens, and gives them the next', async () => {
    const turns = [];
    watch.app.onCrown((points) => turns.push(points));
    for (let notch = 0; notch < 9; notch++) watch.controls.watch.turnCrown(100);
    await pass(watch, 1);
    watch.controls.watch.turnCrown(64);
    expect(turns).toEqual([64]);
  });

  test('holds against a sleeve that rocks or nudges the crown and bumps the button', async () => {
    for (let rub = 0; rub < 20; rub++) watch.controls.watch.turnCrown(rub % 2 ? 200 : -200);
    for (let nudge = 0; nudge < 20; nudge++) {
      watch.controls.watch.turnCrown(200);
      watch.controls.watch.pressButton();
      await pass(watch, 2);
    }
    expect(lock()).toEqual({ isOn: true, unlocked: 0 });
  });

  test('opens after three presses on a watch with no crown', () => {
    watch.controls.watch.pressButton();
    watch.controls.watch.pressButton();
    expect(lock().isOn).toBe(true);
    watch.controls.watch.pressButton();
    expect(lock().isOn).toBe(false);
  });

  test('is still on after a kill', async () => {
    await pass(watch, 5);
    await watch.relaunch();
    expect(lock().isOn).toBe(true);
  });
});
