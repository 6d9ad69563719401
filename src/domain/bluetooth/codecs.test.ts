import fc from 'fast-check';
import { decodeFec, encodeFec } from './fec';
import { spacedHex } from './fields';
import {
  decodeBikeData,
  decodeFeature,
  decodeFtmsResponse,
  decodeMachineStatus,
  decodeRange,
  encodeFtms,
} from './ftms';
import { decodeBattery, decodeCyclingPower, decodeHeartRate, decodeSpeedCadence } from './sensorPackets';
import { decodeWahooResponse, encodeWahoo } from './wahoo';

/** Each argument is one field, as it is on the wire. */
const packet = (...fields: string[]) => new Uint8Array(Buffer.from(fields.join(''), 'hex'));
const simulation = (gradePct, crr) =>
  encodeFtms({ op: 'simulation', windMps: 0, gradePct, crr, cwKgM: 0.51 });

test.each([
  ['a grade that floating point leaves just short', simulation(1.15, 0.008), '11 00 00 73 00 50 33'],
  ['a descent', simulation(-3, 0.012), '11 00 00 D4 FE 78 33'],
  ['values beyond their fields', simulation(-999, 1), '11 00 00 00 80 FF 33'],
  ['an FTMS power target', encodeFtms({ op: 'targetPower', powerW: 300 }), '05 2C 01'],
  ['a Wahoo descent', encodeWahoo({ op: 'grade', gradePct: -25 }), '46 00 60'],
  ['a Wahoo power target', encodeWahoo({ op: 'erg', powerW: 300 }), '42 2C 01'],
  [
    'a bike heavy enough to fill its top byte, on an odd wheel',
    encodeFec({ op: 'userConfig', riderKg: 80, bikeKg: 13.05, wheelDiameterMm: 673 }).subarray(4, 12),
    '37 40 1F FF 53 10 43 00',
  ],
])('encodes %s', (_, bytes, expected) => {
  expect(spacedHex(bytes)).toBe(expected);
});

test('bike data has half-rpm cadence, a three-byte distance, signed power and unavailable energy', () => {
  expect(
    decodeBikeData(packet('5403', 'b80b', 'ab00', 'a08601', 'fbff', '0a00', 'ffff', 'ff', '8c')),
  ).toEqual({
    moreData: false,
    speedKmh: 30,
    cadenceRpm: 85.5,
    distanceM: 100_000,
    powerW: -5,
    energyKcal: 10,
    heartRateBpm: 140,
  });
});

test('a power meter’s counters are found behind its balance and torque', () => {
  expect(
    decodeCyclingPower(packet('3500', '2c01', '62', '4000', 'feffffff', '0008', '0a00', '0004')),
  ).toEqual({
    powerW: 300,
    balancePct: 49,
    torqueNm: 2,
    wheelRevs: 2 ** 32 - 2,
    wheelTime: 2048,
    crankRevs: 10,
    crankTime: 1024,
  });
});

test('a strap’s intervals are found behind a wide rate and its energy', () => {
  expect(decodeHeartRate(packet('1f', '9600', '1000', '9a01'))).toEqual({
    bpm: 150,
    contact: true,
    energyKj: 16,
    rr1024: [410],
  });
});

test('FE-C power shares a byte with the status, and survives a bad checksum', () => {
  expect(decodeFec(packet('a4094e05', '19', '01', '5a', '0000', '2c41', '30', '00'))).toMatchObject({
    checksumOk: false,
    cadenceRpm: 90,
    powerW: 300,
    trainerStatus: 4,
    state: 3,
  });
});

test('no bytes make a decoder throw, or give a number that is not finite', () => {
  const decoders = [
    decodeBikeData,
    decodeFeature,
    decodeFtmsResponse,
    decodeMachineStatus,
    decodeRange,
    decodeFec,
    decodeWahooResponse,
    decodeBattery,
    decodeCyclingPower,
    decodeHeartRate,
    decodeSpeedCadence,
  ];
  const openings = fc.constantFrom('', '', '80', '801301', '12', 'a4094e0510', 'a4094e0519', 'a4094e0547');
  fc.assert(
    fc.property(openings, fc.uint8Array({ maxLength: 34, size: 'max' }), (opening, rest) =>
      decoders
        .flatMap((decode) => Object.values(decode(Uint8Array.of(...packet(opening), ...rest))).flat())
        .every((value) => typeof value === 'boolean' || Number.isFinite(value)),
    ),
    { seed: 1, numRuns: 3000 },
  );
});
