import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { App } from '../../src/bootstrap';
import type { CorePorts } from '../../src/ports/core';
import type { Cue } from '../../src/ports/system';
import type { PersistedStoreFactory } from '../../src/store/persistedStore';
import type { Unsubscribe } from '../../src/utils/emitter';

/** What every stand-in is built from, in the browser and in tests alike. */
export interface StandInContext {
  ports: CorePorts;
  /** For switches that must outlive a reload. */
  persistedStore: PersistedStoreFactory;
  /** Where the stand-in servers listen. A test that starts none leaves them out. */
  addresses: { services?: string; sync?: string };
}

export interface StandIns<FeaturePorts, FeatureControls> {
  ports: FeaturePorts;
  controls: FeatureControls;
  /** Lets a stand-in watch the running app, as a real rider watches the screen. */
  follow?(app: App): Unsubscribe;
}

export interface CoreControls {
  airplaneMode: StoreApi<{ isOn: boolean }>;
  /** Every sound and haptic so far. */
  cues: StoreApi<{ played: Cue[] }>;
}

/** Puts an airplane switch before the network, and a log before sounds and haptics. */
export async function createCoreStandIns({
  ports,
  persistedStore,
}: StandInContext): Promise<StandIns<CorePorts, CoreControls>> {
  const airplaneMode = await persistedStore('dev.airplaneMode', z.object({ isOn: z.boolean().catch(false) }));
  const cues = createStore(() => ({ played: [] as Cue[] }));
  const isFlying = (): boolean => airplaneMode.getState().isOn;
  return {
    controls: { airplaneMode, cues },
    ports: {
      ...ports,
      feedback: {
        cue(cue) {
          cues.setState(({ played }) => ({ played: [...played, cue] }));
          ports.feedback.cue(cue);
        },
      },
      network: {
        isOnline: async () => !isFlying() && ports.network.isOnline(),
        fetch: (url, init) =>
          isFlying()
            ? Promise.reject(new TypeError('Network request failed'))
            : ports.network.fetch(url, init),
        onChange(listener) {
          const stops = [
            ports.network.onChange((isOnline) => listener(isOnline && !isFlying())),
            airplaneMode.subscribe(({ isOn }) => listener(!isOn)),
          ];
          return () => stops.forEach((stop) => stop());
        },
      },
    },
  };
}
