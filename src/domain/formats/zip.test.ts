import fc from 'fast-check';
import { gzipSync, strFromU8, strToU8, zipSync } from 'fflate';
import { damaged } from '../../../dev/routes/damage';
import { seededRandom } from '../../../dev/seededRandom';
import { fileOf } from '../../../dev/testing/memoryPorts';
import { Refusal } from '../../utils/refusal';
import { runToEnd } from '../../utils/sliced';
import { gunzip } from './inflate';
import { listZip, openZipEntry, readZipEntry } from './zip';

// One entry, with its sizes and the directory's place in ZIP64 records, as Python's zipfile wrote it.
const ZIP64 =
  'UEsDBC0AAAAIALqsJ17foS0I//////////8BABQAYQEAEAAPAAAAAAAAAAwAAAAAAAAAS85PSspJLVZIhtAAUEsBAi0DLQAAAAgAuqwnXt+hLQj//////////wEAFAAAAAAAAAAAAIABAAAAAGEBABAADwAAAAAAAAAMAAAAAAAAAFBLBgYsAAAAAAAAAC0ALQAAAAAAAAAAAAEAAAAAAAAAAQAAAAAAAABDAAAAAAAAAD8AAAAAAAAAUEsGBwAAAACCAAAAAAAAAAEAAABQSwUGAAAAAAEAAQBDAAAAPwAAAAAA';

async function textsIn(bytes) {
  const zip = fileOf('test.zip', bytes);
  return Promise.all((await listZip(zip)).map(async (entry) => strFromU8(await readZipEntry(zip, entry))));
}

test('a ZIP64 archive is read', async () => {
  expect(await textsIn(Buffer.from(ZIP64, 'base64'))).toEqual(['cobbles cobbles']);
});

test('a packed ZIP inside a ZIP is read in small ranges, forwards and back', async () => {
  const random = seededRandom(1);
  const noise = Uint8Array.from({ length: 100_000 }, () => random.uniform(0, 256));
  const inner = zipSync(
    Object.fromEntries(Array.from({ length: 50 }, (_, index) => [index, noise.subarray(index)])),
    { level: 0 },
  );
  const outer = fileOf('outer.zip', zipSync({ 'inner.zip': inner }, { level: 1 }));
  const read = jest.spyOn(outer, 'read');
  const nested = await openZipEntry(outer, (await listZip(outer))[0]);
  const lengths = [];
  for (const entry of await listZip(nested)) lengths.push((await readZipEntry(nested, entry)).length);
  expect(lengths).toEqual(Array.from({ length: 50 }, (_, index) => 100_000 - index));
  expect(Math.max(...read.mock.calls.map(([start, end]) => end - start))).toBeLessThan(70_000);
});

test('an entry that needs a password says so', async () => {
  const zip = fileOf('locked.zip', zipSync({ a: strToU8('a') }));
  const [entry] = await listZip(zip);
  await expect(readZipEntry(zip, { ...entry, isEncrypted: true })).rejects.toThrow('files.locked');
});

test('unpacking a gzip file stops at the limit', () => {
  const packed = gzipSync(new Uint8Array(100_000));
  expect(runToEnd(gunzip(packed, 99_999))).toBeNull();
  expect(runToEnd(gunzip(packed, 100_000))).toHaveLength(100_000);
});

test('a damaged archive gives true contents or a refusal', async () => {
  const texts = ['gravel '.repeat(50), 'cobbles'];
  const original = zipSync(
    { a: strToU8(texts[0]), b: [strToU8(texts[1]), { level: 0 }] },
    { mtime: '2026-06-01T12:00' },
  );
  const holds = (bytes) =>
    textsIn(bytes).then(
      (found) => found.every((text) => texts.includes(text)),
      (error) => error instanceof Refusal,
    );
  await fc.assert(fc.asyncProperty(damaged(original), holds), { seed: 1, numRuns: 500 });
});
