import type { App } from '../src/bootstrap';
import type { Ports } from '../src/ports';
import type { CorePorts } from '../src/ports/core';
import { persistedStoresIn } from '../src/store/persistedStore';
import type { Unsubscribe } from '../src/utils/emitter';
import { createBluetoothStandIns, type BluetoothControls } from './bluetooth';
import { createCoreStandIns, type CoreControls, type StandInContext } from './core';
import { createDeliveriesStandIns, type DeliveriesControls } from './deliveries';
import { createRecordingStandIns, type RecordingControls } from './recording';
import { createSyncStandIns, type SyncControls } from './sync';
import { createWatchStandIns, type WatchControls } from './watch';

/** The switches that the dev panel and the tests share. */
export interface Controls extends CoreControls {
  bluetooth: BluetoothControls;
  deliveries: DeliveriesControls;
  recording: RecordingControls;
  sync: SyncControls;
  watch: WatchControls;
  follow(app: App): Unsubscribe;
}

export async function createStandIns(
  base: CorePorts,
  addresses: StandInContext['addresses'],
): Promise<{ ports: Ports; controls: Controls }> {
  const persistedStore = persistedStoresIn(base.settings, console.error);
  const core = await createCoreStandIns({ ports: base, persistedStore, addresses });
  const context = { ports: core.ports, persistedStore, addresses };
  const bluetooth = await createBluetoothStandIns(context);
  const deliveries = await createDeliveriesStandIns(context);
  const recording = await createRecordingStandIns(context);
  const sync = await createSyncStandIns(context);
  const watch = await createWatchStandIns(context);
  return {
    ports: {
      ...core.ports,
      ...bluetooth.ports,
      ...deliveries.ports,
      ...recording.ports,
      ...sync.ports,
      ...watch.ports,
    },
    controls: {
      ...core.controls,
      bluetooth: bluetooth.controls,
      deliveries: deliveries.controls,
      recording: recording.controls,
      sync: sync.controls,
      watch: watch.controls,
      follow(app) {
        const stops = [bluetooth, deliveries, recording, sync, watch].map(({ follow }) => follow?.(app));
        return () => stops.forEach((stop) => stop?.());
      },
    },
  };
}
