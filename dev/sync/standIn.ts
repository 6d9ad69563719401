import { setTimeout } from 'node:timers/promises';
import { LIMITS, type Limits } from '../../server/limits';
import { answerTo, createProtocol } from '../../server/protocol';
import { Rejection } from '../../server/protocol/rejection';
import { BLOBS_PATH } from '../../src/contracts/sync';
import type { Network } from '../../src/ports/system';
import { createMemoryStorage, type MemoryStorage } from './memoryStorage';
import { switchesSchema, type Switches } from './switches';

export const UNLIMITED = { max: 1_000_000_000, windowS: 60 };
const SWITCHED_RETRY_AFTER_S = 30;

/** At a desk every device has the same address, so the limits for each address are lifted. */
export const DESK_LIMITS: Limits = {
  ...LIMITS,
  wrongCodes: UNLIMITED,
  offers: UNLIMITED,
  newGroups: UNLIMITED,
};

/** Plays the switches ahead of a request. False means that it gets no answer. */
export async function passSwitches({ delayMs, fault }: Switches): Promise<boolean> {
  if (delayMs > 0) await setTimeout(delayMs);
  if (fault === 'none' || fault === 'offline') return fault === 'none';
  throw new Rejection(fault, fault === 'rate_limited' ? SWITCHED_RETRY_AFTER_S : undefined);
}

export interface InProcessStandIn {
  fetch: Network['fetch'];
  storage: MemoryStorage;
  switches: Switches;
}

/** The stand-in without a socket, so that tests on a virtual clock wait for nothing real. */
export function createInProcessStandIn(limits: Partial<Limits> = {}): InProcessStandIn {
  const storage = createMemoryStorage();
  const switches = switchesSchema.parse({});
  const protocol = createProtocol(storage, { ...DESK_LIMITS, groupRequests: UNLIMITED, ...limits });

  async function answer({ pathname, searchParams }: URL, init: RequestInit): Promise<object> {
    if (!(await passSwitches(switches))) throw new TypeError('Network request failed');
    const caller = { address: '127.0.0.1', headers: init.headers as Record<string, string> };
    if (init.method !== 'PUT') return protocol.changes({ ...caller, since: searchParams.get('since') });
    const id = pathname.slice(BLOBS_PATH.length + 1);
    return protocol.put({ ...caller, id, body: Buffer.from(init.body as Uint8Array) });
  }

  return {
    storage,
    switches,
    async fetch(url, init = {}) {
      try {
        return new Response(JSON.stringify(await answer(new URL(url), init)));
      } catch (error) {
        if (!(error instanceof Rejection)) throw error;
        const { body, ...rest } = answerTo(error);
        return new Response(JSON.stringify(body), rest);
      }
    },
  };
}
