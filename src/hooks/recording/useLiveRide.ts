import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { GpsPreview, RideSnapshot } from '../../services/recording/recordingTypes';
import type { RecordingPreferences } from '../../store/liveRideStore';
import { useApp } from '../useApp';

/** Repaints only when what is selected changes. An object or array is compared one level deep. */
export function useLiveRide<Selected>(select: (ride: RideSnapshot | null) => Selected): Selected {
  return useStore(
    useApp().liveRide,
    useShallow(({ ride }) => select(ride)),
  );
}

/** Warms up the receiver while `isOn`, asking for location if need be. */
export function useGpsPreview(isOn: boolean): GpsPreview {
  const { recording, gpsPreview } = useApp();
  useEffect(() => (isOn ? recording.previewGps() : undefined), [isOn, recording]);
  return useStore(gpsPreview);
}

export function useRecordingPreferences(): [
  RecordingPreferences,
  (changes: Partial<RecordingPreferences>) => void,
] {
  const { recordingPreferences } = useApp();
  return [useStore(recordingPreferences), recordingPreferences.setState];
}
