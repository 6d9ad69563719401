export const RIDER_AND_RIDES = `
CREATE TABLE record_versions (
  revision INTEGER PRIMARY KEY AUTOINCREMENT,
  type TEXT NOT NULL,
  id TEXT NOT NULL,
  stamps TEXT NOT NULL,
  deleted INTEGER NOT NULL,
  UNIQUE (type, id)
);

CREATE TABLE rider (
  id TEXT PRIMARY KEY,
  weight_kg REAL NOT NULL,
  max_hr INTEGER NOT NULL,
  focus TEXT NOT NULL,
  weekly_hours REAL,
  weekday_minutes TEXT
);

CREATE TABLE ftp_entries (
  id TEXT PRIMARY KEY,
  date TEXT NOT NULL,
  ftp_w INTEGER NOT NULL,
  source TEXT NOT NULL,
  created_at INTEGER NOT NULL
);

CREATE TABLE bikes (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  is_ebike INTEGER NOT NULL,
  archived INTEGER NOT NULL
);

CREATE TABLE rides (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  start_at INTEGER NOT NULL,
  utc_offset_min INTEGER NOT NULL,
  local_date TEXT NOT NULL,
  kind TEXT NOT NULL,
  type TEXT NOT NULL,
  origin TEXT NOT NULL,
  device TEXT NOT NULL,
  bike_id TEXT,
  route_id TEXT,
  workout_id TEXT,
  is_ebike INTEGER NOT NULL,
  excluded_from_bests INTEGER NOT NULL,
  ftp_w INTEGER NOT NULL,
  ftp_estimated INTEGER NOT NULL,
  weight_kg REAL NOT NULL,
  rider_max_hr INTEGER NOT NULL,
  elapsed_s INTEGER NOT NULL,
  duration_s INTEGER NOT NULL,
  moving_s INTEGER NOT NULL,
  breaks_s TEXT NOT NULL,
  distance_m REAL NOT NULL,
  gain_m REAL NOT NULL,
  gain_approximate INTEGER NOT NULL,
  avg_power_w REAL,
  max_power_w INTEGER,
  work_kj REAL,
  power_spike_count INTEGER NOT NULL,
  avg_hr REAL,
  peak_hr INTEGER,
  avg_cadence REAL,
  max_speed_ms REAL,
  np_w REAL,
  intensity_factor REAL,
  tss REAL NOT NULL,
  tss_source TEXT NOT NULL,
  metrics_version INTEGER NOT NULL,
  power_zone_s TEXT NOT NULL,
  hr_zone_s TEXT NOT NULL,
  curve TEXT NOT NULL,
  thumbnail_svg TEXT,
  laps TEXT NOT NULL,
  workout TEXT
);
CREATE INDEX rides_by_start ON rides (start_at, id);
CREATE INDEX rides_by_date ON rides (local_date);
CREATE INDEX rides_by_metrics_version ON rides (metrics_version);
CREATE INDEX rides_by_ftp_estimated ON rides (ftp_estimated);

CREATE TABLE ride_samples (
  id TEXT PRIMARY KEY REFERENCES rides (id) ON DELETE CASCADE,
  packed BLOB NOT NULL
);

-- The rest derives from rides, so that no screen reads them all. It is never synced or backed up.

CREATE TABLE ride_copies (
  id TEXT PRIMARY KEY REFERENCES rides (id) ON DELETE CASCADE,
  counted_ride_id TEXT NOT NULL
);
CREATE VIEW counted_rides AS SELECT * FROM rides WHERE id NOT IN (SELECT id FROM ride_copies);

CREATE TABLE ride_months (
  month TEXT PRIMARY KEY,
  tss_by_day TEXT NOT NULL,
  bests TEXT NOT NULL
);

-- A change marks the ride's date, and those of any rides that start while it lasts.
CREATE TABLE outdated_ride_dates (local_date TEXT NOT NULL);
CREATE TRIGGER ride_added AFTER INSERT ON rides
  BEGIN INSERT INTO outdated_ride_dates SELECT new.local_date UNION SELECT local_date FROM rides
    WHERE start_at BETWEEN new.start_at AND new.start_at + new.elapsed_s * 1000; END;
CREATE TRIGGER ride_changed AFTER UPDATE ON rides
  BEGIN INSERT INTO outdated_ride_dates SELECT old.local_date UNION SELECT new.local_date UNION SELECT local_date FROM rides
    WHERE start_at BETWEEN new.start_at AND new.start_at + new.elapsed_s * 1000; END;
CREATE TRIGGER ride_removed AFTER DELETE ON rides
  BEGIN INSERT INTO outdated_ride_dates SELECT old.local_date UNION SELECT local_date FROM rides
    WHERE start_at BETWEEN old.start_at AND old.start_at + old.elapsed_s * 1000; END
`;
