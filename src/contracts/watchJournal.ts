import { gzipSync, strFromU8, strToU8 } from 'fflate';
import { z } from 'zod';
import { gunzip } from '../domain/formats/inflate';
import { lapSchema, RIDE_TYPES, type RideFacts } from '../domain/records/ride';
import {
  CHANNEL_NAMES,
  createSampleBuilder,
  readingAt,
  type Channel,
  type Sample,
  type Samples,
} from '../domain/samples';
import { Refusal } from '../utils/refusal';
import { asStage, type Sliced } from '../utils/sliced';

/** Raise it only for a change that an older phone would misread. Unknown fields are ignored. */
const VERSION = 1;
const MAX_JSON_BYTES = 32 * 2 ** 20;
const MAX_ELAPSED_S = 366 * 86_400;
const ROWS_PER_SLICE = 4096;

export interface JournalledRide {
  facts: RideFacts;
  samples: Samples;
}

// A plain loop, since a schema for each of a long ride's readings would hold a phone up for seconds.
function readings(min: number, max: number): z.ZodOptional<z.ZodType<(number | null)[]>> {
  const isReading = (value: unknown): boolean =>
    value === null || (typeof value === 'number' && value >= min && value <= max);
  return z.custom<(number | null)[]>((column) => Array.isArray(column) && column.every(isReading)).optional();
}

const risingIntegers = z.custom<number[]>(
  (column) =>
    Array.isArray(column) &&
    column.every((value, row) => Number.isInteger(value) && value > (row === 0 ? -1 : column[row - 1])),
);

const channelSchemas = {
  powerW: readings(0, 65_534),
  heartRate: readings(0, 254),
  cadence: readings(0, 254),
  speedMs: readings(0, 655.34),
  distanceM: readings(0, 1e8),
  elevationM: readings(-1e5, 1e5),
  lat: readings(-90, 90),
  lon: readings(-180, 180),
} satisfies Record<Channel, unknown>;

const rideSchema = z.object({
  id: z.guid(),
  startAt: z.int().min(0).max(Date.UTC(9000, 0)),
  utcOffsetMin: z.int().min(-1080).max(1080),
  type: z.enum(RIDE_TYPES),
  elapsedS: z.number().min(0).max(MAX_ELAPSED_S),
  distanceM: z.number().nonnegative(),
  gainM: z.number().nonnegative(),
  gainApproximate: z.boolean(),
  laps: z.array(lapSchema),
});

const journalSchema = z
  .object({
    version: z.literal(VERSION),
    ride: rideSchema,
    samples: z.object({ timeS: risingIntegers, breakRows: risingIntegers, ...channelSchemas }),
  })
  .refine(
    ({ ride: { elapsedS, laps }, samples }) =>
      CHANNEL_NAMES.every((name) => !samples[name] || samples[name].length === samples.timeS.length) &&
      (samples.timeS.at(-1) ?? -1) < elapsedS &&
      laps.every(({ startS, endS }) => startS >= 0 && startS <= endS && endS <= elapsedS),
  );

/** The same ride always gives the same bytes. */
export function writeWatchJournal({ facts, samples }: JournalledRide): Uint8Array {
  const rows = Array.from({ length: samples.length }, (_, row) => row);
  const columns = CHANNEL_NAMES.map(
    (name) => [name, rows.map((row) => readingAt(samples, name, row))] as const,
  ).filter(([, column]) => column.some((value) => value !== null));
  const journal = {
    version: VERSION,
    ride: Object.fromEntries(rideSchema.keyof().options.map((name) => [name, facts[name]])),
    samples: {
      timeS: Array.from(samples.timeS),
      breakRows: rows.filter((row) => samples.trackBreak[row] === 1),
      ...Object.fromEntries(columns),
    },
  };
  return gzipSync(strToU8(JSON.stringify(journal)), { level: 1, mtime: 0 });
}

function* parse(bytes: Uint8Array): Sliced<z.infer<typeof journalSchema>> {
  let isNewer = false;
  try {
    const text = yield* gunzip(bytes, MAX_JSON_BYTES);
    const json = text && JSON.parse(strFromU8(text));
    isNewer = json?.version > VERSION;
    return journalSchema.parse(json);
  } catch (cause) {
    throw new Refusal(isNewer ? 'watch.journal.newer' : 'watch.journal.damaged', {}, { cause });
  }
}

export function* readWatchJournal(id: string, bytes: Uint8Array): Sliced<JournalledRide> {
  const { ride, samples: columns } = yield* asStage(parse(bytes), 0, 0.5);
  if (ride.id !== id) throw new Refusal('watch.journal.damaged');
  const breakRows = new Set(columns.breakRows);
  const rows = createSampleBuilder();
  for (let row = 0; row < columns.timeS.length; row++) {
    if (row % ROWS_PER_SLICE === 0) yield 0.5 + row / columns.timeS.length / 2;
    const sample: Sample = { timeS: columns.timeS[row], trackBreak: breakRows.has(row) };
    for (const name of CHANNEL_NAMES) sample[name] = columns[name]?.[row];
    rows.push(sample);
  }
  return {
    samples: rows.samples(),
    facts: {
      ...ride,
      name: '',
      kind: 'outdoor',
      origin: 'recorded',
      device: 'watch',
      bikeId: null,
      routeId: null,
      workoutId: null,
      workout: null,
    },
  };
}
