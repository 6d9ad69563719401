import type { CorePorts } from '../../ports/core';
import type { WatchPorts } from '../../ports/watch';

export function createWatchAdapters(_core: CorePorts): WatchPorts {
  return {};
}
