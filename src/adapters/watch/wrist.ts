import { BackHandler } from 'react-native';
import { wearBridge, type WearBridge } from '../../../modules/wear-bridge';
import type { Ports } from '../../ports';
import type { Device } from '../../ports/system';
import type { WristControls } from '../../ports/watch';
import { createBluetoothAdapters } from '../bluetooth';
import { createCoreAdapters } from '../core';
import { systemLocation } from '../recording/location';
import { androidBarometer } from './barometer';
import { heartRateOver } from './heartRate';
import { untilRemoved } from './untilRemoved';
import { wearLinkOver } from './wearLink';

const controlsOver = (bridge: WearBridge): WristControls => ({
  hasCrown: () => bridge.hasCrown(),
  onCrown: (listener) => untilRemoved(bridge.addListener('onCrown', ({ points }) => listener(points))),
  onButton: (listener) => untilRemoved(bridge.addListener('onButton', listener)),
  onBack: (listener) =>
    untilRemoved(
      BackHandler.addEventListener('hardwareBackPress', () => {
        listener();
        return true;
      }),
    ),
});

/** A lit screen would empty the battery before a long ride ends, so only the processor is kept awake. */
const sparingScreen = (device: Device, bridge: WearBridge): Device => ({
  ...device,
  keepAwake() {
    bridge.holdWakeLock(true);
    return () => bridge.holdWakeLock(false);
  },
});

/** Every port of the watch app. It has no maps, services, health store or sync server. */
export function createWristAdapters(): Ports {
  const core = createCoreAdapters();
  const device: Device = { ...core.device, kind: 'watch' };
  return {
    ...core,
    ...createBluetoothAdapters(core),
    device,
    location: systemLocation,
    barometer: androidBarometer ?? undefined,
    ...(wearBridge && {
      device: sparingScreen(device, wearBridge),
      wearLink: wearLinkOver(wearBridge),
      wristControls: controlsOver(wearBridge),
      wristHeartRate: heartRateOver(wearBridge, core.settings),
    }),
  };
}
