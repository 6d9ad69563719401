import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createCoreAdapters } from '../src/adapters/core';
import { authorizeInBrowser } from '../src/adapters/deliveries/browserSignIn';
import { createDesktopAdapters } from '../src/adapters/desktop';
import { createMapsAdapters } from '../src/adapters/maps';
import { DEVICE_KINDS } from '../src/domain/records/ride';
import type { Ports } from '../src/ports';
import type { CorePorts } from '../src/ports/core';
import { persistedStoresIn } from '../src/store/persistedStore';
import { neighbourUrl } from './addresses';
import { createAdjustableClock, type AdjustableClock } from './core/adjustableClock';
import { servicesAt } from './deliveries/services';
import { createStandIns, type Controls } from './standIns';
import { createCompanion, type Companion } from './watch/companion';

export const DEVICE_KIND_KEY = 'dev.deviceKind';

export interface DevControls extends Controls {
  clock: AdjustableClock;
  companion: Companion;
}

function appPort(): number {
  const host = Platform.OS === 'web' ? location.host : Constants.expoConfig?.hostUri;
  return Number(host?.split(':').at(-1));
}

/** The browser plays a phone until the dev panel says otherwise. */
async function asChosenDevice(real: CorePorts): Promise<CorePorts> {
  const chosen = await real.settings.get(DEVICE_KIND_KEY);
  const kind =
    DEVICE_KINDS.find((known) => known === chosen) ?? (Platform.OS === 'web' ? 'phone' : real.device.kind);
  return { ...real, device: { ...real.device, kind }, files: kind === 'tv' ? undefined : real.files };
}

/** Real storage, files and maps, with stand-ins for the hardware and services that a desk lacks. */
export async function createDevPorts(): Promise<{ ports: Ports; controls: DevControls }> {
  const real = await asChosenDevice(createCoreAdapters());
  const clock = await createAdjustableClock(real.clock, persistedStoresIn(real.settings, console.error));
  const addresses = { services: neighbourUrl(appPort(), 'services'), sync: neighbourUrl(appPort(), 'sync') };
  const { ports, controls } = await createStandIns({ ...real, clock }, addresses);
  const companion = await createCompanion({ ...real, clock });
  return {
    ports: {
      ...createMapsAdapters(ports),
      ...createDesktopAdapters(ports),
      ...ports,
      services: ports.services && servicesAt(addresses.services, ports, authorizeInBrowser),
      wearLink: companion.phoneEnd,
    },
    controls: { ...controls, clock, companion },
  };
}
