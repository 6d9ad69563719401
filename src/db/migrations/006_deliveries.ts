export const DELIVERIES = `
CREATE TABLE deliveries (
  id TEXT PRIMARY KEY,
  ride_id TEXT NOT NULL,
  destination TEXT NOT NULL,
  status TEXT NOT NULL,
  owner_device_id TEXT,
  remote_id TEXT
);
CREATE INDEX deliveries_by_ride ON deliveries (ride_id)
`;
