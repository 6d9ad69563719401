import type { Position } from '../geo';
import type { Lap } from '../records/ride';
import type { Surface } from '../records/route';
import type { GpsQuality } from '../track/fix';
import type { RideSetup } from './setup';

/**
 * `auto` ends when the rider moves. `manual` does too outdoors, but only after a stop.
 * `held` ends only on Resume.
 */
export type PauseKind = 'auto' | 'manual' | 'held';

/** Null is a sensor that is absent or silent, which is never the same as zero. */
export interface Readings {
  powerW: number | null;
  heartRate: number | null;
  cadence: number | null;
}

export interface OpenLap extends Pick<Lap, 'index' | 'label' | 'startS'> {
  timerS: number;
  /** Stops included, as an enduro Stage is timed. */
  clockS: number;
  distanceM: number;
}

export interface IndoorView {
  /** Metres from the start of the whole route; null on a free ride. */
  routeM: number | null;
  gradePct: number;
  surface: Surface;
  /** The route or its section has been ridden. The ride goes on along a flat paved road. */
  isRouteFinished: boolean;
}

export interface OutdoorView {
  gps: GpsQuality;
  accuracyM: number | null;
  /** Seconds of the latest stretch in which the system let the app sleep and sent it no position. */
  sleptS: number;
}

/** A ride as it stands now. `setup` and `laps` keep their identity until they change. */
export interface RideView extends Readings {
  setup: RideSetup;
  /** `ended` is a ride on its summary, not yet saved. */
  status: 'riding' | 'paused' | 'ended';
  pause: PauseKind | null;
  /** Seconds that the timer ran. Late fixes can correct it by revealing a stop or a slow climb. */
  timerS: number;
  /** Seconds since Start, pauses included: the scale of laps and of the samples' `timeS`. */
  clockS: number;
  distanceM: number;
  gainM: number;
  gainApproximate: boolean;
  /** Null where nothing gives a speed, as on a power-free ride. */
  speedMs: number | null;
  elevationM: number | null;
  /** Stands still during a pause. */
  position: Position | null;
  /** Clockwise from north. */
  headingDeg: number | null;
  isEnduro: boolean;
  /** Closed laps, indexed from 0. Two presses within a second close a lap with no samples. */
  laps: Lap[];
  lap: OpenLap;
  indoor: IndoorView | null;
  outdoor: OutdoorView | null;
}
