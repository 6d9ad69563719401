import type { Unsubscribe } from '../utils/emitter';
import type { Permission } from './system';

/** A device in range. Every UUID in this port is in full, in lower case. */
export interface Advertisement {
  /** Means nothing on another phone. */
  id: string;
  name: string | null;
  /** Need not list every service. */
  services: readonly string[];
}

/** One connection, whose characteristics are named by UUID. Run one operation at a time. */
export interface Link {
  characteristics: readonly string[];
  read(characteristic: string): Promise<Uint8Array>;
  write(characteristic: string, bytes: Uint8Array): Promise<void>;
  /** Notifications or indications, until the connection ends. A phone learns of a failure only later. */
  subscribe(
    characteristic: string,
    listener: (bytes: Uint8Array) => void,
    onFailure: (error: unknown) => void,
  ): Promise<void>;
}

/** A phone lists what is in range. */
export interface Scanner {
  kind: 'scanner';
  scan(onFound: (found: Advertisement) => void, onError: (error: unknown) => void): Unsubscribe;
}

/** A browser shows a list of its own, and must be asked from a click or a tap. */
export interface Chooser {
  kind: 'chooser';
  /** Null when the rider cancels. */
  choose(): Promise<Advertisement | null>;
  /** False after a reload, until the rider chooses the device again. */
  holds(id: string): boolean;
}

export interface Radio {
  permission: Permission;
  finder: Scanner | Chooser;
  /** Says whether Bluetooth is switched on, once that is known and after each change. */
  onPower(listener: (isOn: boolean) => void): Unsubscribe;
  /** Connects and discovers. It may wait for ever, until `disconnect` calls it off. */
  connect(id: string, onDrop: () => void): Promise<Link>;
  disconnect(id: string): Promise<void>;
}

export interface BluetoothPorts {
  /** Absent in a browser without Web Bluetooth. */
  radio?: Radio;
}
