import type { SyncPorts } from '../../src/ports/sync';
import type { StandInContext, StandIns } from '../core';

export type SyncControls = object;

export async function createSyncStandIns(
  _context: StandInContext,
): Promise<StandIns<SyncPorts, SyncControls>> {
  return { ports: {}, controls: {} };
}
