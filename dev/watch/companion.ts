import type { ComponentType } from 'react';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import type { App } from '../../src/bootstrap';
import type { CorePorts } from '../../src/ports/core';
import type { KeyValueStore } from '../../src/ports/system';
import type { WearLink } from '../../src/ports/watch';
import type { Launch } from '../../src/store/launchStore';
import { persistedStoresIn } from '../../src/store/persistedStore';
import type { Unsubscribe } from '../../src/utils/emitter';
import { createWatchRoot } from '../../watch/createWatchRoot';
import { createStandIns, type Controls } from '../standIns';
import { createSimulatedLink, linkSwitchesSchema, type LinkSwitches } from './simulatedLink';

const PREFIX = 'watch.';

const viewSchema = z.object({ isOpen: z.boolean().catch(false), diameter: z.number().catch(240) });

export interface RunningWatch {
  Root: ComponentType;
  launched: Launch<App>;
  controls: Controls;
}

/** The watch app as a second launch beside the phone's. The two share only the clock and the link. */
export interface Companion {
  view: StoreApi<z.infer<typeof viewSchema>>;
  link: StoreApi<LinkSwitches>;
  phoneEnd: WearLink;
  /** Starts the watch the first time that it is called. */
  watch(): Promise<RunningWatch>;
}

const ownShareOf = (store: KeyValueStore): KeyValueStore => ({
  get: (key) => store.get(PREFIX + key),
  set: (key, value) => store.set(PREFIX + key, value),
  remove: (key) => store.remove(PREFIX + key),
});

async function startWatch(host: CorePorts, wearLink: WearLink): Promise<RunningWatch> {
  const hardware: CorePorts = {
    ...host,
    device: { ...host.device, kind: 'watch' },
    files: undefined,
    secrets: ownShareOf(host.secrets),
    settings: {
      ...ownShareOf(host.settings),
      clear: () => Promise.reject(new Error('The watch has no screen that erases its data.')),
    },
    sql: {
      open: (fileName, onWaiting) => host.sql.open(PREFIX + fileName, onWaiting),
      remove: (fileName) => host.sql.remove(PREFIX + fileName),
    },
  };
  const { ports, controls } = await createStandIns(hardware, {});
  const { Root, launched } = createWatchRoot({ ...ports, healthStore: undefined, wearLink });
  let stopFollowing: Unsubscribe | undefined;
  launched.store.subscribe((state) => {
    stopFollowing?.();
    stopFollowing = state.phase === 'ready' ? controls.follow(state.app) : undefined;
  });
  return { Root, launched, controls };
}

export async function createCompanion(host: CorePorts): Promise<Companion> {
  const persistedStore = persistedStoresIn(host.settings, console.error);
  const link = await persistedStore('dev.watchLink', linkSwitchesSchema);
  const ends = createSimulatedLink(link);
  let running: Promise<RunningWatch> | undefined;
  return {
    link,
    view: await persistedStore('dev.watchView', viewSchema),
    phoneEnd: ends.phone,
    watch: () => (running ??= startWatch(host, ends.watch)),
  };
}
