import type { Core } from './core';

export type RoutesParts = object;

export async function wireRoutes(_app: Core): Promise<RoutesParts> {
  return {};
}
