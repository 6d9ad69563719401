import type { Pool } from 'pg';

/** Any number will do, as long as every process takes the same lock. */
const MIGRATION_LOCK = 0x636f6262;

/** A step's place is its number: add new ones at the end, and edit no released one. */
const SCHEMA_STEPS: readonly string[] = [
  `CREATE TABLE groups (
     id bytea PRIMARY KEY,
     counter bigint NOT NULL DEFAULT 0,
     digest bigint NOT NULL DEFAULT 0,
     blobs integer NOT NULL DEFAULT 0,
     bytes bigint NOT NULL DEFAULT 0,
     requests integer NOT NULL DEFAULT 0,
     resets_at timestamptz NOT NULL DEFAULT now(),
     is_closed boolean NOT NULL DEFAULT false
   ) WITH (fillfactor = 70);

   CREATE TABLE blobs (
     group_id bytea NOT NULL,
     id bytea NOT NULL,
     seq bigint NOT NULL,
     tag bigint NOT NULL,
     body bytea NOT NULL,
     PRIMARY KEY (group_id, id),
     UNIQUE (group_id, seq)
   );
   -- Ciphertext does not compress.
   ALTER TABLE blobs ALTER body SET STORAGE EXTERNAL;

   CREATE TABLE mailboxes (code text PRIMARY KEY, bodies bytea[] NOT NULL, expires_at timestamptz NOT NULL);

   -- Unlogged, so that no trace of an address reaches the write-ahead log or a replica.
   CREATE UNLOGGED TABLE meters (key bytea PRIMARY KEY, count integer NOT NULL, resets_at timestamptz NOT NULL);

   CREATE TABLE address_key AS SELECT uuid_send(gen_random_uuid()) || uuid_send(gen_random_uuid()) AS key`,
];

/** Safe to run from many processes at once. */
export async function migrate(pool: Pool): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    await client.query('SELECT pg_advisory_xact_lock($1)', [MIGRATION_LOCK]);
    await client.query('CREATE TABLE IF NOT EXISTS migrations (version integer PRIMARY KEY)');
    const applied = (await client.query('SELECT version FROM migrations')).rows.length;
    if (applied > SCHEMA_STEPS.length) throw new Error('its schema is from a newer release of this server');
    for (let version = applied + 1; version <= SCHEMA_STEPS.length; version++) {
      await client.query(SCHEMA_STEPS[version - 1]);
      await client.query('INSERT INTO migrations VALUES ($1)', [version]);
    }
    await client.query('COMMIT');
  } finally {
    // Closing the connection rolls back whatever did not commit.
    client.release(true);
  }
}
