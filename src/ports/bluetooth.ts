import type { Permission } from './system';

export interface BluetoothPorts {
  radio?: { permission: Permission };
}
