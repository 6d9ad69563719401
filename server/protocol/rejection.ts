import type { RefusalReason } from '../../src/contracts/sync';
import type { Rate } from '../limits';
import type { Tally } from '../storage';

/** A request that the protocol turns down. */
export class Rejection extends Error {
  readonly reason: RefusalReason;
  readonly retryAfterS?: number;

  constructor(reason: RefusalReason, retryAfterS?: number) {
    super(reason);
    this.reason = reason;
    this.retryAfterS = retryAfterS;
  }
}

export function requireWithin({ max }: Rate, { count, resetsInS }: Tally): void {
  if (count > max) throw new Rejection('rate_limited', Math.max(1, Math.ceil(resetsInS)));
}
