export const LIVE_RIDE = `
CREATE TABLE live_ride (
  id TEXT PRIMARY KEY,
  checkpoint TEXT NOT NULL
)
`;
