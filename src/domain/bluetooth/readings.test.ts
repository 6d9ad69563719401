import fc from 'fast-check';
import { u16 } from './fields';
import { matchAfter, UNMATCHED } from './powerMatch';
import { roleOf } from './roles';
import { readingsFrom } from './sources';
import { STREAM_KINDS, streamAfter } from './streams';
import { CHARACTERISTICS, SERVICES } from './uuids';

/** A device that has sent those packets, each at its second. */
function heard(characteristic, packets, role = 'powerMeter', id = role) {
  const kind = STREAM_KINDS.find(({ uuid }) => uuid === CHARACTERISTICS[characteristic]);
  const stream = packets.reduce(
    (before, [atS, bytes]) =>
      streamAfter(before, kind, Uint8Array.from(bytes), { atMs: atS * 1000, wheelMm: 2000 }),
    {},
  );
  return { id, role, streams: [stream] };
}
const at = (seconds, ...sources) => readingsFrom(sources, seconds * 1000);
const crank = (revs, ticks) => [0x02, ...u16(revs), ...u16(ticks)];
const power = (watts) => [0, 0, watts & 0xff, (watts >> 8) & 0xff];
const cadenceAt = (seconds, packets) => at(seconds, heard('speedCadence', packets)).cadenceRpm;

test('cadence is right across the wrap of both counters, and falls to 0 within 3 s of the last stroke', () => {
  const packets = [
    [0, crank(65_535, 65_000)],
    ...[1, 2, 3, 4, 5, 6].map((second) => [second, crank(1, 824)]),
  ];
  expect(cadenceAt(0, packets.slice(0, 1))).toBeNull();
  expect(cadenceAt(1, packets.slice(0, 2))).toBeCloseTo(90, 0);
  expect(cadenceAt(3.9, packets.slice(0, 4))).toBeCloseTo(90, 0);
  expect(cadenceAt(4, packets.slice(0, 4))).toBe(0);
  expect(cadenceAt(6, packets)).toBe(0);
  expect(cadenceAt(9, packets)).toBeNull();
});

test('the first stroke after a stop is only a baseline, and an impossible cadence is dropped', () => {
  const restart = [
    [0, crank(1, 0)],
    [70, crank(1, 0)],
    [71, crank(2, 300)],
  ];
  expect(cadenceAt(71, restart)).toBe(0);
  const steady = [...restart, [72, crank(3, 1324)]];
  expect(cadenceAt(72, steady)).toBe(60);
  expect(cadenceAt(73, [...steady, [73, crank(40, 2348)]])).toBe(60);
});

test('a power meter’s wheel timer runs twice as fast as a speed sensor’s', () => {
  const turns = (flags) =>
    [0, 1].map((second) => [second, [...flags, second * 5, 0, 0, 0, ...u16(second * 2048)]]);
  expect(at(1, heard('cyclingPower', turns([0x10, 0, 0, 0]))).wheelSpeedMs).toBeCloseTo(10);
  expect(at(1, heard('speedCadence', turns([0x01]))).wheelSpeedMs).toBeCloseTo(5);
});

test('lost skin contact blanks heart rate at once, and negative power is 0', () => {
  expect(
    at(
      1,
      heard('heartRate', [
        [0, [0x06, 140]],
        [1, [0x04, 140]],
      ]),
    ).heartRateBpm,
  ).toBeNull();
  expect(at(0, heard('cyclingPower', [[0, power(-15)]])).powerW).toBe(0);
});

test('a power meter outranks the trainer, unless its bike stands idle or the rider chose otherwise', () => {
  const trainer = heard('cyclingPower', [[20, power(200)]], 'trainer');
  const meter = (...packets) => heard('cyclingPower', packets);
  expect(at(20, trainer, meter([20, power(210)])).powerW).toBe(210);
  expect(at(20, trainer, meter([19, power(210)], [20, power(0)])).powerW).toBe(0);
  expect(at(20, trainer, meter([5, power(210)], [20, power(0)])).powerW).toBe(200);
  expect(readingsFrom([trainer, meter([20, power(210)])], 20_000, { powerW: 'trainer' }).powerW).toBe(200);
});

test.each([
  ['KICKR SNAP 4F1A', [SERVICES.cyclingPower], 'trainer'],
  ['ASSIOMA12345', [SERVICES.cyclingPower, SERVICES.speedCadence], 'powerMeter'],
  ['TICKR X', [SERVICES.speedCadence, SERVICES.heartRate], 'heartRate'],
  ['Tacx HR', [SERVICES.heartRate], 'heartRate'],
  [null, [CHARACTERISTICS.cyclingPower, CHARACTERISTICS.wahooControl], 'trainer'],
  ['Headphones', [], null],
])('tells what %s is', (name, uuids, role) => {
  expect(roleOf(name, uuids)).toBe(role);
});

test('no run of packets gives a negative or endless reading', () => {
  const characteristics = fc.constantFrom(
    'heartRate',
    'bikeData',
    'tacxData',
    'cyclingPower',
    'speedCadence',
  );
  fc.assert(
    fc.property(characteristics, fc.array(fc.uint8Array({ maxLength: 20, size: 'max' })), (name, packets) =>
      Object.values(at(packets.length, heard(name, [...packets.entries()]))).every(
        (value) => value === null || (value >= 0 && Number.isFinite(value)),
      ),
    ),
    { seed: 2, numRuns: 500 },
  );
});

test('no readings make power matching move a target by more than 20%', () => {
  const watts = fc.option(fc.nat(600));
  fc.assert(
    fc.property(fc.array(fc.tuple(watts, watts, fc.nat(90))), (spells) => {
      let match = UNMATCHED;
      for (const [trainerW, meterW, seconds] of spells)
        for (let second = 0; second < seconds; second++) match = matchAfter(match, trainerW, meterW);
      return match.factor >= 0.8 && match.factor <= 1.2;
    }),
    { seed: 3, numRuns: 300 },
  );
});
