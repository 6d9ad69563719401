import type { Load } from '../metrics/trainingLoad';
import type { PowerBand } from '../records/rider';
import type { WorkoutRider } from '../workouts';
import type { Day } from './days';
import type { Diary } from './diary';
import type { TrainingTime } from './trainingTime';
import type { Week } from './weeks';

export interface BlockAim {
  weakness: PowerBand;
  start: Day;
  pickedByRider: boolean;
}

/** All that the coach knows on one morning. */
export interface Situation {
  day: Day;
  week: Week;
  /** Yesterday's closing values. */
  load: Load;
  diary: Diary;
  rider: WorkoutRider;
  ftpEstimated: boolean;
  focus: PowerBand;
  block: BlockAim;
  time: TrainingTime;
  /** The time that the rider says they have today, in place of this weekday's usual limit. */
  statedS: number | null;
  unwellOn: Day | null;
}
