import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  createRouteImporter,
  type RouteImporter,
  type RouteImportState,
} from '../services/routes/routeImporter';
import { createRouteService, type RouteService } from '../services/routes/routeService';
import type { Core } from './core';

export interface RoutesParts {
  routes: RouteService;
  importRoutes: RouteImporter;
  routeImportState: StoreApi<RouteImportState>;
}

export function wireRoutes({ db, ports: { clock, random } }: Core): RoutesParts {
  const routes = createRouteService({ db, clock, random });
  const routeImportState = createStore<RouteImportState>(() => ({ reading: null, refused: [] }));
  return {
    routes,
    routeImportState,
    importRoutes: createRouteImporter({ routes, publish: routeImportState.setState }),
  };
}
