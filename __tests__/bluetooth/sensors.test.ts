import { startTestDevice } from '../../dev/testing/testDevice';
import { erg, onTheBench, road } from './bench';

const ALL = ['trainer', 'strap', 'powerMeter', 'speedCadence'];
const linksOf = ({ app }) =>
  Object.fromEntries(app.liveSensors.getState().devices.map(({ role, link }) => [role, link]));

test('a strap that walks out of range goes blank, and comes back without a tap', async () => {
  const { pass, simulator, sensors } = await onTheBench({}, ['strap']);
  await pass(600);
  expect(sensors.current().heartRateBpm).toBe(150);
  simulator.switchedOn.setState({ strap: false });
  await pass(5);
  expect(sensors.current().heartRateBpm).toBeNull();
  await pass(175);
  simulator.rider.setState({ heartRateBpm: 110 });
  simulator.switchedOn.setState({ strap: true });
  await pass(3);
  expect(sensors.current().heartRateBpm).toBe(110);
});

test('on a link that stays up in silence, power is stale after 3 s and heart rate after 5', async () => {
  const { pass, simulator, device } = await onTheBench({ quirk: 'oneByteHeartRate' });
  const shown = () => device.app.liveSensors.getState().readings;
  simulator.hardware.setState({ quirk: 'deadLink' });
  await pass(2);
  expect(shown()).toMatchObject({ powerW: 200, heartRateBpm: 150 });
  await pass(1);
  expect(shown()).toMatchObject({ powerW: null, heartRateBpm: 150 });
  await pass(2);
  expect(shown().heartRateBpm).toBeNull();
});

test('ERG is matched to a power meter that reads high, and winds nothing up when it falls silent', async () => {
  const { aim, pass, simulator, sensors, brake, words } = await onTheBench({ meterRatio: 1.1 }, ALL);
  simulator.rider.setState({ powerW: null });
  await aim(erg(200), 300);
  expect(Math.abs(brake().ergW - 182)).toBeLessThanOrEqual(1);
  expect(Math.abs(sensors.current().powerW - 200)).toBeLessThan(6);
  simulator.switchedOn.setState({ powerMeter: false });
  await pass(120);
  expect(Math.abs(sensors.current().powerW - 200)).toBeLessThan(6);
  expect(
    Math.max(
      ...words()
        .slice(2)
        .map((each) => Number(each.split(' ')[1])),
    ),
  ).toBe(200);
});

test('with the trainer chosen for power, its figure is recorded and ERG is left as it is', async () => {
  const { aim, device, sensors, words } = await onTheBench({ meterRatio: 1.1 }, ALL);
  expect(sensors.current().powerW).toBe(220);
  device.app.sensorSettings.setState({ sources: { powerW: 'sim-ftms' } });
  await aim(erg(200), 60);
  expect([sensors.current().powerW, words().slice(2)]).toEqual([200, ['ERG 200 W']]);
});

test('wheel speed follows the wheel size, and each sensor tells its battery', async () => {
  const { pass, device, sensors } = await onTheBench({}, ALL);
  device.app.sensorSettings.setState({ wheelMm: 1000 });
  await pass(3);
  expect(sensors.current().wheelSpeedMs).toBeCloseTo(3.9, 1);
  expect(device.app.liveSensors.getState().devices.map(({ batteryPct }) => batteryPct)).toEqual([
    null,
    60,
    12,
    85,
  ]);
});

test('devices are remembered, stay unconnected until needed, and outdoors the trainer is left alone', async () => {
  const { pass, device } = await onTheBench({}, ['trainer', 'strap']);
  await device.relaunch();
  await pass(5);
  expect(linksOf(device)).toEqual({ trainer: 'idle', heartRate: 'idle' });
  device.app.sensors.engage('outdoor');
  await pass(0);
  expect(linksOf(device)).toEqual({ trainer: 'idle', heartRate: 'connected' });
});

test('a second trainer takes the place of the first, and a forgotten sensor is heard no more', async () => {
  const { aim, device, simulator, trainer, sensors, brake } = await onTheBench({}, ['trainer', 'strap']);
  simulator.hardware.setState({ model: 'neo' });
  await simulator.pair('trainer');
  device.app.sensorPairing.forget('sim-heartRate');
  await aim(road(3));
  expect(device.app.sensorSettings.getState().devices).toMatchObject([{ name: 'Tacx Neo Sim' }]);
  expect([trainer.status().protocol, brake().gradePct, sensors.current().heartRateBpm]).toEqual([
    'tacx',
    3,
    null,
  ]);
});

test('a screen hands its link to a ride unbroken, but gives it up in the background', async () => {
  const { pass, device, disengage, words } = await onTheBench();
  disengage();
  await pass(2);
  device.app.sensorPairing.hold('indoor');
  await pass(20);
  expect(words()).toEqual(['Request control', 'Start']);
  device.setForeground(false);
  await pass(6);
  expect(device.app.trainer.status().link).toBe('idle');
  device.setForeground(true);
  await pass(0);
  expect(linksOf(device)).toEqual({ trainer: 'connected' });
});

test('a strap is reconnected even while a locked phone’s timers stand still', async () => {
  const outside = await startTestDevice();
  const clock = { ...outside.clock, after: () => () => undefined };
  const { app } = await startTestDevice({ ports: { clock, radio: outside.app.ports.radio } });
  await app.sensorPairing.requestAccess();
  app.sensorPairing.pair({ id: 'sim-heartRate', name: null, services: [] });
  app.sensors.engage('outdoor');
  await outside.clock.advance(0);
  outside.controls.bluetooth.dropLink('strap');
  const heard = [];
  for (let fix = 0; fix < 6; fix++) {
    await outside.clock.advance(1000);
    heard.push(app.sensors.current().heartRateBpm !== null);
  }
  expect(heard).toEqual([false, false, false, false, true, true]);
});

test('left alone, the simulated rider works harder uphill, with a heart that lags', async () => {
  const { aim, pass, simulator, sensors } = await onTheBench({}, ['trainer', 'strap']);
  simulator.rider.setState({ powerW: null, cadenceRpm: null, heartRateBpm: null });
  await aim(road(0), 180);
  const flat = sensors.current();
  await aim(road(6), 5);
  expect(sensors.current().powerW).toBeGreaterThan(flat.powerW + 50);
  expect(sensors.current().heartRateBpm).toBeLessThan(flat.heartRateBpm + 8);
  await pass(90);
  expect(sensors.current().heartRateBpm).toBeGreaterThan(flat.heartRateBpm + 20);
});
