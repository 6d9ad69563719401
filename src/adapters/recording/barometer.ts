import { Barometer as sensor } from 'expo-sensors';
import type { Barometer } from '../../ports/recording';

/** Android's pace. iOS keeps its own, of about a reading a second. */
const INTERVAL_MS = 1000;

export const systemBarometer: Barometer = {
  watch(onPressure) {
    let isWanted = true;
    let subscription: { remove(): void } | undefined;
    void sensor
      .isAvailableAsync()
      .catch(() => false)
      .then((isAvailable) => {
        if (!isAvailable || !isWanted) return;
        sensor.setUpdateInterval(INTERVAL_MS);
        subscription = sensor.addListener(({ pressure }) => onPressure(pressure));
      });
    return () => {
      isWanted = false;
      subscription?.remove();
    };
  },
};
