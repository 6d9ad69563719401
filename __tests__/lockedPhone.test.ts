import { startTestDevice } from '../dev/testing/testDevice';

test('a locked phone records on without repainting, and catches up when it is unlocked', async () => {
  const { app, clock, setForeground } = await startTestDevice();
  await app.recording.start({ kind: 'outdoor' });
  await clock.advance(10_000);
  setForeground(false);
  const repaint = jest.fn();
  app.liveRide.subscribe(repaint);

  await clock.advance(60_000);
  expect(repaint).not.toHaveBeenCalled();
  setForeground(true);
  expect(app.liveRide.getState().ride.timerS).toBe(70);
});

test('an indoor ride holds the process from Start to End', async () => {
  const release = jest.fn();
  const holdProcess = jest.fn(() => release);
  const { app } = await startTestDevice({ ports: { holdProcess } });
  await app.recording.start({ kind: 'indoor' });
  expect([holdProcess.mock.calls.length, release.mock.calls.length]).toEqual([1, 0]);
  app.recording.end();
  expect(release).toHaveBeenCalledTimes(1);
});
