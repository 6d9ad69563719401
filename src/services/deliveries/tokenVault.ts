import type { ServiceId } from '../../domain/records/delivery';
import type { Tokens } from '../../ports/services';
import type { KeyValueStore } from '../../ports/system';

/** Fixed, so that tokens can be erased even when the database that named them is gone. */
export const tokenRefOf = (service: ServiceId): string => `service.${service}`;

export interface TokenVault {
  read(ref: string): Promise<Tokens | null>;
  keep(ref: string, tokens: Tokens): Promise<void>;
  erase(ref: string): Promise<void>;
}

/** Each token has an entry of its own, since a pair can outgrow what secure storage holds in one. */
export function createTokenVault(secrets: KeyValueStore): TokenVault {
  return {
    async read(ref) {
      const access = await secrets.get(`${ref}.access`);
      return access === null ? null : { access, refresh: await secrets.get(`${ref}.refresh`) };
    },
    // The refresh token goes first: the service may have voided the old one, and it can replace the other.
    async keep(ref, { access, refresh }) {
      await (refresh ? secrets.set(`${ref}.refresh`, refresh) : secrets.remove(`${ref}.refresh`));
      await secrets.set(`${ref}.access`, access);
    },
    async erase(ref) {
      await secrets.remove(`${ref}.refresh`);
      await secrets.remove(`${ref}.access`);
    },
  };
}
