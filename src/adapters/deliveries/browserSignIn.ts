import { AuthRequest, makeRedirectUri } from 'expo-auth-session';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { ServiceFailure } from '../../ports/services';
import { Refusal } from '../../utils/refusal';
import type { Authorize } from './oauth';
import { shortened } from './serviceClient';

/**
 * True in the browser pop-up that a sign-in returns to, once it has handed its answer to the window that
 * opened it. An entry point must then start no app: that window holds the database, and closes this one.
 */
export const finishesSignIn = (): boolean => maybeCompleteAuthSession().type === 'success';

function explainBlockedPopup(error: { code?: string }): never {
  throw error.code === 'ERR_WEB_BROWSER_BLOCKED' ? new Refusal('serviceProblems.popupBlocked') : error;
}

/** The system's sign-in sheet on a phone, a pop-up in a browser. The library makes and checks PKCE and state. */
export const authorizeInBrowser: Authorize = async ({ name, clientId, authorizeUrl, scope }) => {
  const redirectUri = makeRedirectUri({ native: 'cobblewatt://oauth', path: 'oauth' });
  const request = new AuthRequest({ clientId, redirectUri, scopes: scope.split(' ').filter(Boolean) });
  const result = await request
    .promptAsync({ authorizationEndpoint: authorizeUrl })
    .catch(explainBlockedPopup);
  if (result.type === 'error' && result.params.error !== 'access_denied') {
    throw new ServiceFailure('refused', name, { detail: shortened(result.error?.message ?? '') });
  }
  if (result.type !== 'success' || !request.codeVerifier) return null;
  return { code: result.params.code, codeVerifier: request.codeVerifier, redirectUri };
};
