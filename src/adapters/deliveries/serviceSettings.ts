import type { ServiceId } from '../../domain/records/delivery';
import { readServerAddress } from '../../domain/sync/serverAddress';
import { ServiceFailure } from '../../ports/services';

export interface ServiceSettings {
  name: string;
  clientId: string;
  authorizeUrl: string;
  tokenUrl: string;
  apiUrl: string;
  /** Separated by spaces. */
  scope: string;
}

/** A service without a name is not in the build. */
export type BuildServices = Record<ServiceId, ServiceSettings>;

/** Stops a token or a ride from ever travelling without TLS, except on loopback. */
export function checkSettings({ name, clientId, authorizeUrl, tokenUrl, apiUrl }: ServiceSettings): void {
  const isSafe = (url: string): boolean => url.includes('://') && !readServerAddress(url).problem;
  if (!clientId || ![authorizeUrl, tokenUrl, apiUrl].every(isSafe))
    throw new ServiceFailure('misconfigured', name);
}

/** Expo fills in a variable only where its name is written out. */
export const BUILD_SERVICES: BuildServices = {
  activity_a: {
    name: process.env.EXPO_PUBLIC_ACTIVITY_A_NAME ?? '',
    clientId: process.env.EXPO_PUBLIC_ACTIVITY_A_CLIENT_ID ?? '',
    authorizeUrl: process.env.EXPO_PUBLIC_ACTIVITY_A_AUTHORIZE_URL ?? '',
    tokenUrl: process.env.EXPO_PUBLIC_ACTIVITY_A_TOKEN_URL ?? '',
    apiUrl: process.env.EXPO_PUBLIC_ACTIVITY_A_API_URL ?? '',
    scope: process.env.EXPO_PUBLIC_ACTIVITY_A_SCOPE ?? '',
  },
  activity_b: {
    name: process.env.EXPO_PUBLIC_ACTIVITY_B_NAME ?? '',
    clientId: process.env.EXPO_PUBLIC_ACTIVITY_B_CLIENT_ID ?? '',
    authorizeUrl: process.env.EXPO_PUBLIC_ACTIVITY_B_AUTHORIZE_URL ?? '',
    tokenUrl: process.env.EXPO_PUBLIC_ACTIVITY_B_TOKEN_URL ?? '',
    apiUrl: process.env.EXPO_PUBLIC_ACTIVITY_B_API_URL ?? '',
    scope: process.env.EXPO_PUBLIC_ACTIVITY_B_SCOPE ?? '',
  },
  route_service: {
    name: process.env.EXPO_PUBLIC_ROUTE_SERVICE_NAME ?? '',
    clientId: process.env.EXPO_PUBLIC_ROUTE_SERVICE_CLIENT_ID ?? '',
    authorizeUrl: process.env.EXPO_PUBLIC_ROUTE_SERVICE_AUTHORIZE_URL ?? '',
    tokenUrl: process.env.EXPO_PUBLIC_ROUTE_SERVICE_TOKEN_URL ?? '',
    apiUrl: process.env.EXPO_PUBLIC_ROUTE_SERVICE_API_URL ?? '',
    scope: process.env.EXPO_PUBLIC_ROUTE_SERVICE_SCOPE ?? '',
  },
};
