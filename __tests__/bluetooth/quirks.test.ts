import { QUIRKS } from '../../dev/bluetooth/quirks';
import { encodeFtms } from '../../src/domain/bluetooth/ftms';
import { CHARACTERISTICS } from '../../src/domain/bluetooth/uuids';
import { erg, exportedLog, onTheBench, road } from './bench';

/** What `look` gives at each of the next seconds, without repeats. */
async function seenOver({ pass }, seconds, look) {
  const seen = [];
  for (let second = 0; second < seconds; second++) {
    await pass(1);
    if (seen.at(-1) !== look()) seen.push(look());
  }
  return seen;
}

async function readsSteadily({ pass, sensors }) {
  for (let second = 0; second < 12; second++) {
    await pass(1);
    expect(sensors.current()).toMatchObject({
      powerW: 200,
      cadenceRpm: 90,
      wheelSpeedMs: expect.closeTo(8.21, 1),
    });
  }
}

async function followsTheRoad({ aim, brake, trainer }) {
  await aim(road(5, 'gravel'), 4);
  expect(brake()).toMatchObject({ gradePct: 5, crr: 0.008 });
  expect(trainer.status()).toMatchObject({ link: 'connected', problem: null });
}

async function waitsForItsServices(bench) {
  await bench.powerCycle();
  const look = () => `${bench.trainer.status().link} ${bench.trainer.status().protocol}`;
  expect(await seenOver(bench, 7, look)).toEqual(['lost null']);
  expect(await seenOver(bench, 3, look)).toEqual(['connected ftms']);
  await followsTheRoad(bench);
}

const heartRates = (bench) => seenOver(bench, 4, () => bench.sensors.current().heartRateBpm);

const EXPECTATIONS = {
  speedAlone: readsSteadily,
  alternatingPower: readsSteadily,
  extraBytes: readsSteadily,
  distanceFirst: readsSteadily,
  falseFeatures: readsSteadily,
  silentUntilStarted: readsSteadily,
  needsDrag: followsTheRoad,
  vendorOnly: followsTheRoad,
  lateService: waitsForItsServices,
  emptyDiscovery: waitsForItsServices,

  async shortPackets(bench) {
    await readsSteadily(bench);
    expect((await exportedLog(bench.device)).match(/fewer bytes/g)).toHaveLength(1);
  },

  async zeroHeartRate(bench) {
    expect(await heartRates(bench)).toEqual([null]);
    await bench.simulator.pair('strap');
    bench.device.app.sensorSettings.setState({ sources: { heartRateBpm: 'sim-ftms' } });
    expect(await heartRates(bench)).toEqual([150]);
  },

  async bareStatus({ aim, words }) {
    await aim(erg(210), 5);
    expect(words()).toEqual(['Request control', 'Start', 'ERG 210 W']);
  },

  async wideResistance({ device, disengage, pass }) {
    disengage();
    await pass(6);
    const results = [];
    const link = await device.app.ports.radio.connect('sim-ftms', () => undefined);
    await link.subscribe(CHARACTERISTICS.controlPoint, (reply) => results.push(reply[2]));
    for (const bytes of [[0x00], [0x04, 50], encodeFtms({ op: 'targetResistance', level: 5 })])
      await link.write(CHARACTERISTICS.controlPoint, Uint8Array.from(bytes));
    expect(results).toEqual([1, 3, 1]);
  },

  async slowGrant(bench) {
    await bench.aim(road(2), 1.4);
    expect(bench.words()).toEqual(['Request control']);
    await followsTheRoad(bench);
  },

  async mutedByControl(bench) {
    await bench.pass(13);
    await readsSteadily(bench);
    expect(bench.trainer.status()).toMatchObject({ link: 'connected', problem: 'readOnly' });
    expect(bench.words()).toEqual(['Request control', 'Start']);
  },

  async neverGrants(bench) {
    bench.trainer.setTarget(erg(200));
    await readsSteadily(bench);
    expect(bench.trainer.status().problem).toBe('unanswered');
    expect(new Set(bench.words())).toEqual(new Set(['Request control']));
  },

  async zeroFeatures(bench) {
    await readsSteadily(bench);
    expect([bench.trainer.status().problem, bench.words()]).toEqual(['noControl', []]);
  },

  async deadLink(bench) {
    const { simulator, pass, trainer } = bench;
    simulator.hardware.setState({ quirk: null });
    await pass(5);
    simulator.hardware.setState({ quirk: 'deadLink' });
    expect(await seenOver(bench, 9, () => trainer.status().link)).toEqual(['connected']);
    expect(await seenOver(bench, 30, () => trainer.status().link)).toEqual(['lost']);
    simulator.hardware.setState({ quirk: null });
    await followsTheRoad(bench);
  },

  async unansweredSimMode(bench) {
    await followsTheRoad(bench);
    expect(await seenOver(bench, 10, () => bench.trainer.status().problem)).toEqual([null]);
    await bench.aim(road(2, 'dirt'), 0.5);
    expect(bench.brake()).toMatchObject({ gradePct: 2, crr: 0.01 });
  },

  async lateErgReplies({ aim, pass, words, trainer }) {
    for (const watts of [100, 110, 120, 130, 140, 140, 140, 140]) await aim(erg(watts), 1);
    await pass(10);
    expect(words()).toEqual(['Unlock', 'ERG 100 W', 'ERG 120 W', 'ERG 140 W']);
    expect(trainer.status().problem).toBeNull();
  },

  async frozenCrank({ pass, sensors }) {
    await pass(3);
    expect(sensors.current()).toMatchObject({ powerW: 200, cadenceRpm: 0 });
  },

  async wheelCountResets(bench) {
    await bench.pass(60);
    bench.simulator.dropLink('trainer');
    const speed = () => bench.sensors.current().wheelSpeedMs?.toFixed(1) ?? null;
    expect(await seenOver(bench, 8, speed)).toEqual([null, '8.2']);
  },

  async noCadence({ aim, sensors, brake }) {
    await aim(erg(260), 10);
    expect(sensors.current()).toMatchObject({ powerW: 200, cadenceRpm: null });
    expect(brake().ergW).toBe(260);
  },

  async oneByteHeartRate(bench) {
    bench.simulator.rider.setState({ heartRateBpm: 94 });
    expect(await heartRates(bench)).toEqual([94]);
  },

  async varyingIntervals(bench) {
    await bench.simulator.pair('strap');
    expect(await heartRates(bench)).toEqual([150]);
  },

  async strictChecksum({ aim, writes, brake }) {
    await aim(erg(181));
    expect([writes().at(-1).hex.slice(-2), brake().ergW]).toEqual(['FF', 181]);
  },
};

describe('copes with a quirk of real devices', () => {
  for (const [quirk, { model, title }] of Object.entries(QUIRKS))
    test(title, async () => EXPECTATIONS[quirk](await onTheBench({ model, quirk })));
});
