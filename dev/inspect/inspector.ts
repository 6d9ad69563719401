import { readFileSync, statSync } from 'node:fs';
import { basename } from 'node:path';
import type { PickedFile } from '../../src/ports/files';

export interface InspectOptions {
  ftpW: number;
  pressurePath?: string;
  autoPause: boolean;
}

/** Runs a file through the app's own code, and gives what to print as JSON. */
export type Inspector = (path: string, options: InspectOptions) => Promise<unknown>;

export function fileAt(path: string): PickedFile {
  let bytes: Uint8Array | undefined;
  return {
    name: basename(path),
    sizeBytes: statSync(path).size,
    read: async (start, end) => (bytes ??= new Uint8Array(readFileSync(path))).slice(start, end),
  };
}
