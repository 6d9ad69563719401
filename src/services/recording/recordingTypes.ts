import type { Transaction } from '../../db/database';
import type { Position } from '../../domain/geo';
import type { RideView } from '../../domain/recorder/rideView';
import type { RideChoices } from '../../domain/recorder/setup';
import type { Ride, RideFacts } from '../../domain/records/ride';
import type { WorkoutPlan } from '../../domain/records/workout';
import type { Samples } from '../../domain/samples';
import type { GpsQuality } from '../../domain/track/fix';
import type { Unsubscribe } from '../../utils/emitter';
import type { RideDraft } from '../rider/rideService';

/** Why no position can arrive. Each has a message at `recording.location.<problem>`. */
export type LocationProblem = 'denied' | 'switchedOff' | 'unavailable';

export interface RideSnapshot extends RideView {
  /** Found at launch after the app was closed. It is `held` or `ended`, and this lasts until Resume. */
  isRecovered: boolean;
  /** The disk refuses writes. The ride is whole in memory, and writing is retried. */
  isWriteFailing: boolean;
  locationProblem: LocationProblem | null;
  /** The length of `samples()`. */
  sampleCount: number;
}

/** The receiver before Start. */
export interface GpsPreview {
  gps: GpsQuality;
  accuracyM: number | null;
  position: Position | null;
  headingDeg: number | null;
  locationProblem: LocationProblem | null;
}

/** Type and bike default to the last ones used for that kind, and `isEnduro` to the type being enduro. */
export type StartOptions = Pick<RideChoices, 'kind'> & Partial<RideChoices> & { isEnduro?: boolean };

export type SummaryEdits = Partial<Pick<RideFacts, 'name' | 'type' | 'bikeId' | 'laps'>>;

export type DescribeWorkout = (plan: WorkoutPlan, timerS: number) => WorkoutPlan;

/** There is one ride at a time. A command that does not apply to its state does nothing. */
export interface RecordingService {
  /** Refuses while another ride is unsaved, and outdoors without location, which it asks for. */
  start(options: StartOptions): Promise<void>;
  lap(): void;
  pause(): void;
  /** Holds the pause until `resume`, however the rider moves. */
  stayPaused(): void;
  /** Ends any pause, and takes an ended ride back from its summary. */
  resume(): void;
  /** Whether the open lap and later ones are labelled Liaison and Stage. */
  setEnduro(isEnduro: boolean): void;
  /** Stops recording. The ride waits, on disk, for `save`, `discard` or `resume`. */
  end(): void;
  /** The ride as `save` would hand it over, for `rides.preview`. */
  draft(edits?: SummaryEdits): RideDraft | null;
  /** Stores the ride and whatever `alongside` writes in one transaction. A failure leaves it unsaved. */
  save(edits?: SummaryEdits, alongside?: (tx: Transaction, ride: Ride) => Promise<void>): Promise<Ride>;
  discard(): Promise<void>;

  snapshot(): RideSnapshot | null;
  /** Called each second, on each sensor reading and command, and with null once the ride is gone. */
  onSnapshot(listener: (snapshot: RideSnapshot | null) => void): Unsubscribe;
  /** The rows so far, without copying. Outdoors they wait for late fixes, so they can trail the timer. */
  samples(): Samples;

  /** Keeps a small JSON value in the ride's checkpoint, so that it is recovered with the ride. */
  keep(key: string, value: unknown): void;
  /** What was last kept under that key for this ride. Parse it: an older release may have written it. */
  kept(key: string): unknown;
  /** Lets the service that plays the workout say how it was ridden. `draft` and `save` use its answer. */
  describeWorkoutWith(describe: DescribeWorkout): void;

  /** Asks for location and fills `app.gpsPreview` until the result is called. */
  previewGps(): Unsubscribe;
}
