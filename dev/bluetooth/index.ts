import { createStore, type StoreApi } from 'zustand/vanilla';
import type { App } from '../../src/bootstrap';
import { spacedHex } from '../../src/domain/bluetooth/fields';
import type { BluetoothPorts } from '../../src/ports/bluetooth';
import type { StandInContext, StandIns } from '../core';
import { createSwitchedPermission, type SwitchedPermission } from '../core/switchedPermission';
import { createSimulatedRadio, type SimulatedRadio } from './simulatedRadio';
import { createSimulatedRider } from './simulatedRider';
import { createSimulatedSensors } from './simulatedSensors';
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
import { createSimulatedTrainer, type SimulatedTrainer } from './trainer';
import { FREE_BRAKE, type Brake } from './trainer/machine';

const KEPT_WRITES = 2000;

export interface BluetoothControls {
  permission: SwitchedPermission;
  rider: StoreApi<RiderSwitches>;
  switchedOn: StoreApi<PowerSwitches>;
  hardware: StoreApi<HardwareSwitches>;
  writes: StoreApi<{ log: LoggedWrite[] }>;
  brake: StoreApi<Brake>;
  dropLink: SimulatedRadio['dropLink'];
  endControl: SimulatedTrainer['endControl'];
  /** Pairs without the sheet. The devices connect once something engages the sensors. */
  pair(...devices: SimulatedDevice[]): Promise<void>;
}

export async function createBluetoothStandIns({
  ports: { clock },
  persistedStore,
}: StandInContext): Promise<StandIns<BluetoothPorts, BluetoothControls>> {
  const permission = await createSwitchedPermission(persistedStore, 'radio');
  const rider = await persistedStore('dev.bluetooth.rider', riderSchema);
  const switchedOn = await persistedStore('dev.bluetooth.switchedOn', switchedOnSchema);
  const hardware = await persistedStore('dev.bluetooth.hardware', hardwareSchema);
  const writes = createStore(() => ({ log: [] as LoggedWrite[] }));
  const brake = createStore(() => FREE_BRAKE);

  const { effort, pedalOneSecond } = createSimulatedRider(rider.getState);
  const world = { effort, hardware: hardware.getState };
  const trainer = createSimulatedTrainer({
    ...world,
    setBrake: brake.setState,
    logWrite(bytes, words) {
      const write = { atMs: clock.now(), hex: spacedHex(bytes), words };
      writes.setState(({ log }) => ({ log: [...log.slice(1 - KEPT_WRITES), write] }));
    },
  });
  const peripherals = { trainer, ...createSimulatedSensors(world) };
  const { radio, broadcast, refresh, dropLink } = createSimulatedRadio({
    clock,
    permission,
    switchedOn,
    peripherals,
    onSecond: () => pedalOneSecond(brake.getState()),
  });
  rider.subscribe(broadcast);
  hardware.subscribe(refresh);
  switchedOn.subscribe((switches) => switches.trainer || brake.setState(FREE_BRAKE));

  let app: App | undefined;
  async function pair(...devices: SimulatedDevice[]): Promise<void> {
    await app?.sensorPairing.requestAccess();
    for (const device of devices) app?.sensorPairing.pair(peripherals[device].advertisement());
    await clock.breathe();
  }

  return {
    ports: { radio },
    controls: {
      permission,
      rider,
      switchedOn,
      hardware,
      writes,
      brake,
      dropLink,
      pair,
      endControl: trainer.endControl,
    },
    follow(running) {
      app = running;
      // A phone's app looks again on its return from the settings. A switch has no such moment.
      return permission.store.subscribe(() => void running.sensorPairing.checkAccess());
    },
  };
}
