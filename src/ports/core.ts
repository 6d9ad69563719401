import type { Clock } from './clock';
import type { Files } from './files';
import type { SqlDriver } from './sql';
import type { Device, Feedback, KeyValueStore, Network, Random, SettingsStorage } from './system';

/** What every build has. */
export interface CorePorts {
  clock: Clock;
  random: Random;
  sql: SqlDriver;
  settings: SettingsStorage;
  /** Keys are letters, digits, `.`, `-` and `_`; values stay under 2,048 bytes. */
  secrets: KeyValueStore;
  feedback: Feedback;
  network: Network;
  device: Device;
  /** Absent on a TV or a watch, which have no file picker. */
  files?: Files;
}
