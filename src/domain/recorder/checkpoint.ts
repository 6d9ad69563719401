import { Refusal } from '../../utils/refusal';
import type { Recorder } from './recorder';

/** Raise this with any change to the shape of `Recorder`, and upgrade older checkpoints when reading. */
const VERSION = 1;

export interface Checkpoint {
  recorder: Recorder;
  /** What other services keep with the ride. */
  kept: Record<string, unknown>;
}

export const writeCheckpoint = (checkpoint: Checkpoint): string =>
  JSON.stringify({ version: VERSION, ...checkpoint });

export function readCheckpoint(text: string): Checkpoint {
  const { version, recorder, kept } = JSON.parse(text) as Checkpoint & { version: number };
  if (version > VERSION) throw new Refusal('errors.newerData');
  return { recorder, kept };
}
