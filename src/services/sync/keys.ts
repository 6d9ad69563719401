import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import type { KeyValueStore, Random } from '../../ports/system';

export const KEY_BYTES = 32;
const NONCE_BYTES = 24;
export const SEAL_TAG_BYTES = 16;
const SECRET_NAME = 'sync.groupKeys';

export interface GroupKeys {
  groupKey: Uint8Array;
  /** Stands for the key in the database, and gives nothing of it away. */
  name: string;
  sealKey: Uint8Array;
  idKey: Uint8Array;
  token: string;
}

export const deriveKey = (secret: Uint8Array, purpose: string, salt?: Uint8Array): Uint8Array =>
  hkdf(sha256, secret, salt, utf8ToBytes(`cobblewatt ${purpose}`), KEY_BYTES);

export function deriveGroupKeys(groupKey: Uint8Array): GroupKeys {
  return {
    groupKey,
    name: bytesToHex(deriveKey(groupKey, 'name')),
    sealKey: deriveKey(groupKey, 'seal'),
    idKey: deriveKey(groupKey, 'id'),
    token: bytesToHex(deriveKey(groupKey, 'token')),
  };
}

/** A random nonce, then the ciphertext. */
export function encrypt(
  key: Uint8Array,
  plain: Uint8Array,
  random: Random,
  associated?: Uint8Array,
): Uint8Array {
  const nonce = random.bytes(NONCE_BYTES);
  return concatBytes(nonce, xchacha20poly1305(key, nonce, associated).encrypt(plain));
}

/** Null if the bytes were not sealed with this key and associated data. */
export function decrypt(key: Uint8Array, sealed: Uint8Array, associated?: Uint8Array): Uint8Array | null {
  try {
    return xchacha20poly1305(key, sealed.subarray(0, NONCE_BYTES), associated).decrypt(
      sealed.subarray(NONCE_BYTES),
    );
  } catch {
    return null;
  }
}

/**
 * Group keys in secure storage. A key is added before the database names it and dropped after, so a crash
 * strands neither. Only the database says whether this device is linked: iOS keeps secrets across a reinstall.
 */
export interface Keyring {
  find(name: string): Promise<GroupKeys | null>;
  add(keys: GroupKeys): Promise<void>;
  keepOnly(names: readonly string[]): Promise<void>;
}

export function createKeyring(secrets: KeyValueStore): Keyring {
  const read = async (): Promise<Record<string, string>> =>
    JSON.parse((await secrets.get(SECRET_NAME)) ?? '{}');
  return {
    async find(name) {
      const hex = (await read())[name];
      return hex ? deriveGroupKeys(hexToBytes(hex)) : null;
    },
    add: async ({ name, groupKey }) =>
      secrets.set(SECRET_NAME, JSON.stringify({ ...(await read()), [name]: bytesToHex(groupKey) })),
    async keepOnly(names) {
      const held = Object.entries(await read());
      const kept = held.filter(([name]) => names.includes(name));
      if (kept.length === held.length) return;
      await (kept.length > 0
        ? secrets.set(SECRET_NAME, JSON.stringify(Object.fromEntries(kept)))
        : secrets.remove(SECRET_NAME));
    },
  };
}
