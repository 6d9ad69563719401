import type { Sample } from '../samples';
import type { PauseKind, Readings } from './rideView';

const READING_VALID_S = 3;

export type Phase = { status: 'riding' } | { status: 'paused'; pause: PauseKind } | { status: 'ended' };

export const RIDING: Phase = { status: 'riding' };

export const pauseOf = (phase: Phase): PauseKind | null => (phase.status === 'paused' ? phase.pause : null);

/** What the sensors say at one instant. */
export interface Sensed extends Readings {
  wheelSpeedMs: number | null;
  pressureHpa: number | null;
  isTrainerLost: boolean;
}

export const NOTHING_SENSED: Sensed = {
  powerW: null,
  heartRate: null,
  cadence: null,
  wheelSpeedMs: null,
  pressureHpa: null,
  isTrainerLost: false,
};

/** Whole seconds that passed between two looks at the clock: usually one, more when timers are slowed. */
export interface Span {
  type: 'span';
  fromS: number;
  toS: number;
  /** As of `toS`. */
  sensed: Sensed;
  isAsleep: boolean;
}

/** A reading says nothing of seconds long before it. */
export const sensedAt = (span: Span, timeS: number): Sensed =>
  span.toS - timeS <= READING_VALID_S ? span.sensed : NOTHING_SENSED;

export interface Ridden<Motion> {
  motion: Motion;
  phase: Phase;
  samples: Sample[];
}
