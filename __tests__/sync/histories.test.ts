import fc from 'fast-check';
import { contentsOf, startLinkedDevices, syncAll } from '../../dev/sync/testGroup';
import { addRide } from '../../dev/sync/testRecords';
import { bikeRepository } from '../../src/db/repositories/bikeRepository';
import { routeRepository } from '../../src/db/repositories/routeRepository';
import { packColumns } from '../../src/domain/columns';
import { mergeVersions } from '../../src/domain/records/merge';
import { gpxFileOf, road } from '../../dev/routes/roads';

const deviceIndex = fc.nat(3);
const fault = fc.constantFrom('none', 'none', 'lostRequest', 'lostAnswer', 'refused', 'restored', 'backedUp');
const write = fc.record({
  device: deviceIndex,
  record: fc.nat(3),
  change: fc.constantFrom('name', 'name', 'other', 'other', 'delete'),
});
const step = fc.oneof(
  { weight: 5, arbitrary: fc.record({ write }) },
  {
    weight: 5,
    arbitrary: fc.record({
      sync: fc.uniqueArray(deviceIndex, { minLength: 1, maxLength: 2 }),
      faults: fc.array(fault, { maxLength: 5 }),
    }),
  },
  fc.record({ device: deviceIndex, shiftMs: fc.integer({ min: -1e9, max: 1e9 }) }),
  fc.record({ replay: fc.nat() }),
  fc.record({ server: fc.constantFrom('restored', 'backedUp') }),
);

test('500 histories of four devices converge and lose no write, through wrong clocks, lost and replayed requests and restores', async () => {
  const { server, devices } = await startLinkedDevices('phone', 'tablet', 'desktop', 'tv');
  const route = await devices[0].app.routes.importFile(gpxFileOf('Route', road([{ lengthM: 100 }])));
  const kinds = [
    {
      repository: bikeRepository,
      fields: { name: '', isEbike: false, archived: false },
      other: (nth) => ({ archived: nth % 2 === 0 }),
    },
    {
      repository: routeRepository,
      fields: { ...route, thumbnailSvg: null },
      other: (nth) => ({ gainM: nth }),
      payload: packColumns([Int32Array.of(4, 5, 7)]),
    },
  ];
  const { fetch } = server;

  async function startEmpty() {
    server.storage.groups.clear();
    for (const { app } of devices) {
      await app.db.write(async (tx) => {
        for (const rows of [
          'bikes',
          'routes',
          'sync_blobs',
          'sync_pending',
          "sync_state WHERE key = 'feed'",
          "record_versions WHERE type != 'member'",
        ]) {
          await tx.run(`DELETE FROM ${rows}`);
        }
      });
    }
  }

  async function play(history) {
    await startEmpty();
    const written = {};
    const sent = [];
    let faults = [];
    let restore = server.storage.backUp();
    const serverEvents = { restored: () => restore(), backedUp: () => (restore = server.storage.backUp()) };
    server.fetch = async (url, init) => {
      const next = faults.shift();
      serverEvents[next]?.();
      if (init.body) sent.push([url, init]);
      if (next === 'refused') return new Response('', { status: 502 });
      const answer = next === 'lostRequest' ? null : await fetch(url, init);
      if (!answer || next === 'lostAnswer') throw new TypeError('Network request failed');
      return answer;
    };

    const applyWrite = ({ device, record, change }, nth) =>
      devices[device].app.db.write(async (tx) => {
        const [id, { repository, fields, other, payload }] = [`record-${record}`, kinds[record % 2]];
        const before = await repository.readVersion(tx, id);
        if (!before) await repository.insert(tx, { ...fields, id, name: `Made ${nth}` }, { payload });
        else if (!before.fields || change === 'delete') await repository.remove(tx, id);
        else await repository.update(tx, id, change === 'name' ? { name: `Named ${nth}` } : other(nth));
        const [key, version] = [`${repository.type} ${id}`, await repository.readVersion(tx, id)];
        const merged = mergeVersions(written[key] ?? version, version);
        written[key] = {
          ...merged,
          payload: payload && merged.fields ? Buffer.from(payload).toString('base64') : undefined,
        };
      });

    for (const [nth, next] of history.entries()) {
      faults = [...(next.faults ?? [])];
      if (next.write) await applyWrite(next.write, nth);
      if (next.sync) await Promise.all(next.sync.map((index) => devices[index].app.sync.now()));
      if (next.shiftMs) devices[next.device].clock.shiftWallTime(next.shiftMs);
      if ('replay' in next && sent.length > 0) await fetch(...sent[next.replay % sent.length]);
      serverEvents[next.server]?.();
    }
    faults = [];
    await syncAll(...devices);
    for (const device of devices) {
      expect(await contentsOf(device)).toEqual(written);
      expect([
        await device.app.db.all('SELECT * FROM sync_pending'),
        device.app.syncStatus.getState().error,
      ]).toEqual([[], null]);
    }
  }

  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 8, maxLength: 20 }), play), {
    seed: 8,
    numRuns: 500,
    endOnFailure: true,
  });
}, 600_000);

test('a kill at any statement of a sync loses nothing and leaves no ride without its samples', async () => {
  const {
    devices: [phone, tv],
  } = await startLinkedDevices('phone', 'tv');
  let nth = 0;

  /** Each device adds a ride, the phone renames its last one and the TV deletes its own. */
  async function changeBoth() {
    nth += 2;
    await Promise.all([addRide(phone, nth), addRide(tv, nth + 1)]);
    if (nth === 2) return syncAll(phone, tv).then(changeBoth);
    await phone.app.rides.edit(`ride-${nth - 2}`, { name: 'Renamed' });
    await tv.app.rides.remove(`ride-${nth - 1}`);
    await tv.app.sync.now();
  }

  await changeBoth();
  let statementCount = 0;
  phone.disk.beforeStatement = () => void statementCount++;
  await phone.app.sync.now();
  phone.disk.beforeStatement = undefined;

  const killPoints = fc.sample(fc.noBias(fc.integer({ min: 1, max: statementCount })), {
    seed: 8,
    numRuns: 40,
  });
  for (let statementsLeft of killPoints) {
    await changeBoth();
    await new Promise((resolve) => {
      phone.disk.beforeStatement = () => --statementsLeft === 0 && resolve(phone.kill());
      void phone.app.sync.now().then(resolve);
    });
    phone.disk.beforeStatement = undefined;
    await phone.relaunch();
    expect(
      await phone.app.db.all('SELECT id FROM rides WHERE id NOT IN (SELECT id FROM ride_samples)'),
    ).toEqual([]);
    await syncAll(phone, tv);
    expect([
      (await tv.app.rides.get(`ride-${nth - 2}`)).name,
      (await phone.app.rides.get(`ride-${nth + 1}`)).name,
    ]).toEqual(['Renamed', `Ride ${nth + 1}`]);
  }
  expect(await contentsOf(phone)).toEqual(await contentsOf(tv));
  expect(await phone.app.deletedRides.list()).toHaveLength(41);
});
