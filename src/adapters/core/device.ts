import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Dimensions, Linking, Platform } from 'react-native';
import type { DeviceKind } from '../../domain/records/ride';
import type { Device } from '../../ports/system';

const TABLET_FROM = 600;
let wakeLockCount = 0;

function deviceKind(): DeviceKind {
  if (Platform.isTV) return 'tv';
  if (Platform.OS === 'android' && Platform.constants.uiMode === 'watch') return 'watch';
  if (Platform.OS === 'web' && !matchMedia('(pointer: coarse)').matches) return 'desktop';
  const { width, height } = Dimensions.get('screen');
  return Math.min(width, height) >= TABLET_FROM ? 'tablet' : 'phone';
}

// A browser refuses the lock on a low battery or in a hidden tab. The ride goes on without it.
const allowRefusal = (): void => undefined;

export const systemDevice: Device = {
  kind: deviceKind(),
  openSettings: Platform.OS === 'web' ? undefined : () => Linking.openSettings(),

  onForegroundChange(listener) {
    const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
    return () => subscription.remove();
  },

  keepAwake() {
    const tag = `cobblewatt-${++wakeLockCount}`;
    const hold = (): Promise<void> => activateKeepAwakeAsync(tag).catch(allowRefusal);
    let held = hold();
    // A browser drops the lock whenever the tab is hidden.
    const stopWatching = systemDevice.onForegroundChange((isForeground) => {
      if (isForeground) held = hold();
    });
    return () => {
      stopWatching();
      held.then(() => deactivateKeepAwake(tag)).catch(allowRefusal);
    };
  },
};
