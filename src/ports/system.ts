import type { DeviceKind } from '../domain/records/ride';
import type { Unsubscribe } from '../utils/emitter';

/** Skipping a request leaves it `undetermined`, which is not a refusal. */
export type PermissionState = 'undetermined' | 'granted' | 'denied';

export interface Permission {
  status(): Promise<PermissionState>;
  request(): Promise<PermissionState>;
}

export interface KeyValueStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface SettingsStorage extends KeyValueStore {
  clear(): Promise<void>;
}

export type Cue = 'pause' | 'resume' | 'lap' | 'countdown' | 'step' | 'alert';

export interface Feedback {
  /** A sound, mixed with the rider's music, and a haptic. */
  cue(cue: Cue): void;
}

export interface Network {
  /** Every request of the app's own goes through here. */
  fetch(url: string, init?: RequestInit): Promise<Response>;
  /** A hint only: a device can be connected to a network that leads nowhere. */
  isOnline(): Promise<boolean>;
  onChange(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface Device {
  kind: DeviceKind;
  onForegroundChange(listener: (isForeground: boolean) => void): Unsubscribe;
  /** Keeps the screen on until the result is called. */
  keepAwake(): Unsubscribe;
  /** Absent in a browser, whose settings no page can open. */
  openSettings?(): Promise<void>;
}

export interface Random {
  uuid(): string;
  /** Fit for keys. */
  bytes(count: number): Uint8Array;
}
