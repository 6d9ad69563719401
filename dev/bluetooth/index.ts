import type { BluetoothPorts } from '../../src/ports/bluetooth';
import type { StandInContext, StandIns } from '../core';
import { createSwitchedPermission } from '../core/switchedPermission';

export type BluetoothControls = object;

export async function createBluetoothStandIns({
  persistedStore,
}: StandInContext): Promise<StandIns<BluetoothPorts, BluetoothControls>> {
  return {
    ports: { radio: { permission: await createSwitchedPermission(persistedStore, 'radio') } },
    controls: {},
  };
}
