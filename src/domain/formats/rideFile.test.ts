import fc from 'fast-check';
import { gzipSync } from 'fflate';
import { damaged } from '../../../dev/routes/damage';
import { outingOf } from '../../../dev/routes/outings';
import { fitOf, gpxRide, rowsOf, tcxRide } from '../../../dev/routes/rideFiles';
import { road } from '../../../dev/routes/roads';
import { draftOf, ridden } from '../../../dev/testing/ridden';
import { Refusal } from '../../utils/refusal';
import { runToEnd } from '../../utils/sliced';
import { rideFrom } from '../activity/importedRide';
import { sportFrom } from '../activity/sport';
import { measureRide } from '../metrics/rideMetrics';
import { readFit } from './fitReader';
import { fitNumber, fitTime } from './fitWriter';
import { readRideFile } from './rideFile';
import { encodeRideFit } from './rideFit';

const START = '2026-06-01T09:00:00Z';
const BASIS = { ftpW: 250, riderMaxHr: 190, isEbike: false };
const { samples: OUTING } = outingOf(3, 1500);
const AT_10_MS = road([{ lengthM: 3000 }], { spacingM: 10 }).map((point, timeS) => ({
  ...point,
  timeS,
  powerW: 200,
}));

const activitiesIn = (content) => runToEnd(readRideFile(new Uint8Array(Buffer.from(content))));
function read(content) {
  const { facts, samples, name } = rideFrom(activitiesIn(content)[0]);
  return { ...facts, ...measureRide(samples, BASIS), samples, name };
}
const fitFor = (samples, facts = {}) =>
  encodeRideFit(
    { ...draftOf(START, samples).facts, ...BASIS, ...measureRide(samples, BASIS), ...facts },
    samples,
  );

describe.each([
  ['GPX', gpxRide(START, rowsOf(OUTING))],
  ['TCX', tcxRide(START, rowsOf(OUTING))],
])('a %s ride reads the same', (_, text) => {
  test.each([
    ['in UTF-16 with CRLF', Buffer.from(`\ufeff${text.replaceAll('\n', '\r\n')}`, 'utf16le')],
    ['in Latin-1', Buffer.from(text.replace('UTF-8', 'ISO-8859-1'), 'latin1')],
    ['with local times', text.replaceAll('T09', 'T11').replaceAll('.000Z', '+02:00')],
    ['with a spaced, compact offset', text.replaceAll('T09', ' 04').replaceAll('.000Z', ' -0500')],
    ['with no zone', text.replaceAll('.000Z', '')],
    ['with microseconds', text.replaceAll('.000Z', '.000000z')],
    ['with compact dates', text.replace(/2026-06-01T09:(\d\d):/g, '20260601T09$1')],
    ['with decimal commas', text.replace(/(\d)\.(\d)/g, '$1,$2')],
  ])('%s', (_variant, content) => expect(read(content)).toEqual(read(text)));
});

test('a recording made every few seconds is filled to one sample a second', () => {
  const ride = read(
    gpxRide(
      START,
      AT_10_MS.filter(({ timeS }) => timeS % 6 === 0),
    ),
  );
  expect(ride).toMatchObject({ durationS: 301, movingS: 301, npW: 200, distanceM: expect.closeTo(3000, 0) });
  expect(ride.curve.at(-1)).toBe(200);
});

test('a strap that is logged every five seconds covers the whole ride', () => {
  const rows = AT_10_MS.map((row) => ({ ...row, heartRate: row.timeS % 5 === 0 ? 140 : null }));
  expect(read(gpxRide(START, rows)).hrZoneS).toEqual([0, 0, 301, 0, 0]);
});

test('a tunnel keeps its time and distance without a line, and a train ride keeps neither', () => {
  const ends = AT_10_MS.filter(({ timeS }) => timeS <= 100 || timeS >= 160);
  const tunnel = read(gpxRide(START, ends));
  expect(tunnel).toMatchObject({ durationS: 301, distanceM: expect.closeTo(3000, 0), maxSpeedMs: 10 });
  expect(tunnel.samples.trackBreak.indexOf(1)).toBe(160);
  const train = read(
    gpxRide(
      START,
      ends.map((row) => ({ ...row, timeS: row.timeS + (row.timeS > 100 ? 900 : 0) })),
    ),
  );
  expect(train).toMatchObject({ durationS: 242, elapsedS: 1201, distanceM: expect.closeTo(2400, 0) });
});

test('distance that starts again at each lap adds up, and a point from a wrong clock is dropped', () => {
  const rows = AT_10_MS.map(({ timeS }) => ({ timeS, distanceM: ((timeS % 100) + 1) * 10 }));
  expect(read(tcxRide(START, [{ timeS: -2e8 }, ...rows]))).toMatchObject({
    startAt: Date.parse(START),
    distanceM: 3010,
  });
});

test('one wild distance reading adds nothing', () => {
  const rows = AT_10_MS.map(({ timeS }) => ({ timeS, distanceM: timeS === 150 ? 4e7 : timeS * 10 }));
  expect(read(tcxRide(START, rows)).distanceM).toBe(2980);
});

test('only the bike leg of a triathlon is a ride', () => {
  const records = AT_10_MS.map(({ timeS }) => [20, timeS, fitNumber(7, 'uint16', timeS < 200 ? 220 : 400)]);
  const session = (startS, sport) => [
    18,
    301,
    fitTime(2, Date.parse(START) + startS * 1000),
    fitNumber(5, 'enum', sport),
  ];
  const file = fitOf(START, [...records, session(0, 2), session(200, 1)]);
  expect(read(file)).toMatchObject({ durationS: 200, maxPowerW: 220 });
  expect(() => rideFrom(activitiesIn(file)[1])).toThrow('rideFiles.otherSport');
});

test.each([
  ['EMountainBikeRide', { type: 'ebike' }],
  ['e_biking', { type: 'ebike' }],
  ['mountain_biking', { type: 'mtb' }],
  ['fitness_equipment indoor_cycling', { kind: 'indoor', isDoubtful: false }],
  ['VirtualRide', { kind: 'indoor', isDoubtful: false }],
  ['motorcycling', { isCycling: false }],
  ['9', { isCycling: false, name: 'running' }],
])('the sport "%s" is understood', (label, expected) => expect(sportFrom(label)).toMatchObject(expected));

test.each([
  [{ kind: 'indoor', type: 'gravel' }, OUTING, ['cycling', 'virtual_activity']],
  [{ kind: 'indoor' }, ridden([60, { powerW: 200 }]), ['cycling', 'indoor_cycling']],
  [{ type: 'mtb', isEbike: true }, OUTING, ['e_biking', 'e_bike_mountain']],
])('the FIT file of %j names its sport, and is the same each time', (facts, samples, expected) => {
  const [{ sport, sub_sport: subSport }] = readFit(fitFor(samples, facts)).messages.sessions;
  expect([sport, subSport]).toEqual(expected);
  expect(fitFor(samples, facts)).toEqual(fitFor(samples, facts));
});

test('a FIT file sums up its session and each lap', () => {
  const samples = ridden([60, { powerW: 200, heartRate: 140, cadence: 90, speedMs: 10, distanceM: 600 }]);
  const { sessions, laps } = readFit(fitFor(samples, { distanceM: 600 })).messages;
  const summary = {
    total_timer_time: 60,
    total_moving_time: 60,
    total_distance: 600,
    total_work: 12_000,
    avg_speed: 10,
    max_speed: 10,
    avg_heart_rate: 140,
    max_heart_rate: 140,
    avg_cadence: 90,
    avg_power: 200,
    max_power: 200,
    normalized_power: 200,
    sub_sport: 'road',
  };
  expect([...laps, ...sessions]).toMatchObject([
    summary,
    { ...summary, intensity_factor: 0.8, threshold_power: 250 },
  ]);
});

test.each([
  ['FIT', fitFor(OUTING)],
  ['unfinished FIT', fitFor(OUTING).subarray(0, -2)],
  ['GPX', Buffer.from(gpxRide(START, rowsOf(OUTING).slice(0, 40)))],
  ['TCX', Buffer.from(tcxRide(START, rowsOf(OUTING).slice(0, 40)))],
  ['gzip', gzipSync(fitFor(OUTING), { mtime: 0 })],
])('a damaged %s file gives a sound ride or a refusal', (_, original) => {
  const holds = (bytes) => {
    try {
      const { samples, durationS, elapsedS, distanceM, gainM, tss } = read(bytes);
      const isInOrder = samples.timeS.every((timeS, row) => row === 0 || timeS > samples.timeS[row - 1]);
      return isInOrder && durationS <= elapsedS && [distanceM, gainM, tss].every(Number.isFinite);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }
  };
  fc.assert(fc.property(damaged(original), holds), { seed: 1, numRuns: 150 });
});
