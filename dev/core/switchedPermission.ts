import type { StoreApi } from 'zustand/vanilla';
import { z } from 'zod';
import type { Permission } from '../../src/ports/system';
import type { PersistedStoreFactory } from '../../src/store/persistedStore';

const permissionSchema = z.object({
  state: z.enum(['undetermined', 'granted', 'denied']).catch('undetermined'),
});

export interface SwitchedPermission extends Permission {
  store: StoreApi<z.infer<typeof permissionSchema>>;
}

/** A permission that is granted when asked for, unless its store has been switched to denied. */
export async function createSwitchedPermission(
  persistedStore: PersistedStoreFactory,
  name: string,
): Promise<SwitchedPermission> {
  const store = await persistedStore(`dev.permission.${name}`, permissionSchema);
  return {
    store,
    status: async () => store.getState().state,
    async request() {
      if (store.getState().state === 'undetermined') store.setState({ state: 'granted' });
      return store.getState().state;
    },
  };
}
