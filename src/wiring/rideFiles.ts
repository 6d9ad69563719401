import { createStore, type StoreApi } from 'zustand/vanilla';
import { i18n } from '../i18n';
import { countsIn } from '../services/rideFiles/importReport';
import {
  createRideImporter,
  IDLE_IMPORT,
  type RideImporter,
  type RideImportState,
} from '../services/rideFiles/rideImporter';
import type { Core } from './core';

export interface RideFilesParts {
  rideImport: RideImporter;
  rideImportState: StoreApi<RideImportState>;
}

export function wireRideFiles({
  db,
  notify,
  onStop,
  ports: { clock, random, device },
}: Core): RideFilesParts {
  const rideImportState = createStore(() => IDLE_IMPORT);
  const rideImport = createRideImporter({
    db,
    clock,
    random,
    device,
    publish: rideImportState.setState,
  });
  // By the time a long import ends, the rider is usually on another screen.
  rideImportState.subscribe(({ phase, report }) => {
    if (phase === 'idle' || phase === 'running') return;
    const { added, skipped } = countsIn(report);
    notify({
      kind: phase === 'finished' && skipped === 0 ? 'success' : 'warning',
      title: i18n.t('rideFiles.addedNotice', { count: added }),
      detail:
        phase === 'storageFull'
          ? i18n.t('errors.writeFailed')
          : skipped > 0
            ? i18n.t('rideFiles.skippedNotice', { count: skipped })
            : undefined,
    });
  });
  onStop(rideImport.cancel);
  return { rideImport, rideImportState };
}
