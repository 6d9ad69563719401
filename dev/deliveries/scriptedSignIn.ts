import { sha256 } from '@noble/hashes/sha2.js';
import { base64urlnopad } from '@scure/base';
import { strToU8 } from 'fflate';
import type { Authorize } from '../../src/adapters/deliveries/oauth';
import type { Random } from '../../src/ports/system';
import { TEST_LOGIN } from './services';

export const challengeOf = (codeVerifier: string): string =>
  base64urlnopad.encode(sha256(strToU8(codeVerifier)));

/** Fills in the stand-in's sign-in page where there is no browser. */
export const authorizeWithTestLogin =
  (random: Random): Authorize =>
  async ({ authorizeUrl, clientId }) => {
    const redirectUri = 'cobblewatt://oauth';
    const codeVerifier = base64urlnopad.encode(random.bytes(32));
    const query = new URLSearchParams({
      response_type: 'code',
      client_id: clientId,
      redirect_uri: redirectUri,
      state: random.uuid(),
      code_challenge: challengeOf(codeVerifier),
      code_challenge_method: 'S256',
    });
    const { headers } = await fetch(`${authorizeUrl}?${query}`, {
      method: 'POST',
      body: new URLSearchParams(TEST_LOGIN),
      redirect: 'manual',
    });
    const code = new URL(headers.get('location') ?? redirectUri).searchParams.get('code');
    return code === null ? null : { code, codeVerifier, redirectUri };
  };
