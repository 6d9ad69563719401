import { wearBridge, type WearBridge } from '../../../modules/wear-bridge';
import type { Unsubscribe } from '../../utils/emitter';

function holdingOver(bridge: WearBridge): (title: string) => Unsubscribe {
  return (title) => {
    bridge.startRideService(title);
    return () => bridge.stopRideService();
  };
}

/**
 * Keeps Android from freezing the app, under a notification with that title, until the result is called.
 * It does nothing without the Bluetooth permission, and is undefined on other platforms.
 */
export const holdProcess = wearBridge ? holdingOver(wearBridge) : undefined;
