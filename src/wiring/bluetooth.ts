import type { Core } from './core';

export type BluetoothParts = object;

export async function wireBluetooth(_app: Core): Promise<BluetoothParts> {
  return {};
}
