import type { StoreApi } from 'zustand/vanilla';
import { roleOf, withDevice } from '../../domain/bluetooth/roles';
import type { SensorSettings } from '../../domain/bluetooth/settings';
import { SERVICES } from '../../domain/bluetooth/uuids';
import type { Advertisement } from '../../ports/bluetooth';
import type { Device } from '../../ports/system';
import type { Fleet } from './fleet';
import type { AccessWatch } from './radioAccess';

export interface PairingService {
  /** Like `sensors.engage`, for a screen: in the background it frees the devices for other apps. */
  hold: Fleet['hold'];
  checkAccess(): Promise<void>;
  requestAccess(): Promise<void>;
  pair(found: Advertisement): void;
  forget(id: string): void;
}

interface Dependencies {
  fleet: Fleet;
  access: AccessWatch;
  host: Device;
  settings: StoreApi<SensorSettings>;
}

export function createPairingService({ fleet, access, settings, host }: Dependencies): PairingService {
  /** Takes a device out, and hands the figures that it was chosen for to its heir, if any. */
  function without(id: string | undefined, heirId?: string): Pick<SensorSettings, 'devices' | 'sources'> {
    const { devices, sources } = settings.getState();
    return {
      devices: devices.filter((device) => device.id !== id),
      sources: Object.fromEntries(
        Object.entries(sources).map(([figure, chosen]) => [figure, chosen === id ? heirId : chosen]),
      ),
    };
  }

  return {
    checkAccess: access.check,
    requestAccess: access.request,
    forget: (id) => settings.setState(without(id)),

    hold(place) {
      let release = fleet.hold(place);
      const stopWatching = host.onForegroundChange((isForeground) => {
        release();
        if (isForeground) release = fleet.hold(place);
      });
      return () => {
        stopWatching();
        release();
      };
    },

    pair({ id, name, services }) {
      // A browser may give the same device a new id each time that it is chosen.
      const known = fleet
        .members()
        .find((each) => each.id === id || (each.needsChoosing && each.name === name));
      const { devices, sources } = without(known?.id, id);
      const role = known?.role ?? roleOf(name, services);
      const hasFtms = known?.hasFtms || services.includes(SERVICES.fitnessMachine);
      settings.setState({ sources, devices: withDevice(devices, { id, name, role, hasFtms }) });
    },
  };
}
