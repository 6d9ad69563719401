export const SEASON = `
CREATE TABLE events (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  kind TEXT NOT NULL,
  start_date TEXT NOT NULL,
  end_date TEXT NOT NULL,
  priority TEXT NOT NULL,
  goal TEXT NOT NULL,
  registered INTEGER NOT NULL,
  gpx_route_id TEXT
);

CREATE TABLE blocks (
  id TEXT PRIMARY KEY,
  weakness TEXT NOT NULL,
  start_date TEXT NOT NULL,
  ordinal INTEGER NOT NULL,
  weeks INTEGER NOT NULL,
  status TEXT NOT NULL,
  end_date TEXT,
  picked_by_rider INTEGER NOT NULL,
  before_w REAL
)
`;
