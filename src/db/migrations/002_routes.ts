export const ROUTES = `
CREATE TABLE routes (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  source TEXT NOT NULL,
  external_id TEXT,
  created_at INTEGER NOT NULL,
  distance_m REAL NOT NULL,
  gain_m REAL NOT NULL,
  has_elevation INTEGER NOT NULL,
  surfaces TEXT NOT NULL,
  thumbnail_svg TEXT
);

CREATE TABLE route_points (
  id TEXT PRIMARY KEY REFERENCES routes (id) ON DELETE CASCADE,
  packed BLOB NOT NULL
)
`;
