import type { Route } from '../../domain/records/route';
import {
  hasProblem,
  ServiceFailure,
  type ListedRoute,
  type Page,
  type RouteService,
} from '../../ports/services';
import { Refusal } from '../../utils/refusal';
import { createSerialQueue } from '../../utils/serialQueue';
import { fileInMemory } from '../files/fileInMemory';
import type { RouteService as RouteLibrary } from '../routes/routeService';
import type { ConnectionService } from './connectionService';

export interface CatalogueImport {
  added: Route[];
  refused: { route: ListedRoute; error: unknown }[];
}

/** The rider's routes at the route service. */
export interface RouteCatalogue {
  page(page: string | null, signal?: AbortSignal): Promise<Page<ListedRoute>>;
  /** The service's ids of the routes that are here already. */
  importedIds(): Promise<string[]>;
  /** Skips what is here already. A bad route never stops the rest; a service that is down does. */
  importAll(picked: readonly ListedRoute[], onProgress?: (share: number) => void): Promise<CatalogueImport>;
}

interface Needs {
  service: RouteService | undefined;
  connections: ConnectionService;
  routes: RouteLibrary;
}

const affectsEveryRoute = (error: unknown): boolean =>
  error instanceof ServiceFailure && !hasProblem(error, 'refused') && !hasProblem(error, 'notFound');

export function createRouteCatalogue({ service, connections, routes }: Needs): RouteCatalogue {
  const inTurn = createSerialQueue();

  async function ask<Result>(call: (from: RouteService, token: string) => Promise<Result>): Promise<Result> {
    if (!service) throw new Refusal('connections.absent');
    return connections.withToken('route_service', (token) => call(service, token));
  }

  const importedIds = async (): Promise<string[]> =>
    (await routes.list()).flatMap(({ source, externalId }) =>
      source === 'service' && externalId ? [externalId] : [],
    );

  async function importOne({ id, name }: ListedRoute): Promise<Route> {
    const { gpx, surfaces } = await ask((from, token) => from.fetch({ token }, id));
    const origin = { source: 'service' as const, externalId: id, name, surfaces };
    return routes.importFile(fileInMemory('route.gpx', gpx), origin);
  }

  return {
    importedIds,
    page: (page, signal) => ask((from, token) => from.list({ token, signal }, page)),

    importAll: (picked, onProgress) =>
      inTurn(async () => {
        const known = new Set(await importedIds());
        const outcome: CatalogueImport = { added: [], refused: [] };
        for (const [index, route] of picked.entries()) {
          onProgress?.(index / picked.length);
          if (known.has(route.id)) continue;
          known.add(route.id);
          try {
            outcome.added.push(await importOne(route));
          } catch (error) {
            outcome.refused.push({ route, error });
            if (affectsEveryRoute(error)) break;
          }
        }
        return outcome;
      }),
  };
}
