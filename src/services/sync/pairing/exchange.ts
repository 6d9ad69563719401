import { x25519 } from '@noble/curves/ed25519.js';
import { bytesToNumberBE, equalBytes, numberToBytesBE } from '@noble/curves/utils.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { PAIRING_CODE_DIGITS } from '../../../contracts/sync';
import type { Random } from '../../../ports/system';
import { Refusal } from '../../../utils/refusal';
import { SyncFailure } from '../api';
import { decrypt, deriveKey, encrypt, KEY_BYTES } from '../keys';
import type { Mailbox } from './mailbox';

/**
 * The code only finds the mailbox: the server learns it, so it protects nothing. The holder commits to its
 * public key before it sees the joiner's, which leaves an interceptor one guess at the confirmation number.
 */
const VERSION = 1;
const [COMMITMENT, JOINER_KEY, HOLDER_KEY, INVITATION] = [1, 2, 3, 4];
const REFUSED = Uint8Array.of(0);
const COUNT_BYTES = 4;
const MAX_DRAWS = 5;
const HOLDER_PATIENCE_MS = 60_000;

export const CONFIRMATION_DIGITS = 5;

export interface Invitation {
  groupKey: Uint8Array;
  recordCount: number;
}

interface Party {
  random: Random;
  openMailbox(code: string): Mailbox;
}

interface Holder extends Party {
  showCode(code: string, expiresAt: number): void;
  /** What the rider reads on the joiner and types here. */
  askNumber(expiresAt: number): Promise<string>;
  invite(): Promise<Invitation>;
}

/** From 256 bits, the remainder's bias is far too small to matter. */
const digitsOf = (bytes: Uint8Array, count: number): string =>
  String(bytesToNumberBE(bytes) % BigInt(10 ** count)).padStart(count, '0');

const commitTo = (publicKey: Uint8Array): Uint8Array =>
  concatBytes(Uint8Array.of(VERSION), sha256(publicKey));

function sharedSecret(secretKey: Uint8Array, publicKey: Uint8Array): Uint8Array {
  try {
    return x25519.getSharedSecret(secretKey, publicKey);
  } catch (cause) {
    // The library refuses malformed keys, and those that would make the secret all zeros.
    throw new Refusal('sync.pairing.tampered', {}, { cause });
  }
}

function agreeOn(
  secret: Uint8Array,
  code: string,
  holderKey: Uint8Array,
  joinerKey: Uint8Array,
): { wrappingKey: Uint8Array; number: string } {
  const transcript = concatBytes(Uint8Array.of(VERSION), utf8ToBytes(code), holderKey, joinerKey);
  return {
    wrappingKey: deriveKey(secret, 'pairing wrap', transcript),
    number: digitsOf(deriveKey(secret, 'pairing number', transcript), CONFIRMATION_DIGITS),
  };
}

async function drawCode({ random, openMailbox }: Party, commitment: Uint8Array): Promise<[string, Mailbox]> {
  for (let draw = 0; draw < MAX_DRAWS; draw++) {
    const code = digitsOf(random.bytes(KEY_BYTES), PAIRING_CODE_DIGITS);
    const mailbox = openMailbox(code);
    if (await mailbox.write(COMMITMENT, commitment)) return [code, mailbox];
  }
  throw new SyncFailure('unavailable');
}

export async function sendInvitation(holder: Holder): Promise<void> {
  const { secretKey, publicKey } = x25519.keygen(holder.random.bytes(KEY_BYTES));
  const [code, mailbox] = await drawCode(holder, commitTo(publicKey));
  holder.showCode(code, mailbox.expiresAt);

  const joinerKey = await mailbox.waitFor(JOINER_KEY);
  const { wrappingKey, number } = agreeOn(sharedSecret(secretKey, joinerKey), code, publicKey, joinerKey);
  if (!(await mailbox.write(HOLDER_KEY, publicKey))) throw new Refusal('sync.pairing.tampered');

  if ((await holder.askNumber(mailbox.expiresAt)) !== number) {
    // Only a courtesy, so that the joiner stops waiting.
    mailbox.write(INVITATION, REFUSED).catch(() => undefined);
    throw new Refusal('sync.pairing.wrongNumber');
  }
  const { groupKey, recordCount } = await holder.invite();
  const sealed = encrypt(
    wrappingKey,
    concatBytes(groupKey, numberToBytesBE(recordCount, COUNT_BYTES)),
    holder.random,
  );
  if (!(await mailbox.write(INVITATION, sealed))) throw new Refusal('sync.pairing.tampered');
}

/** The result may come from an impostor until the rider has seen "Linked" on the holder. */
export async function receiveInvitation(
  joiner: Party & { showNumber(number: string): void },
  code: string,
): Promise<Invitation> {
  const mailbox = joiner.openMailbox(code);
  const [commitment, ...later] = await mailbox.read();
  if (!commitment) throw new SyncFailure('unknownCode');
  if (commitment[0] > VERSION) throw new Refusal('sync.pairing.newerApp');
  const { secretKey, publicKey } = x25519.keygen(joiner.random.bytes(KEY_BYTES));
  if (later.length > 0 || !(await mailbox.write(JOINER_KEY, publicKey)))
    throw new Refusal('sync.pairing.usedCode');

  const holderKey = await mailbox.waitFor(HOLDER_KEY, HOLDER_PATIENCE_MS);
  if (!equalBytes(commitTo(holderKey), commitment)) throw new Refusal('sync.pairing.tampered');
  const { wrappingKey, number } = agreeOn(sharedSecret(secretKey, holderKey), code, holderKey, publicKey);
  joiner.showNumber(number);

  const sealed = await mailbox.waitFor(INVITATION);
  const plain = decrypt(wrappingKey, sealed);
  if (!plain || plain.length < KEY_BYTES + COUNT_BYTES) {
    throw new Refusal(equalBytes(sealed, REFUSED) ? 'sync.pairing.wrongNumber' : 'sync.pairing.tampered');
  }
  const count = plain.subarray(KEY_BYTES, KEY_BYTES + COUNT_BYTES);
  return { groupKey: plain.slice(0, KEY_BYTES), recordCount: Number(bytesToNumberBE(count)) };
}
