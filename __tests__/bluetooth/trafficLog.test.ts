import { startTestDevice } from '../../dev/testing/testDevice';
import { KEPT_CHUNKS, trafficRepository } from '../../src/db/repositories/trafficRepository';
import { erg, exportedLog, onTheBench, RELEASED } from './bench';

test('the log holds both directions as timed hex, and goes on after a relaunch mid-ride', async () => {
  const { aim, pass, device } = await onTheBench({}, ['trainer', 'strap']);
  await aim(erg(200), 15);
  await device.relaunch();
  device.app.sensors.engage('indoor');
  await pass(1);
  const lines = (await exportedLog(device)).split('\n');
  expect(device.sharedFiles[0].name).toBe('cobblewatt-bluetooth-2026-06-10.txt');
  expect(lines).toEqual(
    expect.arrayContaining([
      '2026-06-10T08:00:00.000Z trainer > 2AD9 05 C8 00',
      '2026-06-10T08:00:00.000Z trainer < 2AD9 80 05 01',
      '2026-06-10T08:00:09.000Z heartRate < 2A37 06 96',
      '2026-06-10T08:00:16.000Z heartRate < 2A37 06 96',
    ]),
  );
});

test('a visit to the settings keeps the last ride’s log, and the next ride replaces it', async () => {
  const { aim, pass, device, disengage, sensors } = await onTheBench();
  await aim(erg(200));
  await aim(RELEASED);
  disengage();
  device.app.sensorPairing.hold('indoor');
  await pass(600);
  const kept = await exportedLog(device);
  expect(kept).toContain('05 C8 00');
  expect(kept.split('\n').length).toBeLessThan(40);
  sensors.engage('indoor');
  await aim(erg(300));
  const replaced = await exportedLog(device);
  expect(replaced).toContain('05 2C 01');
  expect(replaced).not.toContain('05 C8 00');
});

test('a log that outgrows its limit keeps its opening and its end', async () => {
  const device = await startTestDevice();
  const numbers = Array.from({ length: KEPT_CHUNKS.last + 100 }, (_, index) => String(index));
  await device.app.db.write(async (tx) => {
    for (const number of numbers) await trafficRepository.append(tx, `${number}\n`, false);
  });
  expect((await exportedLog(device)).split('\n').slice(1, -1)).toEqual([
    ...numbers.slice(0, KEPT_CHUNKS.first),
    ...numbers.slice(-KEPT_CHUNKS.last),
  ]);
});

test('an empty log is not exported', async () => {
  await expect(exportedLog(await startTestDevice())).rejects.toMatchObject({ key: 'bluetooth.log.empty' });
});
