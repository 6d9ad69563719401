import type { Core } from './core';

export type RideParts = object;

export async function wireRide(_app: Core): Promise<RideParts> {
  return {};
}
