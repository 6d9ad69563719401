import { createMemoryDisk } from '../../dev/testing/memoryDisk';
import { SCHEMA_STEPS } from './migrations';
import { migrate, openDatabase } from './openDatabase';
import { RECORD_REPOSITORIES } from './repositories';
import { bikeRepository } from './repositories/bikeRepository';
import { columnName } from './rowMapping';

const connect = (contents) => createMemoryDisk(contents).open('test.db');
const BIKE = { id: 'b', name: 'Gravel', isEbike: false, archived: false };

test('a migration that fails leaves nothing of itself, and is tried again', async () => {
  const connection = await connect();
  await expect(migrate(connection, ['CREATE TABLE a (x)', 'CREATE TABLE b (x); NONSENSE'])).rejects.toThrow();
  await migrate(connection, ['CREATE TABLE a (x)', 'CREATE TABLE b (x)']);
  expect(await connection.all('PRAGMA user_version', [])).toEqual([{ user_version: 2 }]);
});

test('a database from a newer release is refused and left alone', async () => {
  const connection = await connect();
  await connection.exec(`PRAGMA user_version = ${SCHEMA_STEPS.length + 1}`);
  await expect(openDatabase(connection, () => [0, 'a'])).rejects.toThrow('errors.newerData');
  expect(await connection.all('SELECT name FROM sqlite_master', [])).toEqual([]);
});

test('a file that is no database gets a clear message', async () => {
  const connection = await connect({ 'test.db': new Uint8Array(4096).fill(7) });
  await expect(openDatabase(connection, () => [0, 'a'])).rejects.toThrow('errors.databaseUnreadable');
});

test('every record’s fields are the columns of its table', async () => {
  const db = await openDatabase(await connect(), () => [0, 'a']);
  for (const { table, schema } of RECORD_REPOSITORIES) {
    const columns = await db.all('SELECT name FROM pragma_table_info(?)', [table]);
    expect(columns.map(({ name }) => name).sort()).toEqual(Object.keys(schema.shape).map(columnName).sort());
  }
});

test('an edit stamps only what changed, later than before even if the clock went back', async () => {
  let now = 5000;
  const db = await openDatabase(await connect(), () => [now, 'phone']);
  await db.write((tx) => bikeRepository.insert(tx, BIKE));
  now = 1000;
  await db.write((tx) => bikeRepository.update(tx, 'b', { name: 'Gravel', archived: true }));
  expect((await bikeRepository.readVersion(db, 'b')).stamps).toEqual({
    created: [5000, 'phone'],
    fields: { archived: [5001, 'phone'] },
  });
});

test('a delete leaves a tombstone, and overlapping writes take turns', async () => {
  const db = await openDatabase(await connect(), () => [1, 'phone']);
  const outcomes = await Promise.allSettled([
    db.write((tx) => bikeRepository.insert(tx, BIKE)),
    db.write((tx) => bikeRepository.remove(tx, 'b')),
    db.write((tx) => bikeRepository.update(tx, 'b', { name: 'Too late' })),
  ]);
  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'fulfilled', 'rejected']);
  expect(await bikeRepository.readVersion(db, 'b')).toMatchObject({ fields: null });
});
