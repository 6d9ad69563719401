import { contentsOf, startLinkedDevices, syncAll } from '../../dev/sync/testGroup';
import { addBike, addRide, bikeNames } from '../../dev/sync/testRecords';
import { syncStateRepository } from '../../src/db/repositories/syncStateRepository';
import { bikeSchema } from '../../src/domain/records/bike';
import { blobIdOf, openBlob, sealPart } from '../../src/services/sync/blobs';
import { createKeyring } from '../../src/services/sync/keys';

/** Two linked devices, and a hand on their group's blobs. */
async function groupWithHandle() {
  const {
    server,
    devices: [phone, tv],
  } = await startLinkedDevices('phone', 'tv');
  const { keyName } = await syncStateRepository.get(phone.app.db, 'membership');
  const keys = await createKeyring(phone.corePorts.secrets).find(keyName);
  const [{ blobs }] = server.storage.groups.values();
  const idOf = (type, id, part = 0) => blobIdOf(keys, { type, id }, part);
  async function overwrite(id, body) {
    const condition = blobs.has(id) ? { 'if-match': `"${blobs.get(id).tag}"` } : { 'if-none-match': '*' };
    const headers = { authorization: `Bearer ${keys.token}`, ...condition };
    expect(
      (await server.fetch(`https://sync.invalid/sync/blobs/${id}`, { method: 'PUT', headers, body })).ok,
    ).toBe(true);
  }
  function writeAsNewerApp(type, id, fields) {
    const version = { type, id, fields, stamps: { created: [1, 'newer'], fields: {} } };
    return overwrite(
      idOf(type, id),
      sealPart(keys, { type, id, part: 0, chunkCount: 0, version }, phone.corePorts.random),
    );
  }
  const fieldsOnServer = (type, id) =>
    openBlob(keys, idOf(type, id), blobs.get(idOf(type, id)).body).version.fields;
  return { phone, tv, blobs, idOf, overwrite, writeAsNewerApp, fieldsOnServer };
}

const flipped = (body, offset) => Uint8Array.from(body).with(offset, body.at(offset) ^ 1);

test('altered, swapped and replayed blobs change nothing on a device, and are mended', async () => {
  const { phone, tv, blobs, idOf, overwrite } = await groupWithHandle();
  const bikes = await Promise.all(
    ['Altered', 'Swapped', 'Old name', 'Deleted'].map((name) => addBike(phone, name)),
  );
  await syncAll(phone, tv);
  const [altered, swapped, renamed, deleted] = bikes.map(({ id }) => blobs.get(idOf('bike', id)));
  await phone.app.bikes.edit(bikes[2].id, { name: 'New name' });
  await phone.app.bikes.remove(bikes[3].id);
  await syncAll(phone, tv);
  const before = await contentsOf(tv);

  const forgeries = [
    [altered.id, flipped(altered.body, 60)],
    [swapped.id, renamed.body],
    [renamed.id, renamed.body],
    [deleted.id, deleted.body],
  ];
  for (const [id, body] of forgeries) await overwrite(id, body);
  await syncAll(tv, phone);
  expect([await contentsOf(tv), await contentsOf(phone)]).toEqual([before, before]);
  expect(forgeries.filter(([id, body]) => blobs.get(id).body.equals(body))).toEqual([]);
  expect(await tv.app.sync.overview()).toMatchObject({ pendingCount: 0, unreadableCount: 0 });
});

test('a ride with a damaged chunk is set aside, holds up nothing else, and arrives once it is sent again', async () => {
  const { phone, tv, blobs, idOf, overwrite } = await groupWithHandle();
  await addRide(phone, 1);
  await addRide(phone, 2);
  await phone.app.sync.now();
  const chunk = blobs.get(idOf('ride', 'ride-1', 1));
  await overwrite(chunk.id, flipped(chunk.body, -1));
  await tv.app.sync.now();
  expect([await tv.app.rides.get('ride-1'), (await tv.app.rides.get('ride-2')).name]).toEqual([
    null,
    'Ride 2',
  ]);
  expect((await tv.app.sync.overview()).unreadableCount).toBe(1);

  await syncAll(phone, tv);
  expect(await contentsOf(tv)).toEqual(await contentsOf(phone));
});

test('an older app’s edit preserves the fields that a newer one added', async () => {
  const { phone, writeAsNewerApp, fieldsOnServer } = await groupWithHandle();
  const fields = { name: 'Gravel', isEbike: false, archived: false, tyres: { widthMm: 42 } };
  await writeAsNewerApp('bike', 'bike', fields);
  await phone.app.sync.now();
  await phone.relaunch();
  await phone.app.bikes.edit('bike', { name: 'Renamed' });
  await phone.app.sync.now();
  expect(fieldsOnServer('bike', 'bike')).toEqual({ ...fields, name: 'Renamed' });
});

test('unknown types and formats are parked and never overwritten, while the rest syncs on', async () => {
  const { phone, tv, blobs, idOf, overwrite, writeAsNewerApp } = await groupWithHandle();
  const { id } = await addBike(phone, 'Reformatted');
  await syncAll(phone, tv);
  await writeAsNewerApp('wheelset', 'wheels', { depthMm: 50 });
  await overwrite(idOf('bike', id), Uint8Array.of(2, 7, 7));
  await phone.app.bikes.edit(id, { name: 'Edited here' });
  await addBike(phone, 'Another');
  await syncAll(phone, tv);

  expect([...blobs.get(idOf('bike', id)).body]).toEqual([2, 7, 7]);
  expect(await bikeNames(tv)).toEqual(['Another', 'Reformatted']);
  expect(await phone.app.sync.overview()).toMatchObject({ needsUpdate: true, pendingCount: 1 });
  expect(phone.app.syncStatus.getState().error).toBeNull();
});

test('a parked record is taken in by the first launch that understands it', async () => {
  const { phone, writeAsNewerApp } = await groupWithHandle();
  await writeAsNewerApp('bike', 'bike', { name: 'Gravel', isEbike: false, archived: false });
  const { safeParse } = bikeSchema;
  bikeSchema.safeParse = () => safeParse(null);
  await phone.app.sync.now();
  bikeSchema.safeParse = safeParse;
  expect([await bikeNames(phone), (await phone.app.sync.overview()).needsUpdate]).toEqual([[], true]);

  await phone.relaunch();
  await phone.app.sync.now();
  expect([await bikeNames(phone), (await phone.app.sync.overview()).needsUpdate]).toEqual([
    ['Gravel'],
    false,
  ]);
});
