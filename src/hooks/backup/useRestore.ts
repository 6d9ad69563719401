import { useState } from 'react';
import { useStore } from 'zustand';
import type { App } from '../../bootstrap';
import { i18n } from '../../i18n';
import type { VerifiedBackup } from '../../services/backup/readBackup';
import type { BackupWork } from '../../services/backup/safekeeping';
import { localDateAt, type LocalDate } from '../../utils/localDate';
import { useAction, type Action } from '../useAction';
import { useApp } from '../useApp';

export interface Restore {
  work: BackupWork | null;
  /** The file of a restore that was cut short. */
  interruptedFile: string | null;
  choose: Action;
  /** A backup that has been checked, and waits for the rider's word. */
  offer: { savedOn: LocalDate; contents: string } | null;
  accept: Action;
  decline(): void;
}

const contentsOf = ({ ride = 0, route = 0 }: VerifiedBackup['counts']): string =>
  i18n.t('backup.contents', {
    rides: i18n.t('backup.rides', { count: ride }),
    routes: i18n.t('backup.routes', { count: route }),
  });

export async function restoreAndTell(app: App, backup: VerifiedBackup): Promise<void> {
  const contents = contentsOf(await app.backup.restore(backup));
  app.notify({
    kind: 'success',
    title: i18n.t('backup.restored'),
    detail: i18n.t('backup.added', { contents }),
  });
}

export function useRestore(): Restore {
  const app = useApp();
  const { work } = useStore(app.backupWork);
  const { unfinishedRestore } = useStore(app.backupLog);
  const [checked, setChecked] = useState<VerifiedBackup | null>(null);
  return {
    work,
    interruptedFile: work ? null : unfinishedRestore,
    offer: checked && {
      savedOn: localDateAt(checked.createdAt, app.ports.clock.utcOffsetMin(checked.createdAt)),
      contents: contentsOf(checked.counts),
    },
    decline: () => setChecked(null),
    choose: useAction(async () => {
      const [file] = (await app.ports.files?.pick({ multiple: false })) ?? [];
      if (file) setChecked(await app.backup.verify(file));
    }),
    accept: useAction(async () => {
      setChecked(null);
      if (checked) await restoreAndTell(app, checked);
    }),
  };
}
