import { createStore, type StoreApi } from 'zustand/vanilla';
import { NO_PREVIEW } from '../services/recording/gpsPreview';
import { createRecordingService } from '../services/recording/recordingService';
import type { GpsPreview, RecordingService } from '../services/recording/recordingTypes';
import {
  recordingPreferencesSchema,
  type LiveRideState,
  type RecordingPreferences,
} from '../store/liveRideStore';
import type { BluetoothParts } from './bluetooth';
import type { Core } from './core';
import type { RiderParts } from './rider';
import type { RoutesParts } from './routes';
import type { SyncParts } from './sync';

export interface RecordingParts {
  recording: RecordingService;
  liveRide: StoreApi<LiveRideState>;
  gpsPreview: StoreApi<GpsPreview>;
  recordingPreferences: StoreApi<RecordingPreferences>;
}

export async function wireRecording(
  app: Core & RiderParts & RoutesParts & BluetoothParts & SyncParts,
): Promise<RecordingParts> {
  const { db, rides, sensors, trainer, report } = app;
  const recordingPreferences = await app.persistedStore('recording', recordingPreferencesSchema);
  const gpsPreview = createStore(() => NO_PREVIEW);
  const recording = await createRecordingService({
    ...app.ports,
    db,
    rides,
    sensors,
    trainer,
    report,
    findCourse: app.routes.course,
    holdBackgroundWork: app.sync.hold,
    preferences: recordingPreferences,
    publishPreview: gpsPreview.setState,
  });
  const liveRide = createStore(() => ({ ride: recording.snapshot() }));
  recording.onSnapshot((ride) => liveRide.setState({ ride }));
  recordingPreferences.subscribe(({ autoPause }, before) => {
    if (autoPause !== before.autoPause) recording.setAutoPause(autoPause);
  });
  app.onStop(recording.suspend);
  return { recording, liveRide: app.shownCopyOf(liveRide), gpsPreview, recordingPreferences };
}
