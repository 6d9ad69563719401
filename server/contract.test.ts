import { createHash, randomBytes } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { createMemoryStorage } from '../dev/sync/memoryStorage';
import { createScratchDatabase } from '../dev/sync/scratchDatabase';
import { UNLIMITED } from '../dev/sync/standIn';
import { newBearer, newBlobId, wireClient } from '../dev/sync/wireClient';
import { EMPTY_DIGEST, xorTags } from '../src/contracts/sync';
import { createHttpServer } from './http';
import { LIMITS } from './limits';
import { openPostgresStorage } from './postgres/storage';
import { createProtocol } from './protocol';

const MIB = 1024 * 1024;
const tagOf = (body) => createHash('sha256').update(body).digest('hex').slice(0, 16);
const digestOf = (items) => items.reduce((sum, { tag }) => xorTags(sum, tag), EMPTY_DIGEST);
const times = (count, job) => Promise.all(Array.from({ length: count }, (_, index) => job(index)));
const countOf = (answers, status) => answers.filter((answer) => answer.status === status).length;

describe.each(['memory', 'PostgreSQL'])('the protocol on %s', (kind) => {
  const servers = [];
  const failures = [];
  let database, storage, url;
  let serial = 0;

  async function serve(limits = {}, trustProxy = ['127.0.0.1']) {
    const protocol = createProtocol(storage, { ...LIMITS, groupRequests: UNLIMITED, ...limits });
    servers.push(
      createHttpServer({
        protocol,
        trustProxy,
        checkHealth: storage.ping,
        onFailure: (error) => failures.push(error),
      }),
    );
    return servers.at(-1).listen({ host: '127.0.0.1', port: 0 });
  }
  const from = (address) => ({ 'x-forwarded-for': address });
  const newAddress = () => `2001:db8:ffff:${++serial}::1`;
  const newCode = () => `Pair ${String(++serial).padStart(6, '0')}`;
  const group = (at = url) => wireClient(at, newBearer(), from(newAddress()));
  const mailbox = (at = url) => wireClient(at, newCode(), from(newAddress()));

  beforeAll(async () => {
    database = kind === 'PostgreSQL' ? await createScratchDatabase() : null;
    storage = database
      ? await openPostgresStorage(database.url, (error) => failures.push(error))
      : createMemoryStorage();
    url = await serve();
  });
  afterEach(() => expect(failures.splice(0)).toEqual([]));
  afterAll(async () => {
    await Promise.all(servers.map((server) => server.close()));
    await storage?.close();
    await database?.drop();
  });

  test('a group has an empty feed until its first write, and sees no other group', async () => {
    const [one, other] = [group(), group()];
    const id = newBlobId();
    expect(await one.put(id, 'ride')).toMatchObject({ status: 200, seq: 1, tag: tagOf('ride') });
    expect(await one.changes()).toMatchObject({
      items: [{ id, seq: 1, tag: tagOf('ride'), body: 'cmlkZQ==' }],
      next: 1,
      more: false,
      digest: tagOf('ride'),
    });
    expect(await other.changes()).toMatchObject({
      status: 200,
      items: [],
      next: 0,
      more: false,
      digest: EMPTY_DIGEST,
    });
  });

  test('a stale write is refused, and a repeated one gets its first answer', async () => {
    const client = group();
    const id = newBlobId();
    const first = await client.put(id, 'one');
    expect(await client.put(id, 'one')).toEqual(first);
    expect((await client.put(id, 'rival')).status).toBe(412);
    const second = await client.put(id, 'two', first.tag);
    expect(await client.put(id, 'two', first.tag)).toEqual(second);
    expect((await client.put(id, 'rival', first.tag)).status).toBe(412);
    expect((await client.put(newBlobId(), 'absent', first.tag)).status).toBe(412);
    expect(await client.changes()).toMatchObject({ items: [{ id, seq: 2 }], digest: tagOf('two') });
    expect(await client.changes(99)).toMatchObject({ items: [], next: 2, more: false });
  });

  test('of eight rivals for one blob, exactly one wins', async () => {
    const client = group();
    const id = newBlobId();
    let tag;
    for (let race = 1; race <= 15; race++) {
      const answers = await times(8, (rival) => client.put(id, `${race} ${rival}`, tag));
      expect([countOf(answers, 200), countOf(answers, 412)]).toEqual([1, 7]);
      tag = answers.find(({ status }) => status === 200).tag;
    }
    expect(await client.changes()).toMatchObject({ next: 15, digest: tag });
  });

  test('writes to many groups at once each land whole in their own group', async () => {
    await times(12, async (index) => {
      const client = group();
      await client.put(newBlobId(), 'first');
      const bodies = [1, 2, 3, 4].map((nth) => randomBytes(nth * 100 + index));
      await Promise.all(bodies.map((body) => client.put(newBlobId(), body)));
      const { items, digest } = await client.readAll();
      expect(
        items
          .slice(1)
          .map(({ body }) => body)
          .sort(),
      ).toEqual(bodies.map((body) => body.toString('base64')).sort());
      expect(digest).toBe(digestOf(items));
    });
  });

  test('a page ends at 200 items or 2 MiB', async () => {
    const [many, large] = [group(), group()];
    for (let batch = 0; batch < 21; batch++) await times(10, () => many.put(newBlobId(), randomBytes(8)));
    const page = await many.changes();
    expect([page.items.length, page.next, page.more]).toEqual([200, 200, true]);
    const { items, digest } = await many.readAll();
    expect(items.map(({ seq }) => seq)).toEqual(Array.from({ length: 210 }, (_, index) => index + 1));
    expect(digest).toBe(digestOf(items));

    await times(3, () => large.put(newBlobId(), randomBytes(MIB)));
    const pages = [await large.changes(), await large.changes(2)];
    expect(pages.map((each) => [each.items.length, each.more])).toEqual([
      [2, true],
      [1, false],
    ]);
    expect((await large.put(newBlobId(), randomBytes(MIB + 1))).status).toBe(413);
  });

  test('a full group takes nothing more but always a tombstone, which makes room', async () => {
    const client = group(await serve({ group: { blobs: 3, bytes: 10_000 } }));
    const [large, small] = [newBlobId(), newBlobId()];
    const { tag } = await client.put(large, randomBytes(9990));
    const tiny = await client.put(small, randomBytes(10));
    expect(await client.put(newBlobId(), 'x')).toMatchObject({ status: 507, reason: 'quota' });
    expect((await client.put(large, randomBytes(9991), tag)).status).toBe(507);
    expect((await client.put(small, randomBytes(281), tiny.tag)).status).toBe(200);
    expect((await client.put(large, randomBytes(281), tag)).status).toBe(200);
    expect((await client.put(newBlobId(), randomBytes(9000))).status).toBe(200);
    expect((await client.put(newBlobId(), 'a fourth blob')).status).toBe(507);
  });

  test('parallel writes cannot overfill a group', async () => {
    const client = group(await serve({ group: { blobs: 100, bytes: 10_000 } }));
    expect(countOf(await times(12, () => client.put(newBlobId(), randomBytes(2000))), 200)).toBe(5);
  });

  test('reads and writes share a group’s rate, and a refusal says how long to wait', async () => {
    const at = await serve({ groupRequests: { max: 6, windowS: 600 } });
    const client = group(at);
    await client.put(newBlobId(), 'first');
    expect(countOf(await times(10, () => client.changes()), 429)).toBeGreaterThanOrEqual(4);
    const refused = await client.put(newBlobId(), 'second');
    expect(refused.status).toBe(429);
    expect(Number(refused.retryAfter)).toBeGreaterThan(400);
    expect((await group(at).changes()).status).toBe(200);
  });

  test('a rate starts again after its window', async () => {
    const client = group(await serve({ groupRequests: { max: 1, windowS: 0.05 } }));
    await client.put(newBlobId(), 'first');
    await times(3, () => client.changes());
    await setTimeout(100);
    expect((await client.put(newBlobId(), 'second')).status).toBe(200);
  });

  test('a closed group is erased and refused for good, even if the server never knew it', async () => {
    const [used, unknown] = [group(), group()];
    await used.put(newBlobId(), 'ride');
    for (const client of [used, unknown, used]) {
      expect((await client.put('close', '')).status).toBe(200);
      expect(await client.changes()).toMatchObject({ status: 401, reason: 'closed' });
      expect(await client.put(newBlobId(), 'more')).toMatchObject({ status: 401, reason: 'closed' });
    }
  });

  test('malformed requests are refused and store nothing', async () => {
    const bearer = newBearer();
    const client = (headers?) => wireClient(url, bearer, headers);
    for (const authorization of [
      '',
      'Bearer abc',
      `Bearer ${'z'.repeat(64)}`,
      'Pair 12345',
      'Basic 123456',
    ]) {
      expect((await wireClient(url, authorization).changes()).status).toBe(401);
    }
    for (const id of ['1', 'g'.repeat(32), 'a'.repeat(33), "';--"])
      expect((await client().put(id, 'x')).status).toBe(400);
    for (const since of ['-1', '1.5', '', 'x', '9'.repeat(20), '1&since=2'])
      expect((await client().changes(since)).status).toBe(400);
    expect((await client().put(newBlobId(), '')).status).toBe(400);
    expect((await client().put(newBlobId(), 'x', 'no tag')).status).toBe(400);
    expect((await client({ 'content-type': 'application/json' }).put(newBlobId(), '{}')).status).toBe(415);
    const headers = { authorization: bearer, 'content-type': 'application/octet-stream' };
    expect(
      (await fetch(`${url}/sync/blobs/${newBlobId()}`, { method: 'PUT', headers, body: 'x' })).status,
    ).toBe(428);
    expect((await client().changes()).items).toEqual([]);
  });

  test('a browser on any origin may call, and may read a refusal', async () => {
    const preflight = await fetch(`${url}/sync/blobs/${newBlobId()}`, { method: 'OPTIONS' });
    expect(preflight.headers.get('access-control-allow-headers')).toMatch(/Authorization.*If-Match/);
    const { headers } = await fetch(`${url}/sync/changes`);
    expect(headers.get('access-control-allow-origin')).toBe('*');
    expect(headers.get('access-control-expose-headers')).toBe('Retry-After');
  });

  test('a mailbox takes four small blobs, once each and in order', async () => {
    const client = mailbox();
    expect((await client.put('2', 'early')).status).toBe(404);
    expect((await client.put('1', randomBytes(1025))).status).toBe(413);
    for (const position of [1, 2, 3, 4]) {
      if (position === 2) expect((await client.put('3', 'early')).status).toBe(412);
      expect(await client.put(`${position}`, `step ${position}`)).toMatchObject({
        status: 200,
        seq: position,
      });
      expect((await client.put(`${position}`, `step ${position}`)).status).toBe(200);
      expect((await client.put(`${position}`, 'rival')).status).toBe(412);
    }
    expect((await client.put('5', 'extra')).status).toBe(400);
    expect(await client.changes(2)).toMatchObject({ items: [{ id: '3' }, { id: '4' }], next: 4 });
  });

  test('an expired code is unknown, and can be drawn again', async () => {
    const code = newCode();
    const client = wireClient(url, code, from(newAddress()));
    await wireClient(await serve({ mailboxLifetimeS: 0.05 }), code, from(newAddress())).put('1', 'old');
    await setTimeout(100);
    expect(await client.changes()).toMatchObject({ status: 404, reason: 'unknown_code' });
    expect((await client.put('2', 'late')).status).toBe(404);
    expect((await client.put('1', 'new')).status).toBe(200);
    await storage.sweep();
    expect((await client.changes()).items).toMatchObject([{ tag: tagOf('new') }]);
  });

  test('an address has ten wrong codes, and after them a right one tells it nothing', async () => {
    const [code, address] = [newCode(), from(newAddress())];
    await wireClient(url, code, address).put('1', 'offer');
    for (let poll = 0; poll < 15; poll++)
      expect((await wireClient(url, code, address).changes()).status).toBe(200);
    const guesses = await times(14, () => wireClient(url, newCode(), address).changes());
    expect([countOf(guesses, 404), countOf(guesses, 429)]).toEqual([10, 4]);
    expect((await wireClient(url, code, address).changes()).status).toBe(429);
    expect((await wireClient(url, code, from(newAddress())).changes()).status).toBe(200);
  });

  test('an IPv6 /64 has ten offers, and an IPv4 address twenty new groups, however it is written', async () => {
    const offers = await times(12, (host) =>
      wireClient(url, newCode(), from(`2001:DB8::${host}:0:0:1`)).put('1', 'offer'),
    );
    expect(countOf(offers, 200)).toBe(10);
    const groups = await times(22, (index) =>
      wireClient(url, newBearer(), from(`${index % 2 ? '::ffff:' : ''}192.0.2.7`)).put(newBlobId(), 'x'),
    );
    expect(countOf(groups, 200)).toBe(20);
  });

  test('only a trusted proxy can say whose request it is', async () => {
    const address = newAddress();
    const proxied = await times(12, () =>
      wireClient(url, newCode(), from(`${newAddress()}, ${address}`)).changes(),
    );
    const direct = await serve({}, false);
    const unproxied = await times(12, () => mailbox(direct).changes());
    expect([countOf(proxied, 429), countOf(unproxied, 429)]).toEqual([2, 2]);
  });
});
