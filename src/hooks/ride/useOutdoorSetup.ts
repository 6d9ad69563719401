import { useIsFocused } from '@react-navigation/native';
import type { RideType } from '../../domain/records/ride';
import type { GpsPreview } from '../../services/recording/recordingTypes';
import { useGpsPreview, useRecordingPreferences } from '../recording/useLiveRide';
import { useEngagedSensors } from '../sensors/useSensors';
import { useAction, type Action } from '../useAction';
import { useApp } from '../useApp';
import { useRidePlan, type RidePlan } from './useRidePlan';

interface Gear {
  type: RideType;
  bikeId: string | null;
}

interface OutdoorSetup {
  plan: RidePlan;
  gear: Gear;
  changeGear(changes: Partial<Gear>): void;
  receiver: GpsPreview;
  start: Action;
}

export function useOutdoorSetup(): OutdoorSetup {
  const { recording } = useApp();
  const plan = useRidePlan();
  const [{ outdoor: gear }, setPreferences] = useRecordingPreferences();
  useEngagedSensors('outdoor');
  return {
    plan,
    gear,
    changeGear: (changes) => setPreferences({ outdoor: { ...gear, ...changes } }),
    receiver: useGpsPreview(useIsFocused()),
    start: useAction(() => recording.start({ kind: 'outdoor', ...gear, ...plan.choices })),
  };
}

export function useLocationAccess(): { hasReceiver: boolean; openSettings?(): unknown } {
  const { location, device } = useApp().ports;
  const open = useAction(async () => device.openSettings?.());
  return {
    hasReceiver: location !== undefined && device.kind !== 'tv',
    openSettings: device.openSettings && open.run,
  };
}
