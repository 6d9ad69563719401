import {
  Accuracy,
  ActivityType,
  startLocationUpdatesAsync,
  stopLocationUpdatesAsync,
  watchPositionAsync,
  type LocationObject,
  type LocationOptions,
} from 'expo-location';
import { defineTask } from 'expo-task-manager';
import type { Fix } from '../../domain/track/fix';
import { i18n } from '../../i18n';
import type { Location } from '../../ports/recording';
import type { Unsubscribe } from '../../utils/emitter';
import { createSerialQueue } from '../../utils/serialQueue';
import { fixFrom } from './fixFrom';

type OnFixes = (fixes: Fix[]) => void;

const TASK = 'cobblewatt-ride-location';

// Left to itself, Android reports only after 25 to 100 m.
const EVERY_SECOND: LocationOptions = {
  accuracy: Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
};

const inTurn = createSerialQueue();
let rideListener: OnFixes | null = null;

const stopUnlessWanted = (): Promise<void> =>
  inTurn(async () => {
    // It rejects if the task is not running, which is the aim.
    if (!rideListener) await stopLocationUpdatesAsync(TASK).catch(() => undefined);
  });

// The system runs this with no screen mounted, so it is defined as the module loads.
defineTask<{ locations?: LocationObject[] } | null>(TASK, async ({ data }) => {
  // The task outlives a killed app. The ride then waits in its journal, and the GPS must not run on.
  if (!rideListener) await stopUnlessWanted();
  // An error carries no locations. The recorder treats the silence as a gap, and looks for its cause.
  else if (data?.locations?.length) rideListener(data.locations.map(fixFrom));
});

async function watchInBackground(onFixes: OnFixes): Promise<Unsubscribe> {
  function stop(): void {
    if (rideListener === onFixes) rideListener = null;
    void stopUnlessWanted();
  }

  rideListener = onFixes;
  try {
    await inTurn(() =>
      startLocationUpdatesAsync(TASK, {
        ...EVERY_SECOND,
        activityType: ActivityType.Fitness,
        // Documented as off by default, but on unless it is given.
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        foregroundService: {
          notificationTitle: i18n.t('recording.notification.title'),
          notificationBody: i18n.t('recording.notification.body'),
        },
      }),
    );
  } catch (error) {
    stop();
    throw error;
  }
  return stop;
}

async function watchOnScreen(onFixes: OnFixes): Promise<Unsubscribe> {
  const options = { ...EVERY_SECOND, mayShowUserSettingsDialog: false };
  const subscription = await watchPositionAsync(options, (location) => onFixes([fixFrom(location)]));
  return () => subscription.remove();
}

/** A ride never mixes the two: on iOS their altitudes start from different levels. */
export const watchFixes: Location['watch'] = (purpose, onFixes) =>
  purpose === 'ride' ? watchInBackground(onFixes) : watchOnScreen(onFixes);
