import type { CorePorts } from '../../ports/core';
import type { SyncPorts } from '../../ports/sync';

export function createSyncAdapters(_core: CorePorts): SyncPorts {
  return { syncServerUrl: process.env.EXPO_PUBLIC_SYNC_URL || undefined };
}
