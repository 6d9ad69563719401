export const LIVE_RIDE = `
CREATE TABLE live_ride (
  id TEXT PRIMARY KEY,
  checkpoint TEXT NOT NULL
);

CREATE TABLE live_samples (
  ride_id TEXT NOT NULL REFERENCES live_ride (id) ON DELETE CASCADE,
  first_row INTEGER NOT NULL,
  packed BLOB NOT NULL,
  PRIMARY KEY (ride_id, first_row)
) WITHOUT ROWID
`;
