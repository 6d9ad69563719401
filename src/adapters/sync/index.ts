import type { CorePorts } from '../../ports/core';
import type { SyncPorts } from '../../ports/sync';

export function createSyncAdapters(_core: CorePorts): SyncPorts {
  return {};
}
