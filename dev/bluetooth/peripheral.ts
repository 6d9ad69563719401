import type { Advertisement } from '../../src/ports/bluetooth';
import type { Effort } from './simulatedRider';
import type { HardwareSwitches } from './switches';

export interface SimulatedCharacteristic {
  read?(): number[];
  /** Throws for an error at the attribute level. */
  write?(bytes: Uint8Array): void;
  /** What it notifies each second. */
  packets?(): number[][];
}

/** A device's characteristics by UUID, for one connection. */
export type Gatt = Record<string, SimulatedCharacteristic>;

/** The device's end of one connection. */
export interface Wire {
  notify(uuid: string, bytes: number[]): void;
  isSubscribed(uuid: string): boolean;
  /** With no delay it runs at once, so that a held clock holds no handshake up. */
  after(delayMs: number, run: () => void): void;
  /** How long the device had been switched on when this connection was made. */
  uptimeMs: number;
}

export interface Peripheral {
  advertisement(): Advertisement;
  accept(wire: Wire): Gatt;
  hangsOnDisconnect?(): boolean;
}

/** What every simulated device can sense. */
export interface World {
  effort(): Effort;
  hardware(): HardwareSwitches;
}
