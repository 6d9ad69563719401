import type { Core } from './core';

export type SyncParts = object;

export async function wireSync(_app: Core): Promise<SyncParts> {
  return {};
}
