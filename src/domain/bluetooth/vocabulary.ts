import type { Surface } from '../records/route';

/** What a paired device is to the rider. Of two that give the same figure, the later is trusted more. */
export const DEVICE_ROLES = ['trainer', 'powerMeter', 'speedCadence', 'heartRate'] as const;
export type DeviceRole = (typeof DEVICE_ROLES)[number];

export const FIGURES = ['powerW', 'cadenceRpm', 'heartRateBpm', 'wheelSpeedMs'] as const;
export type Figure = (typeof FIGURES)[number];

/** Null where no source has a fresh value. */
export type SensorReadings = Record<Figure, number | null>;

/** `idle` is paired but not in use. `lost` was connected, and is being retried. */
export type LinkState = 'idle' | 'connecting' | 'connected' | 'lost';

export type TrainerProtocol = 'ftms' | 'tacx' | 'wahoo';

export type TrainerTarget =
  | { mode: 'simulation'; gradePct: number; surface: Surface }
  | { mode: 'erg'; watts: number }
  | { mode: 'released' };

/** Why a connected trainer is not following its target. */
export type TrainerProblem =
  'noControl' | 'readOnly' | 'noGradient' | 'noErg' | 'controlTaken' | 'unanswered' | 'refused';

export interface TrainerStatus {
  link: LinkState | 'unpaired';
  name: string | null;
  /** Null until connected, and for a trainer that takes no commands. */
  protocol: TrainerProtocol | null;
  problem: TrainerProblem | null;
}

export type RadioAccess = 'ready' | 'unasked' | 'off' | 'denied' | 'unsupported';

export type Place = 'indoor' | 'outdoor';
