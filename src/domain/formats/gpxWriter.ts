import { unbrokenStretches } from '../activity/stretches';
import type { Ride, RideType } from '../records/ride';
import { pointAt, segmentAt, type Course } from '../route/course';
import type { PlottedPoint } from '../route/plotted';
import { sampleAt, type Sample, type Samples } from '../samples';
import { SURFACE_TAGS } from './osmSurfaces';
import { escapeXml } from './xml';

const NAMESPACES = [
  'xmlns="http://www.topografix.com/GPX/1/1"',
  'xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v2"',
  'xmlns:cw="urn:cobblewatt:gpx:1"',
].join(' ');

const ACTIVITY_TYPES: Record<RideType, string> = {
  road: 'road_biking',
  gravel: 'gravel_cycling',
  mtb: 'mountain_biking',
  enduro: 'enduro_mtb',
  ebike: 'e_bike_fitness',
};

const TRACK_END = '</trk>\n</gpx>\n';

const tagged = (name: string, content: string | number | null): string =>
  content === null || content === '' ? '' : `<${name}>${content}</${name}>`;

const trackStart = (name: string): string =>
  `<?xml version="1.0" encoding="UTF-8"?>\n<gpx version="1.1" creator="Cobblewatt" ${NAMESPACES}>\n<trk>${tagged('name', escapeXml(name))}`;

const trackPoint = (lat: number, lon: number, content: string): string =>
  `<trkpt lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}">${content}</trkpt>\n`;

/** A route as pieces of GPX, with a surface on each point where gpx.studio writes and reads it. */
export function* routeGpx({ route, points, segments }: Course): Generator<string> {
  const pointOf = ({ lat, lon, elevationM }: PlottedPoint, atM: number): string => {
    const { surface } = segmentAt(segments, atM);
    const tag = tagged('surface', surface === 'unknown' ? null : SURFACE_TAGS[surface][0]);
    return trackPoint(
      lat,
      lon,
      tagged('ele', route.hasElevation ? elevationM.toFixed(2) : null) +
        tagged('extensions', tagged('gpxtpx:TrackPointExtension', tagged('gpxtpx:Extensions', tag))),
    );
  };
  yield `${trackStart(route.name)}\n<trkseg>\n`;
  const { length, lat, lon, elevationM, distanceM, trackBreak } = points;
  let nextSpan = 1;
  for (let index = 0; index < length; index++) {
    // A change of surface between two points gets a point of its own.
    for (; route.surfaces[nextSpan]?.startM <= distanceM[index]; nextSpan++) {
      const { startM } = route.surfaces[nextSpan];
      if (startM < distanceM[index]) yield pointOf(pointAt(points, startM), startM);
    }
    if (trackBreak[index] === 1) yield '</trkseg>\n<trkseg>\n';
    yield pointOf({ lat: lat[index], lon: lon[index], elevationM: elevationM[index] }, distanceM[index]);
  }
  yield `</trkseg>\n${TRACK_END}`;
}

function sensorTags({ powerW, heartRate, cadence, speedMs, distanceM }: Required<Sample>): string {
  const garmin =
    tagged('gpxtpx:hr', heartRate) + tagged('gpxtpx:cad', cadence) + tagged('gpxtpx:speed', speedMs);
  return (
    tagged('power', powerW) + tagged('gpxtpx:TrackPointExtension', garmin) + tagged('cw:odometer', distanceM)
  );
}

/** What GPX has no field for, so that the ride imports again to the same figures. */
function rideFacts(ride: Ride): string {
  const laps = ride.laps.map(({ endS, label }) => `<cw:lap end="${endS}" label="${label}"/>`);
  return [
    tagged('cw:start', new Date(ride.startAt).toISOString()),
    tagged('cw:utcOffset', ride.utcOffsetMin),
    tagged('cw:elapsed', ride.elapsedS),
    tagged('cw:distance', ride.distanceM),
    tagged('cw:gain', ride.gainM),
    tagged('cw:ftp', ride.ftpEstimated ? null : ride.ftpW),
    ...laps,
  ].join('');
}

export function* rideGpx(ride: Ride, samples: Samples): Generator<string> {
  const type = ride.kind === 'indoor' ? 'virtual_ride' : ACTIVITY_TYPES[ride.isEbike ? 'ebike' : ride.type];
  yield `${trackStart(ride.name)}${tagged('type', type)}${tagged('extensions', tagged('cw:cobblewatt', rideFacts(ride)))}\n`;
  const startS = Math.floor(ride.startAt / 1000);
  for (const [from, to] of unbrokenStretches(samples)) {
    // A track point must have a position, so seconds without one go in the segment's extensions.
    const unlocated: string[] = [];
    yield '<trkseg>\n';
    for (let row = from; row < to; row++) {
      const sample = sampleAt(samples, row);
      const { lat, lon, elevationM, timeS } = sample;
      const time = new Date((startS + timeS) * 1000).toISOString().replace('.000', '');
      if (lat === null || lon === null) {
        unlocated.push(
          tagged('cw:unlocated', tagged('cw:ele', elevationM) + tagged('cw:time', time) + sensorTags(sample)),
        );
      } else {
        yield trackPoint(
          lat,
          lon,
          tagged('ele', elevationM) + tagged('time', time) + tagged('extensions', sensorTags(sample)),
        );
      }
    }
    yield `${tagged('extensions', unlocated.join('\n'))}</trkseg>\n`;
  }
  yield TRACK_END;
}
