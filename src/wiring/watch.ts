import type { Core } from './core';

export type WatchParts = object;

export async function wireWatch(_app: Core): Promise<WatchParts> {
  return {};
}
