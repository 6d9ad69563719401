import { useStore } from 'zustand';
import { eraseInstallation } from '../../services/installation';
import type { LocalDate } from '../../utils/localDate';
import { useAction, type Action } from '../useAction';
import { useApp, useLaunch } from '../useApp';

export function useBackupScreen(): { lastSavedOn: LocalDate | null; save: Action; eraseAll: Action } {
  const { backup, backupLog, ports, prepareErase } = useApp();
  const launch = useLaunch();
  return {
    lastSavedOn: useStore(backupLog).lastSavedOn,
    save: useAction(async () => ports.files && backup.save(ports.files)),
    eraseAll: useAction(async () => {
      await prepareErase();
      await launch.restart(() => eraseInstallation(ports));
    }),
  };
}
