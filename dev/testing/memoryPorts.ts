import { randomBytes, randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import type { DeviceKind } from '../../src/domain/records/ride';
import type { CorePorts } from '../../src/ports/core';
import type { PickedFile } from '../../src/ports/files';
import type { SettingsStorage } from '../../src/ports/system';
import { createEmitter } from '../../src/utils/emitter';
import { createVirtualClock, type VirtualClock } from '../core/virtualClock';
import { createMemoryDisk, type MemoryDisk } from './memoryDisk';

export interface HardwareOptions {
  /** An ISO instant. */
  now?: string;
  utcOffsetMin?: number;
  kind?: DeviceKind;
  disk?: MemoryDisk;
}

/** A device in memory, and the handles that a test has on it. */
export interface Hardware {
  corePorts: CorePorts;
  clock: VirtualClock;
  disk: MemoryDisk;
  /** What the next file picker returns. */
  filesToPick: PickedFile[];
  sharedFiles: { name: string; mimeType: string; bytes: Uint8Array }[];
  setForeground(isForeground: boolean): void;
  isKeptAwake(): boolean;
  /** Ends the process with no chance to tidy up. What was committed stays. */
  kill(): void;
}

export function fileOf(name: string, content: string | Uint8Array): PickedFile {
  const bytes = Buffer.from(content);
  return {
    name,
    sizeBytes: bytes.length,
    read: async (start, end) => new Uint8Array(bytes.subarray(start, end)),
  };
}

function memoryStore(): SettingsStorage {
  const values = new Map<string, string>();
  return {
    get: async (key) => values.get(key) ?? null,
    set: async (key, value) => void values.set(key, value),
    remove: async (key) => void values.delete(key),
    clear: async () => values.clear(),
  };
}

export function createHardware(options: HardwareOptions = {}): Hardware {
  const {
    now = '2026-06-10T08:00:00Z',
    utcOffsetMin = 0,
    kind = 'phone',
    disk = createMemoryDisk(),
  } = options;
  const clock = createVirtualClock(Date.parse(now), {
    breathe: () => setImmediate(),
    utcOffsetMin: () => utcOffsetMin,
  });
  const filesToPick: PickedFile[] = [];
  const sharedFiles: Hardware['sharedFiles'] = [];
  let foreground = createEmitter<boolean>();
  let wakeLocks = 0;

  return {
    clock,
    disk,
    filesToPick,
    sharedFiles,
    setForeground: (isForeground) => foreground.emit(isForeground),
    isKeptAwake: () => wakeLocks > 0,
    kill() {
      disk.cutOff();
      clock.cancelAll();
      foreground = createEmitter();
      wakeLocks = 0;
    },
    corePorts: {
      clock,
      sql: disk,
      settings: memoryStore(),
      secrets: memoryStore(),
      random: { uuid: randomUUID, bytes: (count) => new Uint8Array(randomBytes(count)) },
      feedback: { cue: () => undefined },
      network: {
        isOnline: async () => true,
        onChange: () => () => undefined,
        fetch: (url, init) => fetch(url, init),
      },
      device: {
        kind,
        onForegroundChange: (listener) => foreground.subscribe(listener),
        openSettings: async () => undefined,
        keepAwake() {
          wakeLocks++;
          return () => void wakeLocks--;
        },
      },
      files: {
        pick: async () => filesToPick.splice(0),
        async share({ name, mimeType, write }) {
          const parts: Uint8Array[] = [];
          await write((bytes) => void parts.push(bytes.slice()));
          sharedFiles.push({ name, mimeType, bytes: new Uint8Array(Buffer.concat(parts)) });
        },
      },
    },
  };
}
