import type { WatchPorts } from '../../src/ports/watch';
import type { StandInContext, StandIns } from '../core';

export type WatchControls = object;

export async function createWatchStandIns(
  _context: StandInContext,
): Promise<StandIns<WatchPorts, WatchControls>> {
  return { ports: {}, controls: {} };
}
