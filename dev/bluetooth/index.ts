import { createStore, type StoreApi } from 'zustand/vanilla';
import type { BluetoothPorts } from '../../src/ports/bluetooth';
import type { StandInContext, StandIns } from '../core';
import { createSwitchedPermission, type SwitchedPermission } from '../core/switchedPermission';
import {
  hardwareSchema,
  riderSchema,
  switchedOnSchema,
  type HardwareSwitches,
  type LoggedWrite,
  type PowerSwitches,
  type RiderSwitches,
  type SimulatedDevice,
} from './switches';

export interface BluetoothControls {
  permission: SwitchedPermission;
  rider: StoreApi<RiderSwitches>;
  switchedOn: StoreApi<PowerSwitches>;
  hardware: StoreApi<HardwareSwitches>;
  writes: StoreApi<{ log: LoggedWrite[] }>;
  /** Pairs without the sheet. The devices connect once something engages the sensors. */
  pair(...devices: SimulatedDevice[]): Promise<void>;
}

export async function createBluetoothStandIns({
  persistedStore,
}: StandInContext): Promise<StandIns<BluetoothPorts, BluetoothControls>> {
  const permission = await createSwitchedPermission(persistedStore, 'radio');
  return {
    ports: {
      radio: {
        permission,
        finder: { kind: 'scanner', scan: () => () => undefined },
        onPower: () => () => undefined,
        connect: () => Promise.reject(new Error('Out of range')),
        disconnect: async () => undefined,
      },
    },
    controls: {
      permission,
      rider: await persistedStore('dev.bluetooth.rider', riderSchema),
      switchedOn: await persistedStore('dev.bluetooth.switchedOn', switchedOnSchema),
      hardware: await persistedStore('dev.bluetooth.hardware', hardwareSchema),
      writes: createStore(() => ({ log: [] as LoggedWrite[] })),
      pair: async () => undefined,
    },
  };
}
