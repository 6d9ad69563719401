export const TRAFFIC_LOG = `
CREATE TABLE traffic_log (
  position INTEGER PRIMARY KEY,
  lines TEXT NOT NULL
)
`;
