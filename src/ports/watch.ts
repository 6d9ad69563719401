import type { Unsubscribe } from '../utils/emitter';
import type { Permission } from './system';

/** Items that the system copies between a phone and its watch whenever the two are in contact. */
export interface WearLink {
  /** The paths that have reached this device, and its own. Null on a phone that is not set up for a watch. */
  list(): Promise<string[] | null>;
  /** Null if the item has gone since it was listed. */
  read(path: string): Promise<Uint8Array | null>;
  /** Works out of contact too. */
  put(path: string, bytes: Uint8Array): Promise<void>;
  remove(path: string): Promise<void>;
  onChange(listener: () => void): Unsubscribe;
}

export interface WristControls {
  /** False on a watch with neither a crown nor a turning bezel. */
  hasCrown(): boolean;
  /** How far the turn would scroll a list, in points. Positive is down. */
  onCrown(listener: (points: number) => void): Unsubscribe;
  /** A press of any physical button that the system leaves to apps. */
  onButton(listener: () => void): Unsubscribe;
  /** Takes over Back until the result is called. Only the newest listener hears it. */
  onBack(listener: () => void): Unsubscribe;
}

export interface Pulse {
  bpm: number;
  /** A watch whose screen is off hands readings over late. */
  ageMs: number;
}

/** The watch's health platform, which chooses the sensor. */
export interface WristHeartRate {
  permission: Permission;
  watch(onPulse: (pulse: Pulse) => void, onFailure: (error: unknown) => void): Unsubscribe;
}

export interface WatchPorts {
  /** On a watch and on an Android phone. */
  wearLink?: WearLink;
  wristControls?: WristControls;
  wristHeartRate?: WristHeartRate;
}
