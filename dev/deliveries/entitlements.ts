import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import type { Entitlements } from '../../src/ports/deliveries';
import type { PersistedStoreFactory } from '../../src/store/persistedStore';

const PRODUCT = { id: 'supporter.yearly', title: 'Supporter', price: '€19 a year' };
const subscriptionSchema = z.object({ state: z.enum(['active', 'expired', 'cancelled']).catch('active') });

export interface EntitlementsStandIn extends Entitlements {
  subscription: StoreApi<z.infer<typeof subscriptionSchema>>;
}

export async function createEntitlementsStandIn(
  persistedStore: PersistedStoreFactory,
): Promise<EntitlementsStandIn> {
  const subscription = await persistedStore('dev.subscription', subscriptionSchema);
  return {
    subscription,
    getStatus: async () => ({ state: subscription.getState().state, product: PRODUCT }),
    restore: async () => (subscription.getState().state === 'active' ? 'restored' : 'nothingToRestore'),
    async purchase(productId) {
      if (productId !== PRODUCT.id) return 'unavailable';
      subscription.setState({ state: 'active' });
      return 'purchased';
    },
  };
}
