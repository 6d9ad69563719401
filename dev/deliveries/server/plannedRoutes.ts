import type { FastifyInstance } from 'fastify';
import type { Surface } from '../../../src/domain/records/route';
import type { PlottedPoint } from '../../../src/domain/route/plotted';
import { courseOf, gpxOf } from '../../routes/roads';
import { SAMPLE_ROUTES } from '../../routes/sampleRoutes';

const PAGE_SIZE = 4;

/** Divides the way evenly among the surfaces. */
const surfaced = (points: PlottedPoint[], ...surfaces: Surface[]): PlottedPoint[] =>
  points.map((point, index) => ({
    ...point,
    surface: surfaces[Math.floor((index / points.length) * surfaces.length)],
  }));

interface PlannedRoute {
  listed: { id: string } & Record<string, unknown>;
  gpx: string;
}

function planRoutes(): PlannedRoute[] {
  const [loop, pass, lakes] = SAMPLE_ROUTES.map((route) => route.points());
  const ways: Record<string, PlottedPoint[]> = {
    'Millstone Classic': loop,
    'Heron Lakes Gravel': surfaced(
      lakes,
      'paved',
      'gravel',
      'gravel',
      'dirt',
      'paved',
      'gravel',
      'dirt',
      'paved',
    ),
    'Larch Pass Hill Climb': pass,
    'Cobbled Prologue': surfaced(loop.slice(0, 200), 'paved', 'cobbles', 'paved', 'cobbles'),
    'Larch Pass and Back': [...pass, ...pass.slice(0, -1).reverse()],
    'Lakeside Commute': surfaced(lakes.slice(0, 450), 'paved', 'paved', 'gravel', 'paved'),
  };
  return Object.entries(ways).map(([name, points], index) => {
    const { distanceM, gainM, surfaces } = courseOf(points).route;
    const spans = surfaces.map(({ startM, endM, surface }) => ({ start_m: startM, end_m: endM, surface }));
    return {
      listed: { id: `route-${index + 1}`, name, distance_m: distanceM, gain_m: gainM, surfaces: spans },
      // As at a real planner, the surfaces come beside the file and not in it.
      gpx: gpxOf(
        name,
        points.map((point) => ({ ...point, surface: undefined })),
      ),
    };
  });
}

let planned: PlannedRoute[] | undefined;
const routes = (): PlannedRoute[] => (planned ??= planRoutes());

export function addPlannedRoutes(api: FastifyInstance): void {
  api.get<{ Querystring: { page?: string } }>('/routes', async ({ query }) => {
    const page = Number(query.page ?? 1);
    return {
      items: routes()
        .slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE)
        .map(({ listed }) => listed),
      next_page: page * PAGE_SIZE < routes().length ? String(page + 1) : null,
    };
  });

  api.get<{ Params: { id: string } }>('/routes/:id', async ({ params }, reply) => {
    const route = routes().find(({ listed }) => listed.id === params.id);
    return route ? { ...route.listed, gpx: route.gpx } : reply.code(404).send({ error: 'No such route' });
  });
}
