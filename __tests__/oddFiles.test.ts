import { gpxRide, tcxRide } from '../dev/routes/rideFiles';
import { gpxFileOf, road } from '../dev/routes/roads';
import { fileOf } from '../dev/testing/memoryPorts';
import { startTestDevice } from '../dev/testing/testDevice';

const ROWS = Array.from({ length: 1200 }, (_, timeS) => ({
  timeS,
  lat: 47 + (timeS * 8) / 111195,
  lon: 8,
  powerW: 200,
}));
const trackOf = (...args) => gpxRide(...args).match(/<trk>[^]*<\/trk>/)[0];
async function imported(text) {
  const { app } = await startTestDevice();
  await app.rideImport.start([fileOf('a.gpx', text)]);
  return app.db.all('SELECT local_date, max_power_w, avg_hr FROM rides ORDER BY start_at');
}

test('a run in the same GPX file stays out of the ride', async () => {
  const ride = trackOf('2025-03-01T10:00:00Z', ROWS);
  const run = (hour) =>
    trackOf(
      `2025-03-01T${hour}:00:00Z`,
      ROWS.map((row) => ({ ...row, powerW: 380 })),
      'running',
    );
  for (const tracks of [ride + run('11'), run('09') + ride])
    expect(await imported(`<gpx>${tracks}</gpx>`)).toMatchObject([{ max_power_w: 200 }]);
});

test('tracks of different days are different rides', async () => {
  const tracks = ['01', '04'].map((day) => trackOf(`2025-03-${day}T10:00:00Z`, ROWS));
  expect(await imported(`<gpx>${tracks.join('')}</gpx>`)).toMatchObject([
    { local_date: '2025-03-01' },
    { local_date: '2025-03-04' },
  ]);
});

test('255 bpm is no reading', async () => {
  const rows = ROWS.map((row) => ({ ...row, powerW: undefined, heartRate: row.timeS > 600 ? 255 : 140 }));
  expect(await imported(tcxRide('2025-03-01T10:00:00Z', rows))).toMatchObject([{ avg_hr: 140 }]);
});

test('one wild fix does not lengthen a route', async () => {
  const { app } = await startTestDevice();
  const rows = ROWS.map((row) => (row.timeS === 600 ? { ...row, lon: 9 } : row));
  expect(
    (await app.routes.importFile(fileOf('a.gpx', gpxRide('2025-03-01T10:00:00Z', rows)))).distanceM,
  ).toBeCloseTo(9590, -1);
});

test('a bare < in a workout’s description loses no steps', async () => {
  const { app } = await startTestDevice();
  const zwo =
    '<workout_file><name>A</name><description>cadence < 90 and HR <150</description><workout><SteadyState Duration="600" Power="0.88"/></workout></workout_file>';
  expect(
    await app.workouts.importFile(fileOf('a.zwo', zwo)).then(
      (w) => w.steps.length,
      (e) => e.key,
    ),
  ).toBe(1);
});

test('a long, straight dead end stays in a route', async () => {
  const { app } = await startTestDevice();
  const lane = road([{ lengthM: 40 }]);
  const route = await app.routes.importFile(
    gpxFileOf('Pier', [...lane, { ...lane[0], lat: 47.01 }, ...lane.toReversed()]),
  );
  expect(route.distanceM).toBeCloseTo(2223, -1);
});

test('a route with more surface changes than sync can carry is refused', async () => {
  const { app } = await startTestDevice();
  const legs = Array.from({ length: 20_001 }, (_, leg) => ({
    lengthM: 60,
    surface: leg % 2 ? 'gravel' : 'paved',
  }));
  await expect(app.routes.importFile(gpxFileOf('Patchwork', road(legs, { spacingM: 60 })))).rejects.toThrow(
    'routeFiles.tooManySurfaces',
  );
});
