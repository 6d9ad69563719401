import type { Core } from './core';

export type RecordingParts = object;

export async function wireRecording(_app: Core): Promise<RecordingParts> {
  return {};
}
