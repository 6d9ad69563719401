import { PermissionsAndroid, Platform, type Permission as AndroidPermission } from 'react-native';
import type { WearBridge } from '../../../modules/wear-bridge';
import type { KeyValueStore, Permission, PermissionState } from '../../ports/system';
import type { WristHeartRate } from '../../ports/watch';
import { createSerialQueue } from '../../utils/serialQueue';

/** Android does not tell "not asked yet" from "refused". */
const ASKED_KEY = 'heartRate.asked';
const WEAR_OS_6 = 36;

const permissionName = (): AndroidPermission =>
  Number(Platform.Version) >= WEAR_OS_6
    ? ('android.permission.health.READ_HEART_RATE' as AndroidPermission)
    : PermissionsAndroid.PERMISSIONS.BODY_SENSORS;

export function heartRateOver(bridge: WearBridge, settings: KeyValueStore): WristHeartRate {
  const inTurn = createSerialQueue();
  let startIfAllowed: (() => void) | null = null;

  async function status(): Promise<PermissionState> {
    if (await PermissionsAndroid.check(permissionName())) return 'granted';
    return (await settings.get(ASKED_KEY)) === null ? 'undetermined' : 'denied';
  }

  const permission: Permission = {
    async status() {
      // The rider may be back from allowing it in the middle of a ride.
      startIfAllowed?.();
      return status();
    },
    async request() {
      if ((await status()) === 'undetermined') {
        await PermissionsAndroid.request(permissionName());
        await settings.set(ASKED_KEY, 'yes');
      }
      return permission.status();
    },
  };

  return {
    permission,
    watch(onPulse, onFailure) {
      const pulses = bridge.addListener('onPulse', onPulse);
      let isStarted = false;
      startIfAllowed = () =>
        void inTurn(async () => {
          if (isStarted || (await status()) !== 'granted') return;
          isStarted = true;
          await bridge.startExercise();
        }).catch(onFailure);
      startIfAllowed();
      return () => {
        startIfAllowed = null;
        pulses.remove();
        // It rejects if the exercise is over already, which is the aim.
        inTurn(async () => isStarted && bridge.endExercise()).catch(() => undefined);
      };
    },
  };
}
