import type { Core } from './core';

export type DeliveriesParts = object;

export async function wireDeliveries(_app: Core): Promise<DeliveriesParts> {
  return {};
}
