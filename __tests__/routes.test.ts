import fc from 'fast-check';
import { gpxOf, road } from '../dev/routes/roads';
import { SAMPLE_ROUTES } from '../dev/routes/sampleRoutes';
import { damaged } from '../dev/routes/damage';
import { fileOf } from '../dev/testing/memoryPorts';
import { draftOf } from '../dev/testing/ridden';
import { startTestDevice } from '../dev/testing/testDevice';
import { routeGpx } from '../src/domain/formats/gpxWriter';
import { encodeRideFit } from '../src/domain/formats/rideFit';
import { samplesFrom } from '../src/domain/samples';
import { explain } from '../src/i18n/explain';
import { Refusal } from '../src/utils/refusal';

const HILL = road([{ lengthM: 1000, gradePct: 5 }], { spacingM: 100 });
const GPX = gpxOf('Côte & Café', HILL);

const trackOf = (details, after = '') =>
  `<gpx><trk><trkseg>${HILL.map(({ lat, lon }, index) => `<trkpt lat="${lat}" lon="${lon}">${details[index] ?? ''}</trkpt>`).join('')}${after}</trkseg></trk></gpx>`;
const spansOf = ({ surfaces }) => surfaces.map(({ endM, surface }) => `${surface} ${Math.round(endM)}`);

let device;
const importing = (content, options?) =>
  device.app.routes.importFile(fileOf('From the file.gpx', content), options);
beforeEach(async () => {
  device = await startTestDevice();
});

describe('importing', () => {
  test.each([
    ['as written', GPX],
    ['with a byte-order mark and CRLF', `\ufeff${GPX.replaceAll('\n', '\r\n')}`],
    ['in UTF-16', Buffer.from(`\ufeff${GPX}`, 'utf16le')],
    ['in Latin-1', Buffer.from(GPX.replace('UTF-8', 'ISO-8859-1'), 'latin1')],
    [
      'with loose spacing and a bare ampersand',
      `  \n${GPX.replace(/(lat|lon)=/g, '$1 = ').replace('&#38;', '&')}`,
    ],
    ['with decimal commas', GPX.replace(/(\d)\.(\d\d)/g, '$1,$2')],
    ['with a namespace prefix', GPX.replace(/<(\/?)(\w)/g, '<$1ns2:$2')],
    ['with a point commented out', GPX.replace('<trkseg>', '<trkseg><!-- <trkpt lat="1" lon="1"/> -->')],
    ['as a route', GPX.replace(/<\/?trkseg>/g, '').replaceAll('trk', 'rte')],
  ])('a GPX file reads the same %s', async (_, content) => {
    expect(await importing(content)).toMatchObject({
      name: 'Côte & Café',
      distanceM: expect.closeTo(1000, 1),
      gainM: 50,
    });
  });

  test.each([
    ['over 20 MB', Buffer.alloc(20 * 2 ** 20 + 1), /over 20 MB/],
    ['that is empty', '', /empty/],
    ['that is cut off', GPX.slice(0, -40), /cut off/],
    ['that is a web page', '<!DOCTYPE html><html><body>Sign in</body></html>', /not a GPX file/],
    ['with crossed tags', GPX.replace('</ele>', '</name>'), /damaged/],
    ['with a style that never closes', '<gpx version="1.1"><style></gpx>', /damaged/],
    ['with endless nesting', `<gpx>${'<a>'.repeat(100_000)}</gpx>`, /damaged/],
    ['with only waypoints', '<gpx><wpt lat="47" lon="8"/><wpt lat="48" lon="8"/></gpx>', /^No track found$/],
    ['with nothing in its root', '<gpx version="1.1"/>', /^No track found$/],
    ['with one point', gpxOf('Dot', HILL.slice(0, 1)), /^No track found$/],
    ['with impossible coordinates', GPX.replaceAll('lat="47', 'lat="147'), /impossible coordinates/],
    [
      'that circles the globe',
      gpxOf(
        'Far',
        [0, 120, -120, 0].map((lon) => ({ lat: 1, lon })),
      ),
      /25,000 km/,
    ],
  ])('a file %s is refused with its own message', async (_, content, message) => {
    expect(await importing(content).catch(explain)).toMatch(message);
    expect(await device.app.routes.list()).toEqual([]);
  });

  test('a stray fix is passed over', async () => {
    const strays = [
      { lat: 0, lon: 0 },
      { lat: 999, lon: 8 },
    ];
    const route = await importing(gpxOf('Strays', [...HILL.slice(0, 5), ...strays, ...HILL.slice(5)]));
    expect(route.distanceM).toBeCloseTo(1000, 1);
  });

  test('BRouter’s way tags hold until the next ones, and a nameless route takes its file’s name', async () => {
    const way = (tags) => `<extensions><brouter:way>highway=track ${tags}</brouter:way></extensions>`;
    const route = await importing(
      trackOf({
        1: way('surface=concrete:plates'),
        4: way('surface=sett'),
        9: way('cycleway:surface=asphalt'),
      }),
    );
    expect(spansOf(route)).toEqual(['paved 300', 'cobbles 800', 'unknown 1000']);
    expect(route.name).toBe('From the file');
  });

  test('OsmAnd’s tables give surfaces', async () => {
    const tables = `<extensions><osmand:route><segment length="5" types="0,2"/><segment length="7" types="1"/></osmand:route>
      <osmand:types><type t="highway" v="track"/><type t="surface" v="mud"/><type t="surface" v="Compacted"/></osmand:types></extensions>`;
    expect(spansOf(await importing(trackOf({}, tables)))).toEqual(['gravel 400', 'dirt 1000']);
  });

  test('a service’s surfaces may leave gaps', async () => {
    const surfaces = [{ startM: 300, endM: 1200, surface: 'gravel' }];
    const route = await importing(GPX, { source: 'service', externalId: '7', surfaces });
    expect(spansOf(route)).toEqual(['unknown 300', 'gravel 1000']);
  });

  test('a TCX course imports without its cues', async () => {
    const position = ({ lat, lon }) =>
      `<Position><LatitudeDegrees>${lat}</LatitudeDegrees><LongitudeDegrees>${lon}</LongitudeDegrees></Position>`;
    const track = HILL.map(
      (point) =>
        `<Trackpoint>${position(point)}<AltitudeMeters>${point.elevationM}</AltitudeMeters></Trackpoint>`,
    );
    const route =
      await importing(`<TrainingCenterDatabase><Courses><Course><Name>Hill</Name><Track>${track.join('')}</Track>
      <CoursePoint>${position({ lat: 40, lon: 3 })}</CoursePoint></Course></Courses></TrainingCenterDatabase>`);
    expect(route).toMatchObject({ name: 'Hill', distanceM: expect.closeTo(1000, 1), gainM: 50 });
  });

  test('a damaged file gives a sound route or a refusal', async () => {
    const holds = async (bytes) => {
      const outcome = await importing(bytes).catch((error) => error);
      if (outcome instanceof Refusal) return;
      const { segments } = await device.app.routes.course(outcome.id);
      expect(
        [outcome.distanceM, outcome.gainM, ...segments.map(({ gradePct }) => gradePct)].every(
          Number.isFinite,
        ),
      ).toBe(true);
    };
    await fc.assert(fc.asyncProperty(damaged(Buffer.from(GPX)), holds), { seed: 1, numRuns: 300 });
  });
});

test('marks and a new name survive a relaunch, and an export imports to the same route', async () => {
  const [{ name, points }] = SAMPLE_ROUTES;
  const { id } = await importing(gpxOf(name, points().slice(0, 300), points().slice(350)));
  await device.app.routes.markSurface(id, { startM: 4111, endM: 4567, surface: 'cobbles' });
  await device.app.routes.rename(id, '<b>"Mills" & 🚲</b>');
  await device.relaunch();
  const course = await device.app.routes.course(id);
  expect(new Set(course.segments.map(({ surface }) => surface)).size).toBe(4);
  expect(spansOf(course.route)).toEqual(expect.arrayContaining(['paved 4111', 'cobbles 4567']));

  const again = await importing([...routeGpx(course)].join(''));
  expect(again).toMatchObject({
    name: '<b>"Mills" & 🚲</b>',
    gainM: expect.closeTo(course.route.gainM, 1),
    surfaces: course.route.surfaces.map(({ endM, surface }) => ({ endM: expect.closeTo(endM, 1), surface })),
  });
});

describe('from a ride', () => {
  const rows = road([{ lengthM: 1000, gradePct: 5 }], { spacingM: 10 }).map((point, timeS) => ({
    ...point,
    timeS,
  }));

  test('a break in the track stays a break', async () => {
    const tunnel = rows.map((row) =>
      row.timeS > 40 && row.timeS < 60 ? { timeS: row.timeS } : { ...row, trackBreak: row.timeS === 60 },
    );
    const route = await device.app.routes.fromRide('Commute', samplesFrom(tunnel));
    expect(route).toMatchObject({
      source: 'ride',
      distanceM: expect.closeTo(800, 0),
      gainM: expect.closeTo(40, 0),
    });
    const { points } = await device.app.routes.course(route.id);
    expect(points.trackBreak.indexOf(1)).toBe(41);
  });

  test('its FIT file makes a route, and deleting a route keeps the rides on it', async () => {
    const { id: routeId } = await importing(GPX);
    const samples = samplesFrom(rows);
    const ride = await device.app.rides.add(draftOf('2026-06-01T08:00:00Z', samples, { routeId }));
    const fit = encodeRideFit(ride, samples);
    expect((await importing(fit)).distanceM).toBeCloseTo(1000, 0);
    expect(await importing(fit.subarray(0, 900)).catch(explain)).toMatch(/cut off/);

    await device.app.routes.remove(routeId);
    expect(await device.app.routes.course(routeId)).toBeNull();
    expect(await device.app.rides.get(ride.id)).toMatchObject({ routeId: null });
  });
});
