const LONGEST_MS = 24 * 3_600_000;

/** How long a `Retry-After` header asks to wait, given in seconds or as a date. Zero if it does not say. */
export function retryAfterMsOf(header: string | null, now: number): number {
  const waitMs = /^\d+$/.test(header ?? '') ? Number(header) * 1000 : Date.parse(header ?? '') - now;
  return waitMs > 0 ? Math.min(waitMs, LONGEST_MS) : 0;
}
