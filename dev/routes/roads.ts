import CheapRuler from 'cheap-ruler';
import { escapeXml } from '../../src/domain/formats/xml';
import type { Surface } from '../../src/domain/records/route';
import { buildCourse, type Course } from '../../src/domain/route/course';
import type { PlottedPoint } from '../../src/domain/route/plotted';
import { describeRoute, surveyRoute, type SurveyedRoute } from '../../src/domain/route/survey';
import type { PickedFile } from '../../src/ports/files';
import { fileInMemory } from '../../src/services/files/fileInMemory';
import { runToEnd } from '../../src/utils/sliced';

export interface Leg {
  lengthM: number;
  gradePct?: number;
  surface?: Surface;
  /** North by default. */
  headingDeg?: number;
}

export const ROAD_START: PlottedPoint = { lat: 47, lon: 8, elevationM: 400 };

/** Straight legs, end to end: `road([{ lengthM: 1200, surface: 'paved' }, { lengthM: 800, gradePct: 5 }])`. */
export function road(legs: readonly Leg[], { start = ROAD_START, spacingM = 20 } = {}): PlottedPoint[] {
  const points = [{ ...start }];
  for (const { lengthM, gradePct = 0, surface, headingDeg = 0 } of legs) {
    const steps = Math.ceil(lengthM / spacingM);
    const stepM = lengthM / steps;
    for (let step = 0; step < steps; step++) {
      const last = Object.assign(points[points.length - 1], { surface });
      const [lon, lat] = new CheapRuler(last.lat, 'meters').destination(
        [last.lon, last.lat],
        stepM,
        headingDeg,
      );
      points.push({ lat, lon, elevationM: last.elevationM + (stepM * gradePct) / 100, surface });
    }
  }
  return points;
}

function trackPoint({ lat, lon, elevationM, surface }: PlottedPoint): string {
  const height = Number.isFinite(elevationM) ? `<ele>${elevationM.toFixed(2)}</ele>` : '';
  const extensions = surface ? `<extensions><surface>${surface}</surface></extensions>` : '';
  return `<trkpt lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}">${height}${extensions}</trkpt>`;
}

/** A planner's GPX file, with one track segment for each part. */
export function gpxOf(name: string, ...parts: (readonly PlottedPoint[])[]): string {
  const segments = parts.map((points) => `<trkseg>\n${points.map(trackPoint).join('\n')}\n</trkseg>`);
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Sample planner" xmlns="http://www.topografix.com/GPX/1/1">
<trk><name>${escapeXml(name)}</name>${segments.join('')}</trk>
</gpx>
`;
}

/** For `app.routes.importFile`. */
export function gpxFileOf(name: string, ...parts: (readonly PlottedPoint[])[]): PickedFile {
  return fileInMemory(`${name}.gpx`, gpxOf(name, ...parts));
}

export function courseFrom(surveyed: SurveyedRoute): Course {
  const identity = {
    id: 'route',
    name: 'Test route',
    source: 'gpx',
    externalId: null,
    createdAt: 0,
  } as const;
  return buildCourse(describeRoute(surveyed, identity), surveyed.points);
}

/** The course that importing these parts would give, without a database. */
export function courseOf(...parts: (readonly PlottedPoint[])[]): Course {
  return courseFrom(runToEnd(surveyRoute({ name: null, parts })));
}
