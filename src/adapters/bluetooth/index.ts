import type { CorePorts } from '../../ports/core';
import type { BluetoothPorts } from '../../ports/bluetooth';

export function createBluetoothAdapters(_core: CorePorts): BluetoothPorts {
  return {};
}
