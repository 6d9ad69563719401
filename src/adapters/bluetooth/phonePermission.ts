import { PermissionsAndroid, Platform } from 'react-native';
import { State, type BleManager } from 'react-native-ble-plx';
import type { KeyValueStore, Permission, PermissionState } from '../../ports/system';

/** Neither system tells "not asked yet" from "refused" without asking. */
const ASKED_KEY = 'bluetooth.asked';
const ANDROID_12 = 31;

/** The state stays unknown for as long as iOS shows its question. */
function answerOnIos(manager: BleManager): Promise<PermissionState> {
  return new Promise((resolve) => {
    const watch = manager.onStateChange((state) => {
      if (state === State.Unknown) return;
      watch.remove();
      resolve(state === State.Unauthorized ? 'denied' : 'granted');
    }, true);
  });
}

export function createPhonePermission(manager: () => BleManager, settings: KeyValueStore): Permission {
  const nearbyDevices =
    Platform.OS === 'android' && Platform.Version >= ANDROID_12
      ? [PermissionsAndroid.PERMISSIONS.BLUETOOTH_SCAN, PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT]
      : [];

  async function status(): Promise<PermissionState> {
    const wasAsked = (await settings.get(ASKED_KEY)) !== null;
    if (Platform.OS !== 'android') return wasAsked ? answerOnIos(manager()) : 'undetermined';
    const granted = await Promise.all(nearbyDevices.map((name) => PermissionsAndroid.check(name)));
    if (!granted.includes(false)) return 'granted';
    return wasAsked ? 'denied' : 'undetermined';
  }

  return {
    status,
    async request() {
      if (nearbyDevices.length > 0) await PermissionsAndroid.requestMultiple(nearbyDevices);
      await settings.set(ASKED_KEY, 'yes');
      return status();
    },
  };
}
