import type { CriticalPower } from '../metrics/riderProfile';
import type { Guidance, WorkoutPurpose } from '../records/workout';

export interface WorkoutRider {
  ftpW: number;
  weightKg: number;
  maxHr: number;
  /** The 90-day bests, by `CURVE_DURATIONS_S`. */
  curve: readonly number[];
  criticalPower: CriticalPower;
  guidance: Guidance;
}

export type GeneratedPurpose = Exclude<WorkoutPurpose, 'custom'>;

export const LEVELS = { min: -2, max: 4 } as const;
export const GENERATED_DURATION_S = { min: 600, usual: 3600, max: 8 * 3600 } as const;

export interface WorkoutRequest {
  purpose: GeneratedPurpose;
  /** Give this or `tss`. With neither, the purpose's usual length. Tests are as long as they need to be. */
  durationS?: number;
  tss?: number;
  /** Wins over `durationS` and `tss`. The ramp test ignores it. */
  maxDurationS?: number;
  /** Picks among the purpose's shapes. Any whole number will do. */
  variant?: number;
  /** Progression within `LEVELS`, 0 by default. Each level adds work time or watts in the same budget. */
  level?: number;
  /** For an effort test: the lengths of its all-out efforts. Without them, `variant` chooses. */
  effortsS?: readonly number[];
}
