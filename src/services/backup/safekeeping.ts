import type { Database } from '../../db/database';
import type { Clock } from '../../ports/clock';
import type { Files, PickedFile } from '../../ports/files';
import type { Device } from '../../ports/system';
import type { LocalDate } from '../../utils/localDate';
import { verifyBackup, type VerifiedBackup } from './readBackup';
import { restoreRecords } from './restoreRecords';
import { writeBackup, type OnShare } from './writeBackup';

export interface BackupWork {
  task: 'saving' | 'checking' | 'restoring';
  share: number;
}

export interface BackupLog {
  lastSavedOn: LocalDate | null;
  /** The file of a restore that began and has not ended. */
  unfinishedRestore: string | null;
}

export interface Safekeeping {
  save(files: Files): Promise<void>;
  verify(file: PickedFile): Promise<VerifiedBackup>;
  /** Gives how many records of each type were new. Safe to repeat. */
  restore(backup: VerifiedBackup): Promise<VerifiedBackup['counts']>;
}

interface Dependencies {
  db: Database;
  clock: Clock;
  device: Device;
  today(): LocalDate;
  showWork(work: BackupWork | null): void;
  log(changes: Partial<BackupLog>): void;
  afterRestore(): Promise<void>;
}

export function createSafekeeping({
  db,
  clock,
  device,
  today,
  showWork,
  log,
  afterRestore,
}: Dependencies): Safekeeping {
  async function shown<Result>(
    task: BackupWork['task'],
    work: (onShare: OnShare) => Promise<Result>,
  ): Promise<Result> {
    const letSleep = device.keepAwake();
    let shownShare = 0;
    showWork({ task, share: 0 });
    try {
      return await work((share) => {
        if (share - shownShare >= 0.01) showWork({ task, share: (shownShare = share) });
        return clock.breathe();
      });
    } finally {
      showWork(null);
      letSleep();
    }
  }

  return {
    verify: (file) => shown('checking', (onShare) => verifyBackup(file, onShare)),

    async save(files) {
      await files.share({
        name: `cobblewatt-backup-${today()}.zip`,
        mimeType: 'application/zip',
        write: (append) => shown('saving', (onShare) => writeBackup(db, clock.now(), append, onShare)),
      });
      log({ lastSavedOn: today() });
    },

    restore: (backup) =>
      shown('restoring', async (onShare) => {
        log({ unfinishedRestore: backup.fileName });
        const added = await restoreRecords(db, backup, onShare);
        await afterRestore();
        log({ unfinishedRestore: null });
        return added;
      }),
  };
}
