import { fileOf } from '../dev/testing/memoryPorts';
import { draftOf, ridden } from '../dev/testing/ridden';
import { startTestDevice } from '../dev/testing/testDevice';
import { ergOf, planOf, stepAt, zwoOf } from '../dev/workouts/examples';
import { rampTestFtp } from '../src/domain/workouts/rampTest';

const HILLS = fileOf('hills.zwo', zwoOf('<SteadyState Duration="600" Power="0.8"/>'));
const live = ({ app }) => app.liveWorkout.getState().workout;

async function onTrainer(plan) {
  const device = await startTestDevice();
  const { workouts, recording } = device.app;
  await device.controls.bluetooth.pair('trainer');
  await recording.start({
    kind: 'indoor',
    workout: plan ?? (await workouts.get(await workouts.stageRampTest())),
  });
  return device;
}

describe('the library', () => {
  test('follows FTP for workouts in percent, and leaves watts as written', async () => {
    const { app, clock } = await startTestDevice();
    await app.workouts.importFile(HILLS);
    await clock.advance(1);
    await app.workouts.importFile(fileOf('Fixed.erg', ergOf('MINUTES WATTS', '0 200\n10 200')));
    await app.rider.setFtp(300, 'manual');
    expect((await app.workouts.list()).map(({ name, steps }) => [name, steps[0].targetLowW])).toEqual([
      ['Fixed', 200],
      ['Hill repeats', 240],
    ]);
  });

  test('holds a file once, however often it is imported, and refuses a huge one unread', async () => {
    const { app } = await startTestDevice();
    await app.workouts.importFile(HILLS);
    await app.workouts.importFile(HILLS);
    const read = jest.fn();
    await expect(app.workouts.importFile({ name: 'big.zwo', sizeBytes: 2 ** 20 + 1, read })).rejects.toThrow(
      'tooLarge',
    );
    expect(read).not.toHaveBeenCalled();
    expect(await app.workouts.list()).toHaveLength(1);
  });

  test('keeps a staged plan across a relaunch without listing it', async () => {
    const device = await startTestDevice();
    const id = await device.app.workouts.stageRampTest();
    await device.relaunch();
    expect(await device.app.workouts.get(id)).toMatchObject({ purpose: 'ramp_test' });
    expect(await device.app.workouts.list()).toEqual([]);
  });

  test('gives heart-rate targets to a rider whose rides have no power', async () => {
    const { app } = await startTestDevice();
    await app.rides.add(draftOf('2026-06-09T08:00:00Z', ridden([600, { heartRate: 140, speedMs: 7 }])));
    expect((await app.workouts.rider()).guidance).toBe('heart_rate');
  });
});

describe('a workout ride', () => {
  test('keeps time when timers fire only once a minute', async () => {
    const device = await startTestDevice();
    const { clock } = device;
    const every = clock.every;
    await device.controls.bluetooth.pair('trainer');
    device.app.sensors.engage('indoor');
    await clock.advance(2000);
    // The simulated trainer's own timer is running by now, so only the app's are slowed.
    clock.every = (intervalMs, run) => every(Math.max(intervalMs, 60_000), run);
    await device.app.recording.start({
      kind: 'indoor',
      workout: planOf(stepAt(300, 120), stepAt(1200, 200), stepAt(300, 100)),
    });
    const startedAt = clock.now();
    const changes = [];
    device.app.workoutSession.onErgWatts((watts) => changes.push([(clock.now() - startedAt) / 1000, watts]));
    await clock.advance(1_805_000);
    expect(changes).toEqual([
      [300, 200],
      [1500, 100],
      [1800, null],
    ]);
  });

  test('comes back after a kill at the same place, and is saved as it was ridden', async () => {
    const device = await onTrainer(
      planOf(stepAt(60, 120, { type: 'warmup' }), stepAt(60, 240), stepAt(60, 240)),
    );
    await device.clock.advance(20_000);
    device.app.workoutSession.skip();
    device.app.workoutSession.changeIntensity(5);
    await device.clock.advance(10_000);
    device.setForeground(false);
    await device.clock.advance(0);
    await device.relaunch(600_000);
    await device.clock.advance(1000);
    expect(live(device)).toMatchObject({ intensityPct: 105, current: { index: 1, leftS: 50 } });
    expect(device.controls.cues.getState().played).not.toContain('step');

    device.app.recording.resume();
    await device.clock.advance(50_000);
    device.app.recording.end();
    const { workout } = await device.app.recording.save();
    expect(workout.steps).toMatchObject([{ riddenS: 20 }, { riddenS: 60, intensity: 1.05 }, { riddenS: 0 }]);
    expect(workout.completion).toBe(0.5);
    expect(live(device)).toBeNull();
  });

  test('a ramp test ends by itself when the rider is spent, and shows 75% of the best minute', async () => {
    const device = await onTrainer();
    await device.clock.advance(1_150_000);
    expect(live(device).current.step.type).toBe('cooldown');
    device.app.recording.end();
    const ride = await device.app.recording.save();
    // The simulated rider's 25 kJ above 280 W run out late in the 400 W step.
    expect(rampTestFtp(ride)).toBeGreaterThan(295);
    expect(rampTestFtp(ride)).toBeLessThan(305);
  });

  test('outdoors it cues each step, steers no trainer, and guides by whatever sensor there is', async () => {
    const device = await startTestDevice();
    await device.app.recording.start({ kind: 'outdoor', workout: planOf(stepAt(20, 120), stepAt(600, 240)) });
    await device.clock.advance(25_000);
    expect(device.controls.cues.getState().played).toEqual(['countdown', 'countdown', 'countdown', 'step']);
    expect(live(device)).toMatchObject({
      guidance: 'effort',
      ergWatts: null,
      isErgOn: null,
      current: { index: 1 },
    });
    await device.controls.bluetooth.pair('strap');
    await device.clock.advance(5000);
    expect(live(device).guidance).toBe('heart_rate');
  });
});
