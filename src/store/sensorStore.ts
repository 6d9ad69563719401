import { createStore, type StoreApi } from 'zustand/vanilla';
import { readingsFrom } from '../domain/bluetooth/sources';
import type { RadioAccess, SensorReadings, TrainerStatus } from '../domain/bluetooth/vocabulary';
import type { Sensors, Trainer } from '../ports/trainer';
import type { Fleet, Member } from '../services/bluetooth/fleet';
import type { AccessWatch } from '../services/bluetooth/radioAccess';
import type { Timers } from '../services/bluetooth/timing';

export interface DeviceView extends Member {
  readings: SensorReadings;
}

export interface LiveSensors {
  access: RadioAccess;
  trainer: TrainerStatus;
  readings: SensorReadings;
  devices: DeviceView[];
}

interface Dependencies {
  access: AccessWatch;
  fleet: Fleet;
  sensors: Sensors;
  trainer: Trainer;
  timers: Timers;
}

/** It changes with every packet, so select no more than a component shows. */
export function createSensorStore({
  access,
  fleet,
  sensors,
  trainer,
  timers,
}: Dependencies): StoreApi<LiveSensors> {
  const snapshot = (): LiveSensors => ({
    access: access.current(),
    trainer: trainer.status(),
    readings: sensors.current(),
    devices: fleet
      .members()
      .map((member) => ({ ...member, readings: readingsFrom([member], timers.monotonic()) })),
  });
  const store = createStore(snapshot);
  fleet.onEvent((event) => event !== 'tick' && store.setState(snapshot));
  trainer.onStatus((status) => store.setState({ trainer: status }));
  return store;
}
