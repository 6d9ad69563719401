import {
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  type LocationPermissionResponse,
} from 'expo-location';
import type { Location } from '../../ports/recording';
import type { PermissionState } from '../../ports/system';
import { watchFixes } from './watchFixes';

/** An approximate location is kilometres out, so it cannot record a ride. */
function stateOf({ status, ios, android }: LocationPermissionResponse): PermissionState {
  const isApproximate = ios?.accuracy === 'reduced' || android?.accuracy === 'coarse';
  return status === 'granted' && isApproximate ? 'denied' : status;
}

const status = async (): Promise<PermissionState> => stateOf(await getForegroundPermissionsAsync());

export const systemLocation: Location = {
  permission: {
    status,
    // On Android even a needless request pauses the app, and a paused app may not start a ride's service.
    request: async () =>
      (await status()) === 'granted' ? 'granted' : stateOf(await requestForegroundPermissionsAsync()),
  },
  isSwitchedOn: hasServicesEnabledAsync,
  watch: watchFixes,
};
