import { fromBase64 } from '@exodus/bytes/base64.js';
import { MAILBOX_LIFETIME_S } from '../../../contracts/sync';
import type { CorePorts } from '../../../ports/core';
import { Refusal } from '../../../utils/refusal';
import { createSyncApi, isFailure } from '../api';

const POLL_MS = 1000;
const REQUEST_TIMEOUT_MS = 20_000;

/** The server's side of one pairing code. Nothing in it is trusted. */
export interface Mailbox {
  expiresAt: number;
  read(): Promise<Uint8Array[]>;
  /** False if something else is in that place. */
  write(position: number, bytes: Uint8Array): Promise<boolean>;
  waitFor(position: number, patienceMs?: number): Promise<Uint8Array>;
}

export function openMailbox(ports: CorePorts, serverUrl: string, code: string, signal: AbortSignal): Mailbox {
  const { clock } = ports;
  const api = createSyncApi(ports, {
    serverUrl,
    signal,
    authorization: `Pair ${code}`,
    timeoutMs: REQUEST_TIMEOUT_MS,
  });
  const expiresAt = clock.now() + MAILBOX_LIFETIME_S * 1000;
  let hasAnswered = false;

  async function rest(): Promise<void> {
    await new Promise<void>((resolve) => clock.after(POLL_MS, resolve));
    if (clock.now() >= expiresAt) throw new Refusal('sync.pairing.expired');
  }

  /** A server that was never reached is reported at once. After that, a dropped request is only tried again. */
  async function patiently<Result>(call: () => Promise<Result>): Promise<Result> {
    for (; ; await rest()) {
      try {
        const result = await call();
        hasAnswered = true;
        return result;
      } catch (error) {
        if (hasAnswered && isFailure(error, 'unknownCode')) throw new Refusal('sync.pairing.expired');
        if (!hasAnswered || !isFailure(error, 'unreachable', 'unavailable')) throw error;
      }
    }
  }

  const read = async (): Promise<Uint8Array[]> =>
    (await patiently(() => api.changes(0))).items.map(({ body }) => fromBase64(body));

  return {
    expiresAt,
    read,
    write: async (position, bytes) => (await patiently(() => api.put(String(position), bytes))) !== null,
    async waitFor(position, patienceMs = Infinity) {
      for (const giveUpAt = clock.now() + patienceMs; clock.now() < giveUpAt; await rest()) {
        const message = (await read())[position - 1];
        if (message) return message;
      }
      throw new Refusal('sync.pairing.noAnswer');
    },
  };
}
