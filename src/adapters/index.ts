import type { Ports } from '../ports';
import { createBluetoothAdapters } from './bluetooth';
import { createCoreAdapters } from './core';
import { createDeliveriesAdapters } from './deliveries';
import { createDesktopAdapters } from './desktop';
import { createMapsAdapters } from './maps';
import { createRecordingAdapters } from './recording';
import { createSyncAdapters } from './sync';
import { createWatchAdapters } from './watch';

export function createAdapters(): Ports {
  const core = createCoreAdapters();
  return {
    ...core,
    ...createBluetoothAdapters(core),
    ...createDeliveriesAdapters(core),
    ...createDesktopAdapters(core),
    ...createMapsAdapters(core),
    ...createRecordingAdapters(core),
    ...createSyncAdapters(core),
    ...createWatchAdapters(core),
  };
}
