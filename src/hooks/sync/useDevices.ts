import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { Profile } from '../../domain/sync/state';
import { OVERVIEW_TABLES, type SyncOverview } from '../../services/sync/overview';
import type { SyncStatus } from '../../store/syncStore';
import { localDateAt } from '../../utils/localDate';
import { useAction, type Action } from '../useAction';
import { useApp } from '../useApp';
import { useFormat } from '../usePreferences';
import { useStored, type Stored } from '../useStored';
import { useToday } from '../useToday';

/** The group as this device knows it, or null. Other devices' changes arrive quickly while it is on screen. */
export function useDevices(): Stored<SyncOverview | null> {
  const { sync } = useApp();
  const isFocused = useIsFocused();
  useEffect(() => (isFocused ? sync.watch() : undefined), [sync, isFocused]);
  return useStored({ key: ['syncOverview'], tables: OVERVIEW_TABLES, read: sync.overview });
}

export type SyncCondition =
  'upToDate' | 'syncing' | 'firstSync' | 'awaitingJoiner' | 'question' | 'waiting' | 'held' | 'failed';

function conditionOf(
  { stage, pendingCount, profileQuestion, needsUpdate }: SyncOverview,
  status: SyncStatus,
): SyncCondition {
  if (status.isHeld) return 'held';
  if (status.error) return 'failed';
  if (stage === 'awaitingJoiner' || stage === 'firstSync') return stage;
  if (profileQuestion) return 'question';
  if (needsUpdate) return 'waiting';
  return pendingCount > 0 || status.isReceiving ? 'syncing' : 'upToDate';
}

interface SyncStanding {
  condition: SyncCondition;
  error: unknown;
  /** The time of day, after the date unless that is today. */
  lastSync: string | null;
  syncNow: Action;
}

export function useSyncStanding(overview: SyncOverview): SyncStanding {
  const { sync, syncStatus, ports } = useApp();
  const status = useStore(syncStatus);
  const format = useFormat();
  const today = useToday();

  function describe(at: number): string {
    const offsetMin = ports.clock.utcOffsetMin(at);
    const [date, time] = [localDateAt(at, offsetMin), format.timeOfDay(at, offsetMin)];
    return date === today ? time : `${format.date(date, 'day')} ${time}`;
  }

  return {
    condition: conditionOf(overview, status),
    error: status.error,
    lastSync: overview.syncedAt === null ? null : describe(overview.syncedAt),
    syncNow: useAction(sync.now),
  };
}

interface GroupActions {
  rename: Action<[string]>;
  removeLostDevice: Action;
  leave: Action;
  keepProfile: Action<[Profile]>;
}

export function useGroupActions(): GroupActions {
  const { sync } = useApp();
  return {
    rename: useAction(sync.renameDevice),
    removeLostDevice: useAction(sync.replaceKey),
    leave: useAction(sync.leave),
    keepProfile: useAction(sync.keepProfile),
  };
}
