import type { BluetoothPorts } from '../../ports/bluetooth';
import type { CorePorts } from '../../ports/core';
import { createRadio } from './radio';

export function createBluetoothAdapters({ settings }: CorePorts): BluetoothPorts {
  return { radio: createRadio(settings) };
}
