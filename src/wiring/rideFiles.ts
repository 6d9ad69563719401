import type { Core } from './core';

export type RideFilesParts = object;

export async function wireRideFiles(_app: Core): Promise<RideFilesParts> {
  return {};
}
