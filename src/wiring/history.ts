import type { Core } from './core';

export type HistoryParts = object;

export async function wireHistory(_app: Core): Promise<HistoryParts> {
  return {};
}
