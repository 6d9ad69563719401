import type { CorePorts } from '../../ports/core';
import type { RecordingPorts } from '../../ports/recording';

export function createRecordingAdapters(_core: CorePorts): RecordingPorts {
  return {};
}
