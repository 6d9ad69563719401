import { seededRandom } from '../../dev/seededRandom';
import { startTestDevice } from '../../dev/testing/testDevice';
import { live, pass, rowCount, startRider } from './support';

function fillDisk({ disk }) {
  disk.beforeStatement = (statement) => {
    if (statement === 'COMMIT') throw new Error('database or disk is full');
  };
  return () => (disk.beforeStatement = undefined);
}

describe.each(['indoor', 'outdoor'])('an %s ride', (kind) => {
  test.each([
    ['riding', () => undefined, 'paused'],
    ['paused', (recording) => recording.pause(), 'paused'],
    ['on the summary', (recording) => recording.end(), 'ended'],
  ])('killed while %s is offered again, and the wait is not ride time', async (_, act, status) => {
    const device = await startRider();
    await device.app.recording.start({ kind });
    await pass(device, 90);
    device.app.recording.keep('note', { step: 2 });
    device.app.recording.lap();
    await pass(device, 91);
    act(device.app.recording);
    await pass(device, 0.5);
    const before = live(device);

    await device.relaunch(600_000);
    const found = live(device);
    expect(found).toMatchObject({ isRecovered: true, status, setup: before.setup, laps: before.laps });
    expect(before.timerS - found.timerS).toBeLessThanOrEqual(4);
    expect(before.distanceM - found.distanceM).toBeLessThanOrEqual(40);
    expect(device.app.recording.kept('note')).toEqual({ step: 2 });

    device.app.recording.resume();
    await pass(device, 30);
    expect(live(device)).toMatchObject({ isRecovered: false, status: 'riding' });
    const ride = await device.app.recording.save();
    expect(ride).toMatchObject({ id: before.setup.id, durationS: found.timerS + 30, elapsedS: 811 });
    expect(ride.distanceM - found.distanceM).toBeGreaterThan(120);
    expect(ride.distanceM - found.distanceM).toBeLessThan(245);
  });
});

test('going to the background writes at once', async () => {
  const device = await startTestDevice();
  await device.app.recording.start({ kind: 'outdoor' });
  await pass(device, 11);
  device.setForeground(false);
  await pass(device, 0);
  await device.relaunch();
  expect(live(device).timerS).toBe(11);
});

test('a full disk is flagged, and every second is written once there is room', async () => {
  const device = await startTestDevice();
  await device.app.recording.start({ kind: 'outdoor' });
  await pass(device, 10);
  const freeDisk = fillDisk(device);
  await pass(device, 50);
  await expect(device.app.recording.save()).rejects.toThrow('errors.writeFailed');
  await expect(device.app.recording.discard()).rejects.toThrow('errors.writeFailed');
  await pass(device, 10);
  expect(live(device)).toMatchObject({ isWriteFailing: true, status: 'ended', timerS: 60 });

  freeDisk();
  await pass(device, 5);
  expect(live(device).isWriteFailing).toBe(false);
  await device.relaunch();
  expect([...device.app.recording.samples().timeS]).toEqual([...Array(60).keys()]);
});

test('a failure alongside the save stores nothing and keeps the ride', async () => {
  const device = await startTestDevice();
  await device.app.recording.start({ kind: 'outdoor' });
  await pass(device, 10);
  await expect(device.app.recording.save({}, () => Promise.reject(new Error('No')))).rejects.toThrow('No');
  await device.relaunch();
  expect([await rowCount(device, 'rides'), live(device).timerS]).toEqual([0, 10]);
  await device.app.recording.discard();
  await device.relaunch();
  expect([await rowCount(device, 'live_samples'), live(device)]).toEqual([0, null]);
});

test('a newer release’s journal is reported and left whole', async () => {
  const device = await startTestDevice();
  await device.app.db.write((tx) => tx.run(`INSERT INTO live_ride VALUES ('newer', '{"version":99}')`));
  await device.relaunch();
  expect(device.app.notices.getState().notice.title).toMatch('newer version');
  await device.app.recording.start({ kind: 'indoor' });
  await device.app.recording.save();
  expect(await rowCount(device, 'live_ride')).toBe(1);
});

test('80 kills at random statements lose no ride, at most 5 s, and make no duplicate', async () => {
  const device = await startRider();
  const random = seededRandom(7);
  const outcomes = { recovered: 0, saved: 0 };

  for (let run = 0; run < 80; run++) {
    const { recording } = device.app;
    await recording.start({ kind: run % 2 ? 'outdoor' : 'indoor' });
    await pass(device, random.uniform(1, 12));
    let seen = live(device);
    let isKilled = false;
    let statementsLeft = Math.ceil(random.uniform(0, 45));
    recording.onSnapshot((snapshot) => (seen = isKilled ? seen : (snapshot ?? seen)));
    device.disk.beforeStatement = () => {
      if (--statementsLeft !== 0) return;
      isKilled = true;
      device.kill();
    };

    if (run % 4 < 2) {
      void recording.save();
      await pass(device, 1);
    } else {
      while (!isKilled) {
        [recording.lap, recording.pause, recording.resume, recording.resume][
          Math.floor(random.uniform(0, 12))
        ]?.();
        await pass(device, 1);
      }
    }
    device.disk.beforeStatement = undefined;
    await device.relaunch(60_000);

    const { id } = seen.setup;
    const wasSaved = (await device.app.rides.get(id)) !== null;
    expect(live(device)?.setup.id).toBe(wasSaved ? undefined : id);
    if (!wasSaved) await device.app.recording.save();
    outcomes[wasSaved ? 'saved' : 'recovered']++;
    const { timeS } = await device.app.rides.samples(id);
    expect(Math.abs(seen.timerS - timeS.length)).toBeLessThanOrEqual(5);
    expect(timeS.every((second, row) => row === 0 || second > timeS[row - 1])).toBe(true);
    expect([await rowCount(device, 'rides'), await rowCount(device, 'live_samples')]).toEqual([run + 1, 0]);
  }
  expect(Math.min(outcomes.recovered, outcomes.saved)).toBeGreaterThan(3);
});
