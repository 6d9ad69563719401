import type { Fix } from '../domain/track/fix';
import type { Unsubscribe } from '../utils/emitter';
import type { Permission } from './system';

export interface Location {
  permission: Permission;
  /** False while the device's own location switch is off. */
  isSwitchedOn(): Promise<boolean>;
  /**
   * Delivers fixes, perhaps late, in batches or twice, until the result is called. A `ride` goes on with
   * the screen locked, and must be started while the app is visible. A `preview` needs the screen on.
   */
  watch(purpose: 'preview' | 'ride', onFixes: (fixes: Fix[]) => void): Promise<Unsubscribe>;
}

export interface Barometer {
  /** Stays silent on a device with no barometer. */
  watch(onPressure: (pressureHpa: number) => void): Unsubscribe;
}

export interface RecordingPorts {
  /** Absent on a TV. */
  location?: Location;
  barometer?: Barometer;
  /** Keeps Android from freezing the app behind another, as a ride's location service does outdoors. */
  holdProcess?(): Unsubscribe;
}
