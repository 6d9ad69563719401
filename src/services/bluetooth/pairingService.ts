import type { StoreApi } from 'zustand/vanilla';
import { roleOf, withDevice } from '../../domain/bluetooth/roles';
import type { SensorSettings } from '../../domain/bluetooth/settings';
import { SERVICES } from '../../domain/bluetooth/uuids';
import type { Advertisement } from '../../ports/bluetooth';
import type { Fleet } from './fleet';
import type { AccessWatch } from './radioAccess';

export interface PairingService {
  /** Like `sensors.engage`, for a screen instead of a ride. */
  hold: Fleet['hold'];
  checkAccess(): Promise<void>;
  requestAccess(): Promise<void>;
  pair(found: Advertisement): void;
  forget(id: string): void;
}

interface Dependencies {
  fleet: Fleet;
  access: AccessWatch;
  settings: StoreApi<SensorSettings>;
}

export function createPairingService({ fleet, access, settings }: Dependencies): PairingService {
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
    hold: fleet.hold,
    checkAccess: access.check,
    requestAccess: access.request,
    forget: (id) => settings.setState(without(id)),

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
