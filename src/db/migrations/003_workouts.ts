export const WORKOUTS = `
CREATE TABLE workouts (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  purpose TEXT NOT NULL,
  guidance TEXT NOT NULL,
  ftp_w REAL NOT NULL,
  created_at INTEGER NOT NULL,
  steps TEXT NOT NULL
)
`;
