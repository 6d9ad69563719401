import { gzipSync, strToU8, zipSync } from 'fflate';
import { outingOf } from '../dev/routes/outings';
import { fitOf, gpxRide, rowsOf, tcxRide } from '../dev/routes/rideFiles';
import { gpxOf, road } from '../dev/routes/roads';
import { fileOf } from '../dev/testing/memoryPorts';
import { draftOf, ridden } from '../dev/testing/ridden';
import { startTestDevice } from '../dev/testing/testDevice';
import { rideRepository } from '../src/db/repositories/rideRepository';
import { fitNumber } from '../src/domain/formats/fitWriter';
import { rideGpx } from '../src/domain/formats/gpxWriter';
import { encodeRideFit } from '../src/domain/formats/rideFit';
import { samplesFrom } from '../src/domain/samples';
import { explain } from '../src/i18n/explain';
import { countsIn } from '../src/services/rideFiles/importReport';

const START = '2026-06-01T09:00:00Z';
const steady = (seconds, readings = { powerW: 200 }) => rowsOf(ridden([seconds, readings]));
const onDay = (day) => `2026-05-${String(day).padStart(2, '0')}T09:00:00Z`;
const minutes = (count) =>
  Object.fromEntries(
    Array.from({ length: count }, (_, index) => [
      `${index}.tcx`,
      strToU8(tcxRide(onDay(index + 1), steady(60))),
    ]),
  );

let device;
beforeEach(async () => {
  device = await startTestDevice();
});

const storedRides = () => rideRepository.select(device.app.db, 'ORDER BY start_at');
const scored = (samples, facts = {}, start = START) =>
  device.app.rides.preview(draftOf(start, samples, facts));

async function importing(files) {
  await device.app.rideImport.start(Object.entries(files).map(([name, content]) => fileOf(name, content)));
  const { report, phase } = device.app.rideImportState.getState();
  const reasons = Object.fromEntries(
    report.skipped.flatMap(({ names, error }) => names.map((name) => [name, explain(error)])),
  );
  return { ...countsIn(report), report, phase, reasons };
}

test('odd files in an archive never stop the rest', async () => {
  const samples = ridden([90, { powerW: 150 }]);
  const power = steady(60).map(({ timeS }) => [20, timeS, fitNumber(7, 'uint16', 210)]);
  const archive = zipSync({
    'activities/1.fit.gz': gzipSync(encodeRideFit(await scored(samples, {}, onDay(1)), samples)),
    'activities/2.fit': new Uint8Array(0),
    'activities/3.TCX': strToU8(' '.repeat(10) + tcxRide(onDay(3), steady(45))),
    'activities/4.fit': fitOf(
      onDay(4),
      power.flatMap((record) => [record, [20, record[1], fitNumber(3, 'uint8', 140)]]),
    ),
    'activities/5.fit': fitOf(onDay(5), [...power, [34, 60, fitNumber(5, 'uint32', 0)]]),
    '__MACOSX/activities/._5.fit': strToU8('resource fork'),
    'media/summit.jpg': strToU8('a photo'),
  });
  expect(await importing({ 'export.zip': archive })).toMatchObject({
    added: 4,
    skipped: 1,
    reasons: { '2.fit': expect.stringMatching(/empty/) },
    report: { otherFileCount: 1 },
  });
  expect(await storedRides()).toMatchObject([
    { localDate: '2026-05-01', durationS: 90, origin: 'imported', name: 'Morning ride' },
    { localDate: '2026-05-03', durationS: 45 },
    { localDate: '2026-05-04', durationS: 60, avgPowerW: 210, avgHr: 140 },
    { localDate: '2026-05-05', utcOffsetMin: 0 },
  ]);
});

test('a ride imported again in another zone is already there, and a watch’s copy is kept but counts once', async () => {
  const headUnit = tcxRide(START, steady(3600));
  await importing({ 'a.tcx': headUnit });
  device.clock.utcOffsetMin = () => -600;
  expect(await importing({ 'a.tcx': headUnit })).toMatchObject({ added: 0, alreadyThere: 1 });

  const { report } = await importing({
    'watch.tcx': tcxRide('2026-06-01T09:00:40Z', steady(3560, { heartRate: 140 })),
    'second.tcx': tcxRide('2026-06-01T10:05:00Z', steady(600)),
  });
  expect(report).toMatchObject({ overlapping: { names: ['watch.tcx'] }, added: { names: ['second.tcx'] } });
  expect(await storedRides()).toMatchObject([
    { utcOffsetMin: 0 },
    { utcOffsetMin: -600 },
    { utcOffsetMin: -600 },
  ]);
  expect(await rideRepository.countedBetween(device.app.db, '2026-05-30', '2026-06-02')).toHaveLength(2);
});

test('three formats of one ride import as one, which can be deleted and imported again', async () => {
  const { samples, distanceM } = outingOf(1, 3000);
  const files = {
    '2026-06-01_Hill_repeats.fit': encodeRideFit(await scored(samples, { distanceM }), samples),
    'ride.tcx': tcxRide(START, rowsOf(samples)),
    'ride.gpx': gpxRide(START, rowsOf(samples)),
  };
  expect(await importing(files)).toMatchObject({ added: 1, alreadyThere: 2 });
  const [ride] = await storedRides();
  expect(ride.name).toBe('Hill repeats');
  await device.app.rides.remove(ride.id);
  expect(await importing(files)).toMatchObject({ added: 1, alreadyThere: 2 });
});

describe.each([
  ['FIT', encodeRideFit],
  ['GPX', (ride, samples) => [...rideGpx(ride, samples)].join('')],
])('an exported %s file', (_, encode) => {
  const { samples: whole, distanceM } = outingOf(2, 3000);
  // A slow first fix, a tunnel and a power dropout.
  const samples = samplesFrom(
    rowsOf(whole).map((row, index) => ({
      ...row,
      ...(index < 5 || (index >= 30 && index < 50) ? { lat: null, lon: null } : {}),
      powerW: index === 80 || index === 81 ? null : row.powerW,
      trackBreak: index === 50,
    })),
  );
  const laps = [{ index: 0, startS: 0, endS: 100, label: 'none' }];

  test.each([
    ['outdoor', 'gravel'],
    ['outdoor', 'ebike'],
    ['indoor', 'road'],
  ])('of an %s %s ride imports again to the same figures', async (kind, type) => {
    const name = 'Mill & <Pond>';
    const ride = await scored(samples, {
      name,
      kind,
      type,
      laps,
      distanceM: Math.round(distanceM),
      gainM: 31,
      utcOffsetMin: 330,
    });
    await importing({ [name]: encode(ride, samples) });
    const [again] = await storedRides();
    expect(again).toEqual({ ...ride, id: again.id, origin: 'imported' });
    expect(await device.app.rides.samples(again.id)).toEqual({ ...samples, elevationM: expect.anything() });
  });
});

test('each file that is skipped has its reason', async () => {
  const walk = road([{ lengthM: 100 }], { spacingM: 1.5 }).map((point, timeS) => ({ ...point, timeS }));
  const fit = fitOf(START, [
    ...steady(60).map(({ timeS }) => [20, timeS, fitNumber(7, 'uint16', 200)]),
    [18, 60, fitNumber(5, 'enum', 2)],
  ]);
  const expected = {
    'run.tcx': [tcxRide(START, steady(60), 'Running'), /another sport: running/],
    'other.tcx': [tcxRide(START, walk, 'Other'), /not marked as cycling/],
    'route.gpx': [gpxOf('Planned', walk), /import it in Routes/],
    'cut.tcx': [tcxRide(START, steady(60)).slice(0, 2000), /cut off/],
    'notes.txt': ['Rode to the lake', /not a FIT, TCX or GPX/],
    'flipped.fit': [fit.with(-1, fit.at(-1) ^ 1), /damaged/],
    'endless.tcx': [tcxRide(onDay(1), [{ timeS: 0 }, { timeS: 11 * 86_400 }]), /more than 10 days/],
    'future.tcx': [tcxRide('2046-01-01T00:00:00Z', steady(60)), /future/],
    'cut.zip': [zipSync(minutes(2)).subarray(0, 500), /cut off/],
    'photos.zip': [zipSync({ 'a.jpg': strToU8('a') }), /holds no FIT/],
  };
  const column = (pick) =>
    Object.fromEntries(Object.entries(expected).map(([name, row]) => [name, pick(row)]));
  const { reasons } = await importing(column(([content]) => content));
  expect(reasons).toEqual(column(([, reason]) => expect.stringMatching(reason)));
  expect(await storedRides()).toEqual([]);
});

test('a file over the limit is refused without being read', async () => {
  const read = jest.fn(async () => strToU8('<gpx'));
  await device.app.rideImport.start([{ name: 'huge.gpx', sizeBytes: 101 * 2 ** 20, read }]);
  expect(explain(device.app.rideImportState.getState().report.skipped[0].error)).toMatch(/more than 100 MB/);
  expect(read.mock.calls).toEqual([[0, 4]]);
});

test('a FIT file that stops early is added as far as it goes, and reported', async () => {
  const samples = ridden([600, { powerW: 200 }]);
  const fit = encodeRideFit(await scored(samples), samples);
  const { report } = await importing({ 'flat battery.fit': fit.subarray(0, 2203) });
  expect(report.unfinished.names).toEqual(['flat battery.fit']);
  expect(await storedRides()).toMatchObject([{ durationS: expect.closeTo(300, -1), avgPowerW: 200 }]);
});

test('ZIP files inside a ZIP file are opened, whether packed or stored', async () => {
  const { '0.tcx': first, ...rest } = minutes(4);
  const archive = zipSync({
    'part1.zip': zipSync({ 'first.tcx': first }),
    'part2.zip': [zipSync(rest), { level: 0 }],
  });
  expect(await importing({ 'account.zip': archive })).toMatchObject({ added: 4, skipped: 0 });
});

test('a cancelled import keeps what it added, and carries on when repeated', async () => {
  const files = { 'export.zip': zipSync(minutes(8)) };
  const shares = [];
  const stop = device.app.rideImportState.subscribe(({ report, share }) => {
    shares.push(share);
    if (report.added.count === 3) device.app.rideImport.cancel();
  });
  expect(await importing(files)).toMatchObject({ phase: 'cancelled', added: 3, skipped: 0 });
  expect(shares.at(-1)).toBeCloseTo(2 / 8, 1);
  stop();
  expect(await importing(files)).toMatchObject({ phase: 'finished', added: 5, alreadyThere: 3 });
  expect(device.isKeptAwake()).toBe(false);
});

test('files handed in during an import join it', async () => {
  const { '0.tcx': first, ...rest } = minutes(3);
  const [outcome] = await Promise.all([importing({ first }), importing(rest)]);
  expect(outcome).toMatchObject({ added: 3 });
});

test('a full disk ends the import', async () => {
  device.disk.beforeStatement = (statement) => {
    if (statement.includes('INTO ride_samples')) throw new Error('database or disk is full');
  };
  expect(await importing(minutes(3))).toMatchObject({ phase: 'storageFull', added: 0 });
  expect(await storedRides()).toEqual([]);
});
