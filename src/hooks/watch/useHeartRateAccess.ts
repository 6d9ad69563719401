import { useEffect, useState } from 'react';
import type { PermissionState } from '../../ports/system';
import { useAction, type Action } from '../useAction';
import { useApp } from '../useApp';

/** `state` is null on a watch that measures no heart rate, and until it is known. */
export function useHeartRateAccess(): { state: PermissionState | null; change: Action } {
  const { ports, report } = useApp();
  const { device, wristHeartRate } = ports;
  const [state, setState] = useState<PermissionState | null>(null);
  useEffect(() => {
    const check = (): unknown => wristHeartRate?.permission.status().then(setState, report);
    check();
    return device.onForegroundChange((isForeground) => isForeground && check());
  }, [device, report, wristHeartRate]);
  return {
    state,
    change: useAction(async () =>
      state === 'undetermined'
        ? wristHeartRate?.permission.request().then(setState)
        : device.openSettings?.(),
    ),
  };
}
