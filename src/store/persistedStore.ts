import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { KeyValueStore } from '../ports/system';

/**
 * A store of plain settings that outlives the app. Give each field of the schema a `.catch(default)`,
 * so that one unreadable value costs only itself.
 */
export type PersistedStoreFactory = <State extends object>(
  key: string,
  schema: z.ZodType<State>,
) => Promise<StoreApi<State>>;

export function persistedStoresIn(
  settings: KeyValueStore,
  report: (error: unknown) => void,
): PersistedStoreFactory {
  return async (key, schema) => {
    const store = createStore(
      persist(() => schema.parse({}), {
        name: key,
        skipHydration: true,
        merge: (stored) => schema.parse(stored ?? {}),
        storage: createJSONStorage(() => ({
          getItem: (name) => settings.get(name),
          setItem: (name, value) => settings.set(name, value).catch(report),
          removeItem: (name) => settings.remove(name),
        })),
      }),
    );
    await store.persist.rehydrate();
    return store;
  };
}
