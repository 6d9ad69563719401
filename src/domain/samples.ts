import { clamp } from '../utils/numbers';
import { Refusal } from '../utils/refusal';
import { packColumns, unpackColumns, type Column } from './columns';

/** How each reading is stored: as `round(value × scale)`, or `missing`. The order is the stored order. */
export const CHANNELS = {
  powerW: { Type: Uint16Array, scale: 1, lowest: 0, missing: 0xffff },
  heartRate: { Type: Uint8Array, scale: 1, lowest: 0, missing: 0xff },
  cadence: { Type: Uint8Array, scale: 1, lowest: 0, missing: 0xff },
  speedMs: { Type: Uint16Array, scale: 100, lowest: 0, missing: 0xffff },
  distanceM: { Type: Uint32Array, scale: 10, lowest: 0, missing: 0x7fffffff },
  elevationM: { Type: Int32Array, scale: 10, lowest: -0x7fffffff, missing: 0x7fffffff },
  lat: { Type: Int32Array, scale: 1e6, lowest: -0x7fffffff, missing: 0x7fffffff },
  lon: { Type: Int32Array, scale: 1e6, lowest: -0x7fffffff, missing: 0x7fffffff },
} as const;

export type Channel = keyof typeof CHANNELS;
export const CHANNEL_NAMES = Object.keys(CHANNELS) as Channel[];

/** One second of a ride. An absent reading is missing, which is never the same as zero. */
export interface Sample extends Partial<Record<Channel, number | null>> {
  /** Whole seconds on the clock since the start. A pause is a jump in this. */
  timeS: number;
  /** No line joins this position to the one before it: the GPS was lost, or the rider moved while paused. */
  trackBreak?: boolean;
}

/** A ride as columns of stored values, with one row for each second that its timer ran. */
export interface Samples extends Record<Channel, Column> {
  length: number;
  timeS: Column;
  trackBreak: Column;
}

const COLUMN_NAMES = ['timeS', 'trackBreak', ...CHANNEL_NAMES] as const;
const COLUMN_TYPES = [Uint32Array, Uint8Array, ...CHANNEL_NAMES.map((name) => CHANNELS[name].Type)];

function fromColumns(columns: Column[]): Samples {
  const named = Object.fromEntries(COLUMN_NAMES.map((name, index) => [name, columns[index]]));
  return { ...named, length: columns[0].length } as Samples;
}

function allocate(length: number): Samples {
  return fromColumns(COLUMN_TYPES.map((Type) => new Type(length)));
}

function writeRow(samples: Samples, index: number, sample: Sample): void {
  samples.timeS[index] = sample.timeS;
  samples.trackBreak[index] = sample.trackBreak ? 1 : 0;
  for (let position = 0; position < CHANNEL_NAMES.length; position++) {
    const name = CHANNEL_NAMES[position];
    const { scale, lowest, missing } = CHANNELS[name];
    const stored = Math.round((sample[name] ?? NaN) * scale);
    samples[name][index] = Number.isNaN(stored) ? missing : clamp(stored, lowest, missing - 1);
  }
}

export function readingAt(samples: Samples, channel: Channel, index: number): number | null {
  const stored = samples[channel][index];
  const { scale, missing } = CHANNELS[channel];
  return stored === missing || stored === undefined ? null : stored / scale;
}

export function sampleAt(samples: Samples, index: number): Required<Sample> {
  const sample: Sample = { timeS: samples.timeS[index], trackBreak: samples.trackBreak[index] === 1 };
  for (const name of CHANNEL_NAMES) sample[name] = readingAt(samples, name, index);
  return sample as Required<Sample>;
}

/** Rows `from` up to `to`, sharing memory with the original: a lap is measured as a ride is. */
export function sliceSamples(samples: Samples, from: number, to: number): Samples {
  return fromColumns(COLUMN_NAMES.map((name) => samples[name].subarray(from, to)));
}

export function samplesFrom(rows: readonly Sample[]): Samples {
  const samples = allocate(rows.length);
  rows.forEach((row, index) => writeRow(samples, index, row));
  return samples;
}

export interface SampleBuilder {
  push(sample: Sample): void;
  /** The rows so far, without copying them. */
  samples(): Samples;
}

export function createSampleBuilder(): SampleBuilder {
  let storage = allocate(1024);
  let length = 0;
  return {
    push(sample) {
      if (length === storage.length) {
        const grown = allocate(length * 2);
        for (const name of COLUMN_NAMES) grown[name].set(storage[name]);
        storage = grown;
      }
      writeRow(storage, length++, sample);
    },
    samples: () => sliceSamples(storage, 0, length),
  };
}

export function packSamples(samples: Samples): Uint8Array {
  return packColumns(COLUMN_NAMES.map((name) => samples[name]));
}

export function unpackSamples(packed: Uint8Array): Samples {
  const columns = unpackColumns(packed);
  if (!COLUMN_TYPES.every((Type, index) => columns[index] instanceof Type)) {
    throw new Refusal('errors.damagedData');
  }
  return fromColumns(columns);
}
