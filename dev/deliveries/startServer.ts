import { setTimeout as sleep } from 'node:timers/promises';
import { fastify, type FastifyInstance } from 'fastify';
import { ZodError } from 'zod';
import { SERVICE_IDS, type ServiceId } from '../../src/domain/records/delivery';
import type { RunningServer } from '../addresses';
import { createAccounts, type Accounts, type Session } from './server/accounts';
import { addActivityRoutes } from './server/activityRoutes';
import { addOauthRoutes } from './server/oauthRoutes';
import { addPlannedRoutes } from './server/plannedRoutes';
import { SERVICE_NAMES, serviceSwitchesSchema } from './services';

const RETRY_AFTER_S = 30;
const MAX_UPLOAD_BYTES = 25 * 2 ** 20;

/** For the dev panel and tests. They know an account by any token that it was ever given. */
function addControls(server: FastifyInstance, accounts: Accounts): void {
  server.post('/stand-in/switches', async (request) => {
    const account = accounts.sessionOf(request)?.account;
    return account ? Object.assign(account, serviceSwitchesSchema.partial().parse(request.body)) : null;
  });
  server.post('/stand-in/expire', async (request) => {
    const session = accounts.sessionOf(request);
    if (session) session.isExpired = true;
    return null;
  });
}

function addApi(api: FastifyInstance, id: ServiceId, accounts: Accounts): void {
  api.addHook('preHandler', async (request, reply) => {
    const session = accounts.sessionOf(request);
    const { fault, delayMs } = session?.account ?? {};
    if (delayMs) await sleep(delayMs, null, { ref: false });
    if (!session || session.isExpired || fault === 'unauthorized')
      return reply.code(401).send({ error: 'invalid_token' });
    if (fault === 'fail') return reply.code(503).send({ error: 'Down for maintenance' });
    if (fault === 'rate_limited')
      return reply.code(429).header('retry-after', RETRY_AFTER_S).send({ error: 'Slow down' });
  });
  addActivityRoutes(api, (request) => (accounts.sessionOf(request) as Session).account, id === 'activity_a');
  if (id === 'route_service') addPlannedRoutes(api);
}

/** The route service and both activity services, each under its own path. */
export async function startServiceStandIns(port: number): Promise<RunningServer & { url: string }> {
  const server = fastify({ bodyLimit: MAX_UPLOAD_BYTES, forceCloseConnections: true });
  server.addContentTypeParser('application/vnd.ant.fit', { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );
  server.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) => done(null, Object.fromEntries(new URLSearchParams(String(body)))),
  );
  server.setErrorHandler((error, _request, reply) =>
    error instanceof ZodError ? reply.code(400).send({ error: error.message }) : reply.send(error),
  );
  server.addHook('onRequest', async (_request, reply) => {
    reply.headers({
      'access-control-allow-origin': '*',
      'access-control-allow-headers': 'authorization, content-type',
      'access-control-expose-headers': 'retry-after',
    });
  });
  server.options('*', (_request, reply) => reply.code(204).send());

  for (const id of SERVICE_IDS) {
    const accounts = createAccounts();
    server.register(
      async (service) => {
        addOauthRoutes(service, SERVICE_NAMES[id], accounts);
        addControls(service, accounts);
        service.register(async (api) => addApi(api, id, accounts), { prefix: '/api' });
      },
      { prefix: `/${id}` },
    );
  }

  const url = `http://localhost:${new URL(await server.listen({ host: 'localhost', port })).port}`;
  return {
    url,
    description: `Services: ${url} (stand-ins, in memory; each sign-in page shows its test login)`,
    stop: () => server.close(),
  };
}
