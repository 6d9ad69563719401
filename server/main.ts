import { createHttpServer } from './http';
import { LIMITS } from './limits';
import { openPostgresStorage } from './postgres/storage';
import { createProtocol } from './protocol';
import { readSettings } from './settings';

const SWEEP_EVERY_MS = 60_000;
const SHUTDOWN_GRACE_MS = 10_000;

// A connection refused at several addresses has a code and no message.
const describe = (error: NodeJS.ErrnoException): string => error.message || String(error.code);

function logFailure(error: Error): void {
  console.error(`Failure: ${describe(error)}`);
}

async function main(): Promise<void> {
  const { DATABASE_URL, HOST, PORT, TRUST_PROXY } = readSettings(process.env);
  const storage = await openPostgresStorage(DATABASE_URL, logFailure).catch((error: Error) => {
    throw new Error(`Cannot use the PostgreSQL database in DATABASE_URL: ${describe(error)}`);
  });
  const server = createHttpServer({
    protocol: createProtocol(storage, LIMITS),
    checkHealth: storage.ping,
    onFailure: logFailure,
    trustProxy: TRUST_PROXY,
  });
  const sweeper = setInterval(() => storage.sweep().catch(logFailure), SWEEP_EVERY_MS);

  async function shutDown(): Promise<void> {
    clearInterval(sweeper);
    setTimeout(() => server.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
    await server.close();
    await storage.close();
    process.exit(0);
  }
  // Under npm, Ctrl-C arrives twice: from the terminal and passed on by npm.
  let shutdown: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM'] as const)
    process.on(signal, () => void (shutdown ??= shutDown()));

  console.log(`Sync server listening on ${await server.listen({ host: HOST, port: PORT })}`);
}

main().catch((error: Error) => {
  console.error(describe(error));
  process.exit(1);
});
