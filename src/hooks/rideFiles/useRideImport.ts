import { useStore } from 'zustand';
import type { RideImportState } from '../../services/rideFiles/rideImporter';
import { useAction, type Action } from '../useAction';
import { useApp } from '../useApp';

export function useRideImport(): RideImportState & { pick: Action; cancel(): void } {
  const { rideImport, rideImportState, ports } = useApp();
  return {
    ...useStore(rideImportState),
    // The import goes on after this screen has closed, so nothing here waits for it.
    pick: useAction(async () => void rideImport.start((await ports.files?.pick({ multiple: true })) ?? [])),
    cancel: rideImport.cancel,
  };
}
