import type { CorePorts } from '../../ports/core';
import type { DeliveriesPorts } from '../../ports/deliveries';
import { authorizeInBrowser } from './browserSignIn';
import { everythingIncluded } from './entitlements';
import { createHealthStore } from './healthStore';
import { createHttpServices } from './httpServices';
import { BUILD_SERVICES } from './serviceSettings';

export function createDeliveriesAdapters(core: CorePorts): DeliveriesPorts {
  const { kind } = core.device;
  return {
    // Android TV has no browser to sign in with.
    services: kind === 'tv' ? undefined : createHttpServices(BUILD_SERVICES, core, authorizeInBrowser),
    healthStore: kind === 'phone' || kind === 'tablet' ? createHealthStore(core) : undefined,
    entitlements: everythingIncluded,
  };
}
