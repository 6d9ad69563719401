import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LinkingState } from '../services/sync/pairing/linkingService';
import type { SchedulerStatus } from '../services/sync/scheduler';

export interface SyncStatus extends SchedulerStatus {
  isCatchingUp: boolean;
}

export const createSyncStatusStore = (): StoreApi<SyncStatus> =>
  createStore<SyncStatus>(() => ({ isSyncing: false, isHeld: false, error: null, isCatchingUp: false }));

export const createLinkingStore = (): StoreApi<LinkingState> =>
  createStore<LinkingState>(() => ({ step: 'idle' }));

/** The rider's own server. Null uses the build's. */
export const syncServerSchema = z.object({ ownUrl: z.string().nullable().catch(null) });
export type SyncServerChoice = z.infer<typeof syncServerSchema>;
