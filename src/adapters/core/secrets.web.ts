import { createStore, del, get, set } from 'idb-keyval';
import type { KeyValueStore } from '../../ports/system';

interface SealedSecret {
  key: CryptoKey;
  iv: Uint8Array<ArrayBuffer>;
  sealed: ArrayBuffer;
}

const vault = createStore('cobblewatt-secrets', 'secrets');

/** A browser has no keychain, so each secret is sealed under a key that scripts can use and cannot read. */
export const secureSecrets: KeyValueStore = {
  async get(name) {
    const secret = await get<SealedSecret>(name, vault);
    if (!secret) return null;
    return new TextDecoder().decode(
      await crypto.subtle.decrypt({ name: 'AES-GCM', iv: secret.iv }, secret.key, secret.sealed),
    );
  },

  async set(name, value) {
    const key = await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, [
      'encrypt',
      'decrypt',
    ]);
    const iv = crypto.getRandomValues(new Uint8Array(12));
    const sealed = await crypto.subtle.encrypt({ name: 'AES-GCM', iv }, key, new TextEncoder().encode(value));
    await set(name, { key, iv, sealed } satisfies SealedSecret, vault);
  },

  remove: (name) => del(name, vault),
};
