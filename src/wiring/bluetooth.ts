import { NO_READINGS } from '../domain/bluetooth/vocabulary';
import type { Sensors, Trainer } from '../ports/trainer';
import type { Core } from './core';

export interface BluetoothParts {
  trainer: Trainer;
  sensors: Sensors;
}

export async function wireBluetooth(_app: Core): Promise<BluetoothParts> {
  const nothing = (): void => undefined;
  return {
    trainer: {
      setTarget: nothing,
      retryControl: nothing,
      status: () => ({ link: 'unpaired', name: null, protocol: null, problem: null }),
      onStatus: () => nothing,
    },
    sensors: { current: () => NO_READINGS, onReading: () => nothing, engage: () => nothing },
  };
}
