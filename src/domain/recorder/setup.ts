import type { DeviceKind, RideFacts, RideType } from '../records/ride';
import type { WorkoutPlan } from '../records/workout';

/** What the rider chooses before Start. */
export interface RideChoices {
  kind: RideFacts['kind'];
  type: RideType;
  /** Empty where the rider has given none. */
  name: string;
  bikeId: string | null;
  routeId: string | null;
  /** The section of the route to ride. A null `toM` is the route's end. */
  fromM: number;
  toM: number | null;
  workoutId: string | null;
  workout: WorkoutPlan | null;
  /** An indoor ride that expects no trainer: timer, targets and laps work, and no power is invented. */
  isPowerFree: boolean;
}

/** What is fixed when a ride starts. */
export interface RideSetup extends RideChoices {
  id: string;
  startAt: number;
  utcOffsetMin: number;
  device: DeviceKind;
  /** Rider and bike. */
  massKg: number;
}
