import type { StoreApi } from 'zustand/vanilla';
import type { Link, Radio } from '../../src/ports/bluetooth';
import type { CancelTimer, Clock } from '../../src/ports/clock';
import { createEmitter } from '../../src/utils/emitter';
import type { SwitchedPermission } from '../core/switchedPermission';
import type { Gatt, Peripheral, Wire } from './peripheral';
import type { PowerSwitches, SimulatedDevice } from './switches';

interface OpenLink {
  device: SimulatedDevice;
  broadcast(): void;
  drop(): void;
}

export interface SimulatedRadio {
  radio: Radio;
  /** Sends every device's data now, ahead of its next second. */
  broadcast(): void;
  /** Drops the links of devices that are no longer there, and shows new ones to a scan. */
  refresh(): void;
  /** Breaks a link while the device stays on. */
  dropLink(device: SimulatedDevice): void;
}

interface Dependencies {
  clock: Clock;
  permission: SwitchedPermission;
  switchedOn: StoreApi<PowerSwitches>;
  peripherals: Record<SimulatedDevice, Peripheral>;
  onSecond(): void;
}

export function createSimulatedRadio(dependencies: Dependencies): SimulatedRadio {
  const { clock, permission, switchedOn, peripherals, onSecond } = dependencies;
  const devices = Object.keys(peripherals) as SimulatedDevice[];
  const links = new Map<string, OpenLink>();
  const switchedOnAt = new Map<SimulatedDevice, number>();
  const refreshes = createEmitter();
  let stopTicking: CancelTimer | undefined;

  const inRange = (): SimulatedDevice[] =>
    switchedOn.getState().radio && permission.store.getState().state === 'granted'
      ? devices.filter((device) => switchedOn.getState()[device])
      : [];
  const deviceAt = (id: string): SimulatedDevice | undefined =>
    inRange().find((device) => peripherals[device].advertisement().id === id);
  const broadcast = (): void => links.forEach((link) => link.broadcast());

  function refresh(): void {
    links.forEach((link, id) => deviceAt(id) ?? link.drop());
    refreshes.emit();
  }

  function close(id: string): void {
    links.delete(id);
    if (links.size > 0) return;
    stopTicking?.();
    stopTicking = undefined;
  }

  function open(id: string, device: SimulatedDevice, onDrop: () => void): Link {
    const listeners = new Map<string, (bytes: Uint8Array) => void>();
    const isOpen = (): boolean => links.get(id) === link;
    const wire: Wire = {
      uptimeMs: clock.monotonic() - (switchedOnAt.get(device) ?? -Infinity),
      isSubscribed: (uuid) => listeners.has(uuid),
      notify: (uuid, bytes) => isOpen() && listeners.get(uuid)?.(Uint8Array.from(bytes)),
      after: (delayMs, run) => (delayMs > 0 ? clock.after(delayMs, () => isOpen() && run()) : run()),
    };
    const gatt = peripherals[device].accept(wire);
    const send = (uuid: string): void => gatt[uuid].packets?.().forEach((bytes) => wire.notify(uuid, bytes));
    const link: OpenLink = {
      device,
      broadcast: () => listeners.forEach((_, uuid) => send(uuid)),
      drop() {
        close(id);
        onDrop();
      },
    };
    function characteristic(uuid: string): Gatt[string] {
      if (!isOpen()) throw new Error('The device is not connected');
      return gatt[uuid];
    }

    links.set(id, link);
    stopTicking ??= clock.every(1000, () => {
      onSecond();
      broadcast();
    });
    return {
      characteristics: Object.keys(gatt),
      read: async (uuid) => Uint8Array.from(characteristic(uuid).read?.() ?? []),
      write: async (uuid, bytes) => characteristic(uuid).write?.(bytes),
      async subscribe(uuid, listener) {
        characteristic(uuid);
        listeners.set(uuid, listener);
        send(uuid);
      },
    };
  }

  permission.store.subscribe(refresh);
  switchedOn.subscribe((now, before) => {
    for (const device of devices)
      if (now[device] && !before[device]) switchedOnAt.set(device, clock.monotonic());
    refresh();
  });

  return {
    broadcast,
    refresh,
    dropLink: (device) => links.forEach((link) => link.device === device && link.drop()),
    radio: {
      permission,
      finder: {
        kind: 'scanner',
        scan(onFound) {
          const advertise = (): void =>
            inRange().forEach((device) => onFound(peripherals[device].advertisement()));
          advertise();
          return refreshes.subscribe(advertise);
        },
      },
      onPower(listener) {
        listener(switchedOn.getState().radio);
        return switchedOn.subscribe((now, before) => now.radio !== before.radio && listener(now.radio));
      },
      async connect(id, onDrop) {
        const device = deviceAt(id);
        if (!device) throw new Error('The device is out of range');
        // As on Android, connecting again drops a live link.
        links.get(id)?.drop();
        return open(id, device, onDrop);
      },
      async disconnect(id) {
        const link = links.get(id);
        if (link && peripherals[link.device].hangsOnDisconnect?.()) await new Promise(() => undefined);
        close(id);
      },
    },
  };
}
