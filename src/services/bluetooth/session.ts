import { spacedHex } from '../../domain/bluetooth/fields';
import { shortUuid } from '../../domain/bluetooth/uuids';
import type { Link } from '../../ports/bluetooth';
import { createEmitter } from '../../utils/emitter';
import { createSerialQueue } from '../../utils/serialQueue';
import { withinLimit, type Timers } from './timing';

const OPERATION_LIMIT_MS = 5000;

export type Ending = 'dropped' | 'silent' | 'closed';

/** One connection's life: its operations in turn, each with a time limit, and all of them logged. */
export interface Session {
  characteristics: readonly string[];
  has(uuid: string): boolean;
  /** Null when the device lacks it or the read fails. */
  read(uuid: string): Promise<Uint8Array | null>;
  /** These two say whether they worked. Subscribing again does nothing, unless the first one failed. */
  write(uuid: string, bytes: Uint8Array): Promise<boolean>;
  subscribe(uuid: string, listener: (bytes: Uint8Array) => void, isLogged?: () => boolean): Promise<boolean>;
  /** Null when the time runs out or the session ends first. */
  wait<Result>(limitMs: number, event?: Promise<Result>): Promise<Result | null>;
  lastWriteAtMs(): number;
  note(words: string): void;
  isOpen(): boolean;
  end(ending: Ending): void;
  ended: Promise<Ending>;
}

export function openSession(link: Link, timers: Timers, note: (words: string) => void): Session {
  const inTurn = createSerialQueue();
  const endings = createEmitter<Ending>();
  const has = (uuid: string): boolean => link.characteristics.includes(uuid);
  const noteBytes = (way: '<' | '>', uuid: string, bytes: Uint8Array): void =>
    note(`${way} ${shortUuid(uuid)} ${spacedHex(bytes)}`);
  const noteFailure = (uuid: string, error: unknown): void =>
    note(`${shortUuid(uuid)} failed: ${String(error)}`);
  const subscribed = new Set<string>();
  let isOpen = true;
  let lastWriteAtMs = -Infinity;

  const operate = <Result>(uuid: string, start: () => Promise<Result>): Promise<Result | null> =>
    inTurn(async () =>
      isOpen && has(uuid) ? withinLimit(timers, OPERATION_LIMIT_MS, start(), endings.subscribe) : null,
    ).catch((error: unknown) => {
      noteFailure(uuid, error);
      return null;
    });

  return {
    has,
    note,
    characteristics: link.characteristics,
    isOpen: () => isOpen,
    lastWriteAtMs: () => lastWriteAtMs,
    ended: new Promise((resolve) => endings.subscribe(resolve)),

    async read(uuid) {
      const bytes = await operate(uuid, () => link.read(uuid));
      if (bytes) noteBytes('<', uuid, bytes);
      return bytes;
    },

    async write(uuid, bytes) {
      const result = await operate(uuid, () => {
        lastWriteAtMs = timers.monotonic();
        noteBytes('>', uuid, bytes);
        return link.write(uuid, bytes);
      });
      return result !== null;
    },

    async subscribe(uuid, listener, isLogged = () => true) {
      function onBytes(bytes: Uint8Array): void {
        if (!isOpen) return;
        if (isLogged()) noteBytes('<', uuid, bytes);
        listener(bytes);
      }
      function onFailure(error: unknown): void {
        subscribed.delete(uuid);
        if (isOpen) noteFailure(uuid, error);
      }
      if (subscribed.has(uuid)) return true;
      subscribed.add(uuid);
      if ((await operate(uuid, () => link.subscribe(uuid, onBytes, onFailure))) === null)
        subscribed.delete(uuid);
      return subscribed.has(uuid);
    },

    wait: async (limitMs, event = new Promise(() => undefined)) =>
      isOpen ? withinLimit(timers, limitMs, event, endings.subscribe).catch(() => null) : null,

    end(ending) {
      if (!isOpen) return;
      isOpen = false;
      note(`link ${ending}`);
      endings.emit(ending);
    },
  };
}
