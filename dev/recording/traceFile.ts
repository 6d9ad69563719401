import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { fixFrom } from '../../src/adapters/recording/fixFrom';
import type { RideView } from '../../src/domain/recorder/rideView';
import type { Fix } from '../../src/domain/track/fix';
import { PRESSURE_VALID_MS } from '../../src/services/recording/rideInputs';
import { lastIndexAtMost } from '../../src/utils/numbers';
import { startReplay, type Replay } from './replay';

const LONGEST_TRACE_S = 7 * 24 * 3600;
const MOST_FIXES_PER_S = 25;
const NUMERIC_COLUMN = /_(m|ms|deg)$/;

type Row<Name extends string> = Record<Name, number> & Record<string, number | undefined>;

/** A table of numbers. An empty cell is a value that was not logged. */
function readRows<Name extends string>(path: string, required: Name[]): Row<Name>[] {
  const lines = new TextDecoder()
    .decode(readFileSync(path))
    .trim()
    .split(/\r\n|\r|\n/);
  const [names, ...rows] = lines.map((line) => line.split(',').map((cell) => cell.trim().toLowerCase()));
  const refuse = (why: string): never => {
    throw new Error(`${basename(path)} ${why}.`);
  };
  for (const name of required)
    if (!names.includes(name)) refuse(`has no ${name} among the comma-separated names on line 1`);
  if (rows.length === 0) refuse('has no rows');
  return rows.flatMap((cells, index) => {
    if (cells.every((cell) => cell === '')) return [];
    if (cells.length !== names.length)
      refuse(`has ${cells.length} values on line ${index + 2}, not ${names.length}`);
    const row = Object.fromEntries(
      names.map((name, column) => [name, cells[column] ? Number(cells[column]) : undefined]),
    );
    for (const name of required)
      if (!Number.isFinite(row[name])) refuse(`has no ${name} on line ${index + 2}`);
    const unreadable = names.find(
      (name, column) => NUMERIC_COLUMN.test(name) && Number.isNaN(row[name]) && cells[column] !== 'nan',
    );
    if (unreadable) refuse(`has a ${unreadable} that is not a number on line ${index + 2}`);
    return [row as Row<Name>];
  });
}

export function readFixes(path: string): Fix[] {
  return readRows(path, ['timestamp_ms', 'latitude', 'longitude']).map((row) =>
    fixFrom({
      timestamp: row.timestamp_ms,
      coords: {
        latitude: row.latitude,
        longitude: row.longitude,
        accuracy: row.accuracy_m ?? null,
        altitude: row.altitude_m ?? null,
        altitudeAccuracy: row.altitude_accuracy_m ?? null,
        speed: row.speed_ms ?? null,
        heading: row.heading_deg ?? null,
      },
    }),
  );
}

/** Records a logged trace from its first fix to its last, second by second. */
export function replayTrace(
  logged: readonly Fix[],
  { pressurePath, autoPause }: { pressurePath?: string; autoPause: boolean },
): Replay & { view: RideView } {
  const fixes = [...logged].sort((a, b) => a.at - b.at);
  const pressures = pressurePath ? readRows(pressurePath, ['timestamp_ms', 'pressure_hpa']) : [];
  const pressureTimes = pressures
    .sort((a, b) => a.timestamp_ms - b.timestamp_ms)
    .map((row) => row.timestamp_ms);
  const fixTimes = fixes.map(({ at }) => at);
  const startAt = fixTimes[0];
  const lastS = Math.ceil((fixTimes[fixTimes.length - 1] - startAt) / 1000);
  if (lastS > LONGEST_TRACE_S) throw new Error('The trace spans more than a week. Check its timestamps.');
  if (fixes.length > MOST_FIXES_PER_S * Math.max(1, lastS))
    throw new Error('The timestamps are too close together to be milliseconds.');

  const replay = startReplay({ autoPause, startAt });
  for (let timeS = 0, delivered = 0; timeS <= lastS; timeS++) {
    const now = startAt + timeS * 1000;
    const pressure = pressures[lastIndexAtMost(pressureTimes, now)];
    const pressureHpa =
      pressure && now - pressure.timestamp_ms <= PRESSURE_VALID_MS ? pressure.pressure_hpa : null;
    const due = lastIndexAtMost(fixTimes, now) + 1;
    replay.at(timeS, { fixes: fixes.slice(delivered, due), sensed: { pressureHpa } });
    delivered = due;
  }
  return { ...replay, view: replay.send('end') };
}
