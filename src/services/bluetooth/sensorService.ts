import type { StoreApi } from 'zustand/vanilla';
import type { SensorSettings } from '../../domain/bluetooth/settings';
import { readingsFrom } from '../../domain/bluetooth/sources';
import type { SensorReadings, Sensors } from '../../ports/trainer';
import { createEmitter } from '../../utils/emitter';
import type { Fleet } from './fleet';
import type { Timers } from './timing';
import type { TrafficLog } from './trafficLog';

interface Dependencies {
  fleet: Fleet;
  timers: Timers;
  settings: StoreApi<SensorSettings>;
  log: TrafficLog;
}

export function createSensorService({ fleet, timers, settings, log }: Dependencies): Sensors {
  const readings = createEmitter<SensorReadings>();

  function current(): SensorReadings {
    timers.catchUp();
    return readingsFrom(fleet.members(), timers.monotonic(), settings.getState().sources);
  }

  fleet.onEvent((event) => event === 'packet' && readings.emit(current()));

  return {
    current,
    onReading: readings.subscribe,
    engage(place) {
      const stops = [log.beginRide(), fleet.hold(place)];
      return () => stops.splice(0).forEach((stop) => stop());
    },
  };
}
