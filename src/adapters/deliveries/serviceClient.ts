import { z } from 'zod';
import type { CorePorts } from '../../ports/core';
import { ServiceFailure } from '../../ports/services';
import { retryAfterMsOf } from '../../utils/retryAfter';
import { checkSettings, type ServiceSettings } from './serviceSettings';

const TIMEOUT_MS = 30_000;
const MAX_DETAIL_LENGTH = 200;

interface ServiceRequest extends Pick<RequestInit, 'method' | 'body'> {
  headers: Record<string, string>;
  signal?: AbortSignal;
  timeoutMs?: number;
}

export interface Answer {
  status: number;
  /** Throws the `ServiceFailure` that a refusal, or a body of another shape, amounts to. */
  read<Body>(schema: z.ZodType<Body>): Body;
}

export type ServiceClient = (url: string, request: ServiceRequest) => Promise<Answer>;

const errorSchema = z.object({ error: z.string() });

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** An unreadable success is taken for a passing fault, since a hotel's Wi-Fi page looks just like one. */
function problemOf(status: number): ServiceFailure['problem'] {
  if (status === 401) return 'unauthorized';
  if (status === 404) return 'notFound';
  if (status === 429) return 'rateLimited';
  return status >= 400 && status < 500 && status !== 408 ? 'refused' : 'unavailable';
}

export const shortened = (detail: string): string => detail.slice(0, MAX_DETAIL_LENGTH);

export function createServiceClient(
  settings: ServiceSettings,
  { network, clock }: Pick<CorePorts, 'network' | 'clock'>,
): ServiceClient {
  function answerOf({ ok, status, headers }: Response, body: unknown): Answer {
    return {
      status,
      read(schema) {
        const parsed = schema.safeParse(body);
        if (ok && parsed.success) return parsed.data;
        throw new ServiceFailure(problemOf(status), settings.name, {
          detail: shortened(errorSchema.safeParse(body).data?.error ?? `HTTP ${status}`),
          retryAfterMs: retryAfterMsOf(headers.get('retry-after'), clock.now()),
        });
      },
    };
  }

  return async (url, { signal, timeoutMs = TIMEOUT_MS, headers, ...init }) => {
    checkSettings(settings);
    const request = new AbortController();
    const abort = (): void => request.abort();
    const cancelTimeout = clock.after(timeoutMs, abort);
    signal?.addEventListener('abort', abort);
    if (signal?.aborted) abort();
    try {
      const response = await network.fetch(url, {
        ...init,
        headers: { accept: 'application/json', ...headers },
        credentials: 'omit',
        // A redirect could carry a token or a ride to an address that nobody checked.
        redirect: 'error',
        signal: request.signal,
      });
      return answerOf(response, parseJson(await response.text()));
    } catch {
      throw new ServiceFailure('unreachable', settings.name);
    } finally {
      cancelTimeout();
      signal?.removeEventListener('abort', abort);
    }
  };
}
