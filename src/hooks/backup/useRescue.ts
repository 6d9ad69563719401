import { useState } from 'react';
import { explain } from '../../i18n/explain';
import type { Ports } from '../../ports';
import { verifyBackup } from '../../services/backup/readBackup';
import { setDatabaseAside } from '../../services/installation';
import { useLaunch } from '../useApp';
import { restoreAndTell } from './useRestore';

/** Restores a backup into a new database, when the app cannot start on the one that it has. */
export function useRescue(givenPorts: Ports | Promise<Ports>): {
  run(): Promise<void>;
  busy: boolean;
  problem: string | null;
} {
  const launch = useLaunch();
  const [state, setState] = useState<{ busy: boolean; problem: string | null }>({
    busy: false,
    problem: null,
  });

  async function rescue(): Promise<void> {
    const ports = await givenPorts;
    const [file] = (await ports.files?.pick({ multiple: false })) ?? [];
    if (!file) return;
    setState({ busy: true, problem: null });
    const backup = await verifyBackup(file, ports.clock.breathe);
    await launch.restart(() => setDatabaseAside(ports));
    const launched = launch.store.getState();
    if (launched.phase === 'ready') await restoreAndTell(launched.app, backup).catch(launched.app.report);
  }

  return {
    ...state,
    run: () => rescue().catch((error: unknown) => setState({ busy: false, problem: explain(error) })),
  };
}
