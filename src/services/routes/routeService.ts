import type { Database } from '../../db/database';
import { routeRepository } from '../../db/repositories/routeRepository';
import { MAX_ROUTE_FILE_MB, readRouteFile } from '../../domain/formats/routeFile';
import { titleFrom } from '../../domain/formats/titles';
import type { Route, SurfaceSpan } from '../../domain/records/route';
import { buildCourse, type Course } from '../../domain/route/course';
import { plotRide } from '../../domain/route/plotted';
import { packPoints, unpackPoints } from '../../domain/route/points';
import { withMark } from '../../domain/route/surfaces';
import { describeRoute, surveyRoute, type SurveyedRoute } from '../../domain/route/survey';
import type { Samples } from '../../domain/samples';
import type { Clock } from '../../ports/clock';
import type { PickedFile } from '../../ports/files';
import type { Random } from '../../ports/system';
import { Refusal } from '../../utils/refusal';
import { runInSlices } from '../../utils/sliced';

export interface RouteImportOptions {
  source?: Route['source'];
  externalId?: string | null;
  /** Replaces the name in the file. */
  name?: string;
  /** What a route service knows of the surfaces. They replace the file's, and may leave gaps. */
  surfaces?: readonly SurfaceSpan[];
  onProgress?(share: number): void;
}

export interface RouteService {
  /** Newest first. */
  list(): Promise<Route[]>;
  get(id: string): Promise<Route | null>;
  /** Null once the route is deleted. */
  course(id: string): Promise<Course | null>;
  /** A GPX file, or a FIT or TCX course. A file that is refused stores nothing. */
  importFile(file: PickedFile, options?: RouteImportOptions): Promise<Route>;
  fromRide(name: string, samples: Samples): Promise<Route>;
  rename(id: string, name: string): Promise<void>;
  markSurface(id: string, mark: SurfaceSpan): Promise<void>;
  /** Puts back the surfaces that the route had before a mark. */
  restoreSurfaces(id: string, surfaces: SurfaceSpan[]): Promise<void>;
  /** Rides and events that used the route stay, without their link. */
  remove(id: string): Promise<void>;
}

export async function surveyFile(
  file: PickedFile,
  between: (share: number) => Promise<void>,
): Promise<SurveyedRoute> {
  if (file.sizeBytes > MAX_ROUTE_FILE_MB * 2 ** 20) {
    throw new Refusal('routeFiles.tooLarge', { mb: MAX_ROUTE_FILE_MB });
  }
  return runInSlices(readRouteFile(await file.read()), between);
}

interface Needs {
  db: Database;
  clock: Clock;
  random: Random;
}

export function createRouteService({ db, clock, random }: Needs): RouteService {
  async function store(
    surveyed: SurveyedRoute,
    origin: Pick<Route, 'name' | 'source' | 'externalId'>,
  ): Promise<Route> {
    const route = describeRoute(surveyed, { ...origin, id: random.uuid(), createdAt: clock.now() });
    await db.write((tx) => routeRepository.insert(tx, route, { payload: packPoints(surveyed.points) }));
    return route;
  }

  return {
    list: () => routeRepository.list(db),
    get: (id) => routeRepository.get(db, id),
    rename: (id, name) => db.write((tx) => routeRepository.update(tx, id, { name })),
    restoreSurfaces: (id, surfaces) => db.write((tx) => routeRepository.update(tx, id, { surfaces })),
    remove: (id) => db.write((tx) => routeRepository.remove(tx, id)),

    async course(id) {
      const [route, packed] = await Promise.all([
        routeRepository.get(db, id),
        routeRepository.readPayload(db, id),
      ]);
      return route && packed && buildCourse(route, unpackPoints(packed));
    },

    async importFile(file, { source = 'gpx', externalId = null, name, surfaces, onProgress } = {}) {
      const surveyed = await surveyFile(file, (share) => {
        onProgress?.(share);
        return clock.breathe();
      });
      return store(surfaces?.length ? { ...surveyed, surfaceRuns: surfaces } : surveyed, {
        name: titleFrom(name ?? surveyed.name, file.name),
        source,
        externalId,
      });
    },

    async fromRide(name, samples) {
      const surveyed = await runInSlices(surveyRoute(plotRide(samples)), () => clock.breathe());
      return store(surveyed, { name, source: 'ride', externalId: null });
    },

    markSurface: (id, mark) =>
      db.write(async (tx) => {
        const route = await routeRepository.get(tx, id);
        if (!route) throw new Refusal('errors.gone');
        await routeRepository.update(tx, id, { surfaces: withMark(route.surfaces, mark) });
      }),
  };
}
