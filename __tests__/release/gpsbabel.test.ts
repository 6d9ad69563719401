import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { outingOf } from '../../dev/routes/outings';
import { rowsOf } from '../../dev/routes/rideFiles';
import { courseOf } from '../../dev/routes/roads';
import { SAMPLE_ROUTES } from '../../dev/routes/sampleRoutes';
import { draftOf } from '../../dev/testing/ridden';
import { startTestDevice } from '../../dev/testing/testDevice';
import { rideGpx, routeGpx } from '../../src/domain/formats/gpxWriter';
import { encodeRideFit } from '../../src/domain/formats/rideFit';

const folder = mkdtempSync(join(tmpdir(), 'cobblewatt-gpsbabel-'));
afterAll(() => rmSync(folder, { recursive: true }));

function pointsByGpsbabel(format, content) {
  const path = join(folder, format);
  writeFileSync(path, content);
  const table = execFileSync('gpsbabel', ['-t', '-i', format, '-f', path, '-o', 'unicsv,utc=0', '-F', '-'], {
    encoding: 'utf8',
  });
  const [names, ...rows] = table
    .trim()
    .split(/\r?\n/)
    .map((line) => line.split(','));
  return rows.map((cells) => {
    const cell = (name) => cells[names.indexOf(name)];
    const figures = Object.fromEntries(names.map((name) => [name, Number(cell(name))]));
    return { ...figures, at: Date.parse(`${cell('Date')} ${cell('Time')} UTC`) };
  });
}

const placeOf = (lat, lon, elevationM) => ({
  Latitude: expect.closeTo(lat, 5),
  Longitude: expect.closeTo(lon, 5),
  Altitude: expect.closeTo(elevationM, 0),
});

test('gpsbabel reads every second of an exported ride as it was recorded', async () => {
  const { app } = await startTestDevice();
  const { samples, distanceM } = outingOf(1, 8000);
  const ride = await app.rides.preview(
    draftOf('2026-06-01T09:00:00Z', samples, { name: '<Mill> & "Pond"', distanceM }),
  );
  const inBoth = ({ timeS, lat, lon, elevationM, heartRate, cadence }) => ({
    ...placeOf(lat, lon, elevationM),
    at: ride.startAt + timeS * 1000,
    Heartrate: heartRate,
    Cadence: cadence,
  });
  expect(pointsByGpsbabel('garmin_fit', encodeRideFit(ride, samples))).toMatchObject(
    rowsOf(samples).map((row) => ({ ...inBoth(row), Power: row.powerW, Speed: row.speedMs })),
  );
  expect(pointsByGpsbabel('gpx', [...rideGpx(ride, samples)].join(''))).toMatchObject(
    rowsOf(samples).map(inBoth),
  );
});

test('gpsbabel reads every point of an exported route', () => {
  const points = SAMPLE_ROUTES[0].points();
  expect(pointsByGpsbabel('gpx', [...routeGpx(courseOf(points))].join(''))).toMatchObject(
    points.map(({ lat, lon, elevationM }) => placeOf(lat, lon, elevationM)),
  );
});
