import type { Outlet } from '../../domain/deliveries/standing';
import { OVERVIEW_TABLES } from '../../services/sync/overview';
import { useApp } from '../useApp';
import { useStored } from '../useStored';
import { useOutlets } from './useOutlets';

export type PrivacyTopic = 'services' | 'health' | 'sync' | 'watch' | 'maps' | 'files';
export type PrivacyState = 'on' | 'off' | 'absent' | 'manual';

function stateOf(outlets: Outlet[] | undefined): PrivacyState | undefined {
  if (!outlets) return undefined;
  if (outlets.every(({ readiness }) => readiness === 'absent')) return 'absent';
  return outlets.some(({ readiness }) => readiness === 'ready' || readiness === 'needsSignIn') ? 'on' : 'off';
}

/** Which ways out of this device are open right now. Absent where that is not known. */
export function usePrivacy(): Partial<Record<PrivacyTopic, PrivacyState>> {
  const { ports } = useApp();
  const outlets = useOutlets().data;
  const sync = useStored({
    key: ['syncInUse'],
    tables: OVERVIEW_TABLES,
    read: async (app): Promise<PrivacyState> => ((await app.sync.overview()) ? 'on' : 'off'),
  });
  return {
    services: stateOf(outlets?.filter(({ destination }) => destination !== 'health')),
    health: stateOf(outlets?.filter(({ destination }) => destination === 'health')),
    sync: sync.data,
    maps: ports.SatelliteView ? 'on' : 'absent',
    files: ports.files ? 'manual' : 'absent',
  };
}
