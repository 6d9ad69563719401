import type { FastifyInstance } from 'fastify';
import { createHttpServer } from '../../server/http';
import { openPostgresStorage } from '../../server/postgres/storage';
import { createProtocol } from '../../server/protocol';
import type { RunningServer } from '../addresses';
import { createMemoryStorage } from './memoryStorage';
import { DESK_LIMITS, passSwitches } from './standIn';
import { SWITCHES_PATH, switchesSchema, type Switches } from './switches';

function addSwitches(server: FastifyInstance): void {
  const byAuthorization = new Map<string | undefined, Switches>();
  const switchesFor = (authorization?: string): Switches =>
    byAuthorization.get(authorization) ?? byAuthorization.get(undefined) ?? switchesSchema.parse({});

  server.put<{ Querystring: Record<string, string> }>(
    SWITCHES_PATH,
    async ({ headers: { authorization }, query }) => {
      byAuthorization.set(authorization, switchesSchema.parse({ ...switchesFor(authorization), ...query }));
      return switchesFor(authorization);
    },
  );
  server.addHook('preHandler', async ({ method, url, headers, socket }, reply) => {
    if (method === 'OPTIONS' || url.startsWith(SWITCHES_PATH)) return;
    if (await passSwitches(switchesFor(headers.authorization))) return;
    reply.hijack();
    socket.destroy();
  });
}

/** The real server if there is a database, else the stand-in. Either way it obeys the switches. */
export async function startSyncForDev(
  port: number,
  databaseUrl?: string,
): Promise<RunningServer & { url: string }> {
  const storage = databaseUrl ? await openPostgresStorage(databaseUrl, console.error) : createMemoryStorage();
  const protocol = createProtocol(storage, DESK_LIMITS);
  const server = createHttpServer({ protocol, checkHealth: storage.ping, onFailure: console.error });
  addSwitches(server);
  const url = `http://localhost:${new URL(await server.listen({ host: 'localhost', port })).port}`;
  const choice = databaseUrl
    ? 'the real server, on the PostgreSQL in DATABASE_URL'
    : 'the stand-in, in memory; set DATABASE_URL for the real server';
  return {
    url,
    description: `Sync: ${url} (${choice})`,
    async stop() {
      await server.close();
      await storage.close();
    },
  };
}
