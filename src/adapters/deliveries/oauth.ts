import { z } from 'zod';
import { ServiceFailure, type SignInService, type Tokens } from '../../ports/services';
import type { ServiceClient } from './serviceClient';
import { checkSettings, type ServiceSettings } from './serviceSettings';

export interface Authorization {
  code: string;
  codeVerifier: string;
  redirectUri: string;
}

/** The part of a sign-in that the rider sees. Null if they back out. */
export type Authorize = (settings: ServiceSettings) => Promise<Authorization | null>;

const tokensSchema = z.object({ access_token: z.string().min(1), refresh_token: z.string().nullish() });

/**
 * OAuth 2 for a public client. The token calls use the app's own client, because expo-auth-session's have no
 * timeout and hide the status that tells an outage from a revoked sign-in.
 */
export function createSignIn(
  settings: ServiceSettings,
  send: ServiceClient,
  authorize: Authorize,
): SignInService {
  const { name, clientId, tokenUrl } = settings;

  async function requestTokens(grant: Record<string, string>): Promise<Tokens> {
    const answer = await send(tokenUrl, {
      method: 'POST',
      headers: { 'content-type': 'application/x-www-form-urlencoded' },
      body: new URLSearchParams({ ...grant, client_id: clientId }).toString(),
    });
    // RFC 6749 refuses a spent or revoked grant with 400.
    if (answer.status === 400 || answer.status === 403) throw new ServiceFailure('unauthorized', name);
    const tokens = answer.read(tokensSchema);
    return { access: tokens.access_token, refresh: tokens.refresh_token || null };
  }

  return {
    name,
    refresh: (token) => requestTokens({ grant_type: 'refresh_token', refresh_token: token }),

    async signIn() {
      checkSettings(settings);
      const granted = await authorize(settings);
      if (!granted) return null;
      return requestTokens({
        grant_type: 'authorization_code',
        code: granted.code,
        code_verifier: granted.codeVerifier,
        redirect_uri: granted.redirectUri,
      });
    },
  };
}
