import { CLOSE_BLOB_ID } from '../../contracts/sync';
import { memberRepository } from '../../db/repositories/memberRepository';
import { syncPendingRepository } from '../../db/repositories/syncPendingRepository';
import { syncStateRepository } from '../../db/repositories/syncStateRepository';
import type { Clock } from '../../ports/clock';
import type { LocalDate } from '../../utils/localDate';
import { SyncFailure } from './api';
import type { Link } from './link';
import type { MembershipKeeper } from './membership';
import { compareProfiles } from './profiles';
import { pull } from './pull';
import { push } from './push';

const MAX_ROUNDS = 6;
// The other device may never finish its first upload, and this one must not wait for it for ever.
const FIRST_SYNC_PATIENCE_MS = 24 * 3_600_000;

interface RunContext {
  membership: MembershipKeeper;
  clock: Clock;
  today(): LocalDate;
  onProfileQuestion(): void;
}

/** Pulls, and draws the conclusions that need the whole feed. False if the server's digest is wrong. */
async function catchUp(link: Link, { membership, clock, onProfileQuestion }: RunContext): Promise<boolean> {
  if (!(await pull(link))) return false;
  const mustAsk = await link.db.write(async (tx) => {
    await syncPendingRepository.clearSent(tx);
    return compareProfiles(tx);
  });
  if (mustAsk) onProfileQuestion();
  const own = membership.current();
  if (own?.stage !== 'firstSync') return true;
  const hasWaitedEnough = Math.abs(clock.now() - own.joinedAt) > FIRST_SYNC_PATIENCE_MS;
  if (hasWaitedEnough || (await memberRepository.hasOtherThan(link.db, own.memberId)))
    await membership.setStage('linked');
  return true;
}

/** Once a day, so that the rider can tell which device in the list is the lost one. */
async function noteSeen({ db }: Link, memberId: string, seenOn: LocalDate): Promise<void> {
  const member = await memberRepository.get(db, memberId);
  if (member?.seenOn === seenOn && !member.hasLeft) return;
  await db.write((tx) => memberRepository.update(tx, memberId, { seenOn, hasLeft: false }));
}

export async function closeOldGroups({ db, apiFor }: Link, membership: MembershipKeeper): Promise<void> {
  const closing = await syncStateRepository.get(db, 'closing');
  if (!closing) return;
  for (const keyName of closing) {
    const keys = await membership.keyring.find(keyName);
    if (keys) await apiFor(keys).put(CLOSE_BLOB_ID, Uint8Array.of(0));
  }
  await db.write((tx) => syncStateRepository.set(tx, 'closing', null));
  await membership.pruneKeys();
}

/** One sync: pull and merge, then push and pull until nothing is left to send. */
export async function runSync(link: Link, context: RunContext): Promise<void> {
  let isDigestRight = await catchUp(link, context);
  const own = context.membership.current();
  if (!own || own.stage === 'awaitingJoiner') return;
  await noteSeen(link, own.memberId, context.today());
  for (let round = 1; ; round++) {
    const { hasSent, refusal } = await push(link);
    if (hasSent) isDigestRight = await catchUp(link, context);
    if (refusal) throw refusal;
    if (!isDigestRight || round === MAX_ROUNDS) throw new SyncFailure('unavailable');
    if (!hasSent) break;
  }
  await closeOldGroups(link, context.membership);
  await link.db.write((tx) => syncStateRepository.set(tx, 'syncedAt', context.clock.now()));
}
