import { wearBridge, type WearBridge } from '../../../modules/wear-bridge';
import type { Barometer } from '../../ports/recording';
import { untilRemoved } from './untilRemoved';

const barometerOver = (bridge: WearBridge): Barometer => ({
  watch: (onPressure) => untilRemoved(bridge.addListener('onPressure', ({ hpa }) => onPressure(hpa))),
});

/** Goes on with the screen off, which expo-sensors does not on Android. Null on other platforms. */
export const androidBarometer = wearBridge && barometerOver(wearBridge);
