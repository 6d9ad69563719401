import type { RideType } from '../../domain/records/ride';
import type { GpsPreview } from '../../services/recording/recordingTypes';
import { useGpsPreview, useRecordingPreferences } from '../recording/useLiveRide';
import { useEngagedSensors } from '../sensors/useSensors';
import { useAction, type Action } from '../useAction';
import { useApp } from '../useApp';
import { useStored } from '../useStored';

interface WatchStart {
  type: RideType;
  chooseType(type: RideType): void;
  receiver: GpsPreview;
  waitingCount: number;
  start: Action;
}

export function useWatchStart(): WatchStart {
  const { recording, ports } = useApp();
  const [{ outdoor }, setPreferences] = useRecordingPreferences();
  const waiting = useStored({
    key: ['ridesWaitingForPhone'],
    tables: ['rides'],
    read: (app) => app.ridesWaitingForPhone(),
  });
  useEngagedSensors('outdoor');
  return {
    type: outdoor.type,
    chooseType: (type) => setPreferences({ outdoor: { ...outdoor, type } }),
    receiver: useGpsPreview(true),
    waitingCount: waiting.data?.length ?? 0,
    start: useAction(async () => {
      await ports.wristHeartRate?.permission.request();
      await recording.start({ kind: 'outdoor' });
    }),
  };
}
