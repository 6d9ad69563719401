import { z } from 'zod';
import { createHttpServices } from '../../src/adapters/deliveries/httpServices';
import type { Authorize } from '../../src/adapters/deliveries/oauth';
import type { ServiceSettings } from '../../src/adapters/deliveries/serviceSettings';
import type { ServiceId } from '../../src/domain/records/delivery';
import type { CorePorts } from '../../src/ports/core';
import type { OutsideServices } from '../../src/ports/services';

/** Invented names. */
export const SERVICE_NAMES: Record<ServiceId, string> = {
  activity_a: 'Chainletter',
  activity_b: 'Wattledger',
  route_service: 'Lanefinder',
};

/** Each of `rider` and `rider-<anything>` is an account of its own. */
export const TEST_LOGIN = { username: 'rider', password: 'pedal' };

export const FAULTS = ['none', 'fail', 'rate_limited', 'unauthorized', 'refuse', 'lost_reply'] as const;

export const serviceSwitchesSchema = z.object({
  fault: z.enum(FAULTS),
  delayMs: z.number().min(0).max(60_000),
});
export type ServiceSwitches = z.infer<typeof serviceSwitchesSchema>;

/** The upload's query, and what the stand-in read in its file. */
export interface StoredActivity extends Record<string, unknown> {
  id: string;
  external_id: string;
  name?: string;
  sport_type?: string;
  bike_name?: string;
  file: { sport: string; sha256: string };
}

export interface AccountView extends ServiceSwitches {
  activities: StoredActivity[];
  /** The hash of every file that arrived, repeats too. */
  received: string[];
}

/** The app's real adapters, pointed at the stand-in server. */
export function servicesAt(address: string, ports: CorePorts, authorize: Authorize): OutsideServices {
  const settingsOf = (id: ServiceId): ServiceSettings => ({
    name: SERVICE_NAMES[id],
    clientId: 'cobblewatt-dev',
    authorizeUrl: `${address}/${id}/authorize`,
    tokenUrl: `${address}/${id}/token`,
    apiUrl: `${address}/${id}/api`,
    scope: '',
  });
  return createHttpServices(
    {
      activity_a: settingsOf('activity_a'),
      activity_b: settingsOf('activity_b'),
      route_service: settingsOf('route_service'),
    },
    ports,
    authorize,
  );
}
