import type { Lap } from '../records/ride';
import type { Channel } from '../samples';

/** What a file says of one moment. `timeS` is in epoch seconds, and NaN where the file gives none. */
export interface Reading extends Record<Channel, number | undefined> {
  timeS: number;
  /** The first reading after the recording was stopped. */
  resumes: boolean;
  trackBreak: boolean;
}

/** Every reading has every field from the start, which keeps property access quick without a JIT. */
export const blankReading = (timeS: number): Reading => ({
  timeS,
  resumes: false,
  trackBreak: false,
  powerW: undefined,
  heartRate: undefined,
  cadence: undefined,
  speedMs: undefined,
  distanceM: undefined,
  elevationM: undefined,
  lat: undefined,
  lon: undefined,
});

/** A recording as a file of any format gives it. Times are in epoch seconds. */
export interface Activity {
  /** In the file's own words, such as "cycling road" or "Biking". Empty where it has none. */
  sport: string;
  readings: Reading[];
  /** Where each lap ends. */
  laps: Pick<Lap, 'endS' | 'label'>[];
  /** Times when the timer stood still, in order. */
  pauses?: [fromS: number, toS: number][];
  name?: string;
  startS?: number;
  elapsedS?: number;
  utcOffsetMin?: number;
  distanceM?: number;
  gainM?: number;
  ftpW?: number;
  /** The file stops before the end of the recording. */
  isUnfinished?: boolean;
}
