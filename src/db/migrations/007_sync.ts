export const SYNC = `
-- Fields that a newer release added to a record. This one keeps them and hands them on.
CREATE TABLE unknown_fields (
  type TEXT NOT NULL,
  id TEXT NOT NULL,
  fields TEXT NOT NULL,
  PRIMARY KEY (type, id)
);
CREATE TRIGGER record_deleted AFTER INSERT ON record_versions WHEN new.deleted
  BEGIN DELETE FROM unknown_fields WHERE type = new.type AND id = new.id; END;

CREATE TABLE deleted_rides (
  id TEXT PRIMARY KEY,
  deleted_at INTEGER NOT NULL,
  start_at INTEGER NOT NULL,
  device TEXT NOT NULL,
  fields TEXT NOT NULL,
  packed BLOB NOT NULL
);

CREATE TABLE group_members (
  id TEXT PRIMARY KEY,
  device_id TEXT NOT NULL,
  kind TEXT NOT NULL,
  name TEXT,
  linked_on TEXT NOT NULL,
  seen_on TEXT NOT NULL,
  has_left INTEGER NOT NULL
);

CREATE TABLE sync_state (
  key TEXT PRIMARY KEY,
  value TEXT NOT NULL
);

-- What the server holds, as far as this device knows.
CREATE TABLE sync_blobs (
  id TEXT PRIMARY KEY,
  tag TEXT NOT NULL,
  state TEXT NOT NULL,
  type TEXT,
  record_id TEXT,
  part INTEGER,
  revision INTEGER,
  chunk_count INTEGER,
  body BLOB
);
CREATE INDEX sync_blobs_by_record ON sync_blobs (type, record_id);
CREATE INDEX sync_blobs_by_state ON sync_blobs (state);

-- Records that differ from what the feed last showed.
CREATE TABLE sync_pending (
  type TEXT NOT NULL,
  id TEXT NOT NULL,
  is_sent INTEGER NOT NULL DEFAULT 0,
  PRIMARY KEY (type, id)
) WITHOUT ROWID;
CREATE TRIGGER record_written AFTER INSERT ON record_versions
  WHEN EXISTS (SELECT 1 FROM sync_state WHERE key = 'membership')
  BEGIN INSERT OR REPLACE INTO sync_pending (type, id) VALUES (new.type, new.id); END
`;
