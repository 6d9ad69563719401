import { randomBytes } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { Client } from 'pg';
import { createScratchDatabase, queryOnce } from '../dev/sync/scratchDatabase';
import { startServerProcess } from '../dev/sync/serverProcess';
import { newBearer, newBlobId, wireClient } from '../dev/sync/wireClient';
import { EMPTY_DIGEST, xorTags } from '../src/contracts/sync';
import { readSettings } from './settings';

const running = [];
let database, one, other;

async function start() {
  const server = await startServerProcess({ DATABASE_URL: database.url, TRUST_PROXY: '127.0.0.1' });
  running.push(server);
  return server;
}

/** Makes a write to that blob wait inside its transaction until the result is called. */
async function blockWritesTo(id) {
  const blocker = new Client(database.url);
  await blocker.connect();
  await blocker.query(`BEGIN; SELECT 1 FROM blobs WHERE id = '\\x${id}' FOR UPDATE`);
  return () => blocker.end();
}

async function untilWaiting(count) {
  const waiting =
    "SELECT 1 FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
  while ((await queryOnce(database.url, waiting)).length < count) await setTimeout(10);
}

beforeAll(async () => {
  database = await createScratchDatabase();
  // Both migrate the empty database at once.
  [one, other] = await Promise.all([start(), start()]);
});
afterAll(async () => {
  await Promise.all(running.map((server) => server.stop()));
  await database?.drop();
});

test('a reader misses neither of two writes when the first stays open across the second', async () => {
  const bearer = newBearer();
  const [slowId, quickId] = [newBlobId(), newBlobId()];
  const { tag, seq } = await wireClient(one.url, bearer).put(slowId, 'before');
  const unblock = await blockWritesTo(slowId);
  const slow = wireClient(one.url, bearer).put(slowId, 'slow', tag);
  await untilWaiting(1);
  const quick = wireClient(other.url, bearer).put(quickId, 'quick');
  await untilWaiting(2);
  const during = wireClient(other.url, bearer).changes(seq);
  await unblock();
  await Promise.all([slow, quick]);
  const after = await wireClient(other.url, bearer).changes((await during).next);
  expect([...(await during).items, ...after.items].map(({ id }) => id)).toEqual([slowId, quickId]);
});

test('a reader among sixteen writers on two processes sees every write, and a true digest each time', async () => {
  const bearer = newBearer();
  const writes = Promise.all(
    Array.from({ length: 16 }, async (_, writer) => {
      const client = wireClient((writer % 2 ? one : other).url, bearer);
      const id = newBlobId();
      for (let edit = 0, tag; edit < 6; edit++) ({ tag } = await client.put(id, randomBytes(64 + edit), tag));
    }),
  );
  const tags = new Map();
  let cursor = 0;
  for (let poll = 1; poll <= 40; poll++) {
    if (poll === 40) await writes;
    const page = await wireClient(one.url, bearer).changes(cursor);
    for (const { id, tag } of page.items) tags.set(id, tag);
    expect([...tags.values()].reduce(xorTags, EMPTY_DIGEST)).toBe(page.digest);
    cursor = page.next;
  }
  expect([tags.size, cursor]).toEqual([16, 96]);
});

test('killing the server in mid-write loses no acknowledged change', async () => {
  const doomed = await start();
  const bearer = newBearer();
  const acknowledged = [];
  async function writeUntilCutOff() {
    for (;;) {
      const [id, body] = [newBlobId(), randomBytes(4096)];
      const { status } = await wireClient(doomed.url, bearer).put(id, body);
      if (status === 200 && acknowledged.push({ id, body: body.toString('base64') }) === 60)
        void doomed.stop('SIGKILL');
    }
  }
  await Promise.allSettled(Array.from({ length: 8 }, writeUntilCutOff));

  const { items, digest } = await wireClient(one.url, bearer).readAll();
  expect(acknowledged.length).toBeGreaterThanOrEqual(60);
  expect(items.map(({ id, body }) => ({ id, body }))).toEqual(expect.arrayContaining(acknowledged));
  expect(items.map(({ tag }) => tag).reduce(xorTags)).toBe(digest);
});

test('on SIGTERM it finishes the write in progress and exits cleanly', async () => {
  const server = await start();
  const [client, id] = [wireClient(server.url), newBlobId()];
  const { tag } = await client.put(id, 'before');
  const unblock = await blockWritesTo(id);
  const write = client.put(id, 'after', tag);
  await untilWaiting(1);
  const exitCode = server.stop();
  await unblock();
  expect([(await write).status, await exitCode]).toEqual([200, 0]);
});

test('it outlives its database connections, and keeps no token or address in its log or database', async () => {
  const [bearer, address] = [newBearer(), { 'x-forwarded-for': '192.0.2.99' }];
  await wireClient(one.url, bearer, address).put(newBlobId(), 'sealed');
  await wireClient(one.url, 'Pair 424242', address).changes();
  await queryOnce(
    database.url,
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND pid != pg_backend_pid() AND backend_type = 'client backend'",
  );
  while (!one.output().includes('Failure') || !(await fetch(`${one.url}/health`)).ok) await setTimeout(10);

  const token = bearer.slice('Bearer '.length);
  const kept = Buffer.concat([await database.dump(), Buffer.from(one.output())]);
  expect(kept.includes('sealed')).toBe(true);
  expect(
    [token, Buffer.from(token, 'hex'), '424242', '192.0.2.99'].filter((secret) => kept.includes(secret)),
  ).toEqual([]);
});

test('a missing or unusable database is explained in one line', async () => {
  await expect(startServerProcess({ DATABASE_URL: '' })).rejects.toThrow(
    /^Exit 1: Set DATABASE_URL to .*\n$/,
  );
  await expect(
    startServerProcess({ DATABASE_URL: database.url.replace('scratch', 'absent') }),
  ).rejects.toThrow(/^Exit 1: Cannot use the PostgreSQL database in DATABASE_URL: .*absent.*\n$/);
});

test('settings have defaults, and a wrong one is named', () => {
  const DATABASE_URL = 'postgres:///cobblewatt';
  expect(readSettings({ DATABASE_URL, PORT: '', TRUST_PROXY: '::1, 10.0.0.0/8' })).toEqual({
    DATABASE_URL,
    HOST: '127.0.0.1',
    PORT: 8787,
    TRUST_PROXY: ['::1', '10.0.0.0/8'],
  });
  expect(() => readSettings({ DATABASE_URL, PORT: 'http' })).toThrow(/^PORT/);
  expect(() => readSettings({ DATABASE_URL, TRUST_PROXY: 'true' })).toThrow(/^TRUST_PROXY/);
});
