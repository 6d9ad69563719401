export const DELIVERIES = `
CREATE TABLE deliveries (
  id TEXT PRIMARY KEY,
  ride_id TEXT NOT NULL,
  destination TEXT NOT NULL,
  status TEXT NOT NULL,
  owner_device_id TEXT,
  remote_id TEXT,
  failure TEXT
);
CREATE INDEX deliveries_by_ride ON deliveries (ride_id);
CREATE INDEX deliveries_by_status ON deliveries (status, destination);

CREATE TABLE delivery_attempts (
  id TEXT PRIMARY KEY,
  ride_id TEXT NOT NULL REFERENCES rides (id) ON DELETE CASCADE,
  failures INTEGER NOT NULL DEFAULT 0,
  sent_file BLOB,
  upload_id TEXT
);

CREATE TABLE connections (
  service TEXT PRIMARY KEY,
  token_ref TEXT NOT NULL,
  auto_upload INTEGER NOT NULL,
  needs_sign_in INTEGER NOT NULL
)
`;
