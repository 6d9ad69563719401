import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  createSafekeeping,
  type BackupLog,
  type BackupWork,
  type Safekeeping,
} from '../services/backup/safekeeping';
import type { Core } from './core';
import type { RiderParts } from './rider';

export interface BackupParts {
  backup: Safekeeping;
  backupWork: StoreApi<{ work: BackupWork | null }>;
  backupLog: StoreApi<BackupLog>;
}

const logSchema = z.object({
  lastSavedOn: z.iso.date().nullable().catch(null),
  unfinishedRestore: z.string().nullable().catch(null),
});

export async function wireBackup({
  db,
  ports,
  today,
  rides,
  persistedStore,
}: Core & RiderParts): Promise<BackupParts> {
  const backupWork = createStore<{ work: BackupWork | null }>(() => ({ work: null }));
  const backupLog = await persistedStore('backup', logSchema);
  const backup = createSafekeeping({
    db,
    today,
    clock: ports.clock,
    device: ports.device,
    showWork: (work) => backupWork.setState({ work }),
    log: backupLog.setState,
    afterRestore: rides.rescoreOutdated,
  });
  return { backup, backupWork, backupLog };
}
