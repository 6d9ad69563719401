import type { BluetoothPorts } from './bluetooth';
import type { CorePorts } from './core';
import type { DeliveriesPorts } from './deliveries';
import type { DesktopPorts } from './desktop';
import type { MapsPorts } from './maps';
import type { RecordingPorts } from './recording';
import type { SyncPorts } from './sync';
import type { WatchPorts } from './watch';

/** All that the app needs from outside. Where a platform or a build lacks something, its port is absent. */
export type Ports = CorePorts &
  BluetoothPorts &
  DeliveriesPorts &
  DesktopPorts &
  MapsPorts &
  RecordingPorts &
  SyncPorts &
  WatchPorts;
