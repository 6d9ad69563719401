import { SERVICE_IDS, type ServiceId } from '../../src/domain/records/delivery';
import type { DeliveriesPorts } from '../../src/ports/deliveries';
import { createTokenVault, tokenRefOf } from '../../src/services/deliveries/tokenVault';
import type { StandInContext, StandIns } from '../core';
import { createEntitlementsStandIn, type EntitlementsStandIn } from './entitlements';
import { createHealthStandIn, type HealthStandIn } from './healthStore';
import { authorizeWithTestLogin } from './scriptedSignIn';
import { servicesAt, type AccountView, type ServiceSwitches } from './services';

export interface DeliveriesControls {
  health: HealthStandIn;
  subscription: EntitlementsStandIn['subscription'];
  /** Changes the switches of the account that this device is signed in to, and shows it. Null without one. */
  account(service: ServiceId, changes?: Partial<ServiceSwitches>): Promise<AccountView | null>;
  /** Voids this device's access tokens, as time does. Its refresh tokens still work. */
  expireTokens(): Promise<void>;
}

export async function createDeliveriesStandIns({
  ports,
  persistedStore,
  addresses: { services: address },
}: StandInContext): Promise<StandIns<DeliveriesPorts, DeliveriesControls>> {
  const health = await createHealthStandIn(persistedStore);
  const entitlements = await createEntitlementsStandIn(persistedStore);
  const { kind } = ports.device;

  async function control(service: ServiceId, path: string, body: object): Promise<AccountView | null> {
    const tokens = await createTokenVault(ports.secrets).read(tokenRefOf(service));
    if (!tokens) return null;
    // Not through the app's network, which airplane mode may have cut.
    const response = await fetch(`${address}/${service}/stand-in/${path}`, {
      method: 'POST',
      headers: { authorization: `Bearer ${tokens.access}`, 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
    return response.json();
  }

  return {
    ports: {
      services:
        address && kind !== 'tv'
          ? servicesAt(address, ports, authorizeWithTestLogin(ports.random))
          : undefined,
      healthStore: kind === 'phone' || kind === 'tablet' ? health : undefined,
      entitlements,
    },
    controls: {
      health,
      subscription: entitlements.subscription,
      account: (service, changes = {}) => control(service, 'switches', changes),
      async expireTokens() {
        for (const service of SERVICE_IDS) await control(service, 'expire', {});
      },
    },
    // On a phone the rider would be coming back from the system's settings.
    follow: (app) => health.permission.store.subscribe(() => void app.healthAccess.status()),
  };
}
