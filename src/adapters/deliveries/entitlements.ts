import type { Entitlements } from '../../ports/deliveries';

/** Nothing is for sale. A store's billing would take this one's place. */
export const everythingIncluded: Entitlements = {
  getStatus: async () => ({ state: 'not_offered', product: null }),
  purchase: async () => 'unavailable',
  restore: async () => 'unavailable',
};
