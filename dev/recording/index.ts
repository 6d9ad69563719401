import type { RecordingPorts } from '../../src/ports/recording';
import type { StandInContext, StandIns } from '../core';

export type RecordingControls = object;

export async function createRecordingStandIns(
  _context: StandInContext,
): Promise<StandIns<RecordingPorts, RecordingControls>> {
  return { ports: {}, controls: {} };
}
