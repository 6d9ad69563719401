import { createHmac } from 'node:crypto';
import { isIPv6, SocketAddress } from 'node:net';
import type { Limits } from '../limits';
import type { Storage } from '../storage';
import { requireWithin } from './rejection';

const MAPPED_IPV4 = '::ffff:';

/** One IPv6 subscriber holds a whole /64, so limits count that network and not its addresses. */
function networkOf(address: string): string {
  if (!isIPv6(address)) return address;
  const shortest = new SocketAddress({ address, family: 'ipv6' }).address;
  if (shortest.startsWith(MAPPED_IPV4)) return shortest.slice(MAPPED_IPV4.length);
  const [head, tail = []] = shortest.split('::').map((side) => side.split(':').filter(Boolean));
  const zeros = Array<string>(8 - head.length - tail.length).fill('0');
  return [...head, ...zeros, ...tail].slice(0, 4).join(':');
}

/** Spends one of an address's allowance, and rejects once it is used up. The result gives that one back. */
export async function spendAllowance(
  { storage, limits }: { storage: Storage; limits: Limits },
  allowance: 'wrongCodes' | 'offers' | 'newGroups',
  address: string,
): Promise<() => Promise<unknown>> {
  const key = createHmac('sha256', storage.addressKey)
    .update(`${allowance} ${networkOf(address)}`)
    .digest('hex');
  const meter = { key, windowS: limits[allowance].windowS };
  requireWithin(limits[allowance], await storage.count(meter, 1));
  return () => storage.count(meter, -1);
}
