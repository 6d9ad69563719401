export const TRAFFIC_LOG = `
CREATE TABLE traffic_log (
  position INTEGER PRIMARY KEY,
  ends_ride INTEGER NOT NULL,
  lines TEXT NOT NULL
)
`;
