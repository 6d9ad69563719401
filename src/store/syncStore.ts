import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LinkingState } from '../services/sync/pairing/linkingService';
import type { EngineStatus } from '../services/sync/engine';

export interface SyncStatus extends EngineStatus {
  isCatchingUp: boolean;
}

export const createSyncStatusStore = (): StoreApi<SyncStatus> =>
  createStore<SyncStatus>(() => ({ isReceiving: false, isHeld: false, error: null, isCatchingUp: false }));

export const createLinkingStore = (): StoreApi<LinkingState> =>
  createStore<LinkingState>(() => ({ step: 'idle' }));

/** The rider's own server. Null uses the build's. */
export const syncServerSchema = z.object({ ownUrl: z.string().nullable().catch(null) });
export type SyncServerChoice = z.infer<typeof syncServerSchema>;
