import { randomBytes, randomUUID } from 'node:crypto';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { challengeOf } from '../scriptedSignIn';
import { TEST_LOGIN } from '../services';
import type { Account, Accounts } from './accounts';
import { signInPage } from './signInPage';

const USERNAME = `${TEST_LOGIN.username}(?:-[a-z0-9]+)?`;

const authorizeSchema = z.object({
  response_type: z.literal('code'),
  client_id: z.string(),
  redirect_uri: z.string().regex(/^(cobblewatt:\/|http:\/\/(localhost|127\.0\.0\.1):\d+)\/oauth$/),
  state: z.string(),
  code_challenge: z.string(),
  code_challenge_method: z.literal('S256'),
});

interface Form {
  Body: Record<string, string | undefined> | undefined;
}

/** Each browser profile is offered an account of its own, and the same one when it comes back. */
function usernameFor({ headers }: FastifyRequest): string {
  const remembered = new RegExp(`standInUser=(${USERNAME})`).exec(headers.cookie ?? '')?.[1];
  return remembered ?? `${TEST_LOGIN.username}-${randomBytes(3).toString('hex')}`;
}

/** A strict authorization server: PKCE is required, a code works once, and refresh tokens rotate. */
export function addOauthRoutes(server: FastifyInstance, serviceName: string, accounts: Accounts): void {
  const grants = new Map<string, z.infer<typeof authorizeSchema> & { account: Account }>();

  server.get('/authorize', (request, reply) => {
    authorizeSchema.parse(request.query);
    return reply.type('text/html').send(signInPage(serviceName, usernameFor(request)));
  });

  server.post<Form>('/authorize', (request, reply) => {
    const asked = authorizeSchema.parse(request.query);
    const { username = '', password, cancel } = request.body ?? {};
    const sendBack = (answer: Record<string, string>): unknown =>
      reply.redirect(`${asked.redirect_uri}?${new URLSearchParams({ ...answer, state: asked.state })}`, 303);
    if (cancel) return sendBack({ error: 'access_denied' });
    if (!new RegExp(`^${USERNAME}$`).test(username) || password !== TEST_LOGIN.password) {
      return reply.type('text/html').send(signInPage(serviceName, usernameFor(request), true));
    }
    const account = accounts.named(username);
    if (account.fault === 'unauthorized') account.fault = 'none';
    const code = randomUUID();
    grants.set(code, { ...asked, account });
    reply.header('set-cookie', `standInUser=${username}; HttpOnly; SameSite=Lax`);
    return sendBack({ code });
  });

  function redeem({
    code = '',
    code_verifier: verifier = '',
    ...form
  }: NonNullable<Form['Body']>): Account | undefined {
    const grant = grants.get(code);
    grants.delete(code);
    const isGenuine =
      grant?.code_challenge === challengeOf(verifier) &&
      grant.redirect_uri === form.redirect_uri &&
      grant.client_id === form.client_id;
    return isGenuine ? grant.account : undefined;
  }

  server.post<Form>('/token', ({ body: form = {} }, reply) => {
    const { grant_type: grantType, refresh_token: refreshToken = '' } = form;
    const account = grantType === 'refresh_token' ? accounts.refreshTokens.get(refreshToken) : redeem(form);
    if (!account || account.fault === 'unauthorized') return reply.code(400).send({ error: 'invalid_grant' });
    accounts.refreshTokens.delete(refreshToken);
    return reply.send(accounts.issueTokens(account));
  });
}
