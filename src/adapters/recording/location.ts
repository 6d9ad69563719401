import {
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  type LocationPermissionResponse,
} from 'expo-location';
import { PermissionsAndroid, Platform } from 'react-native';
import type { Location } from '../../ports/recording';
import type { PermissionState } from '../../ports/system';
import { watchFixes } from './watchFixes';

/** An approximate location is kilometres out, so it cannot record a ride. */
function stateOf({ status, ios, android }: LocationPermissionResponse): PermissionState {
  const isApproximate = ios?.accuracy === 'reduced' || android?.accuracy === 'coarse';
  return status === 'granted' && isApproximate ? 'denied' : status;
}

const status = async (): Promise<PermissionState> => stateOf(await getForegroundPermissionsAsync());

async function ask(): Promise<PermissionState> {
  const state = stateOf(await requestForegroundPermissionsAsync());
  // From Android 13 the notification that leads back to a ride needs a permission of its own.
  if (state === 'granted' && Platform.OS === 'android' && Platform.Version >= 33)
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
  return state;
}

export const systemLocation: Location = {
  permission: {
    status,
    // On Android even a needless request pauses the app, and a paused app may not start a ride's service.
    request: async () => ((await status()) === 'granted' ? 'granted' : ask()),
  },
  isSwitchedOn: hasServicesEnabledAsync,
  watch: watchFixes,
};
