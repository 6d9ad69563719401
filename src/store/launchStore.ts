import { createStore, type StoreApi } from 'zustand/vanilla';

export type LaunchState<Started> =
  | { phase: 'loading' | 'openElsewhere' }
  | { phase: 'failed'; error: unknown }
  | { phase: 'ready'; app: Started };

export interface Launch<Started> {
  store: StoreApi<LaunchState<Started>>;
  /** Stops the app if it runs, does `meanwhile`, and starts it again. A failure lands in the store. */
  restart(meanwhile?: () => Promise<void>): Promise<void>;
}

/** Starts the app outside React, because Android can destroy every screen while a ride is recording. */
export function launch<Started extends { stop(): Promise<void> }>(
  start: (onWaiting: () => void) => Promise<Started>,
): Launch<Started> {
  const store = createStore<LaunchState<Started>>(() => ({ phase: 'loading' }));
  const show = (state: LaunchState<Started>): void => store.setState(state, true);

  async function restart(meanwhile?: () => Promise<void>): Promise<void> {
    const before = store.getState();
    show({ phase: 'loading' });
    try {
      if (before.phase === 'ready') await before.app.stop();
      await meanwhile?.();
      show({ phase: 'ready', app: await start(() => show({ phase: 'openElsewhere' })) });
    } catch (error) {
      show({ phase: 'failed', error });
    }
  }

  void restart();
  return { store, restart };
}
