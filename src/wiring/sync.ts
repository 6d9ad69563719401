import type { StoreApi } from 'zustand/vanilla';
import { readServerAddress } from '../domain/sync/serverAddress';
import { i18n } from '../i18n';
import { createDeletedRideService, type DeletedRideService } from '../services/sync/deletedRideService';
import { startEngine } from '../services/sync/engine';
import { createGroupService } from '../services/sync/groupService';
import { openMembership } from '../services/sync/membership';
import {
  createLinkingService,
  type LinkingService,
  type LinkingState,
} from '../services/sync/pairing/linkingService';
import { createSyncService, type SyncService } from '../services/sync/syncService';
import {
  createLinkingStore,
  createSyncStatusStore,
  syncServerSchema,
  type SyncServerChoice,
  type SyncStatus,
} from '../store/syncStore';
import { createEmitter } from '../utils/emitter';
import { Refusal } from '../utils/refusal';
import type { Core } from './core';
import type { RiderParts } from './rider';

export interface SyncParts {
  sync: SyncService;
  syncStatus: StoreApi<SyncStatus>;
  syncServer: StoreApi<SyncServerChoice>;
  linking: LinkingService;
  linkingState: StoreApi<LinkingState>;
  deletedRides: DeletedRideService;
}

export async function wireSync(app: Core & RiderParts): Promise<SyncParts> {
  const { db, ports, report } = app;
  const syncStatus = createSyncStatusStore();
  const linkingState = createLinkingStore();
  const syncServer = await app.persistedStore('syncServer', syncServerSchema);
  const synced = createEmitter();

  function serverUrl(): string {
    const chosen = syncServer.getState().ownUrl ?? ports.syncServerUrl;
    if (!chosen) throw new Refusal('sync.server.missing');
    const address = readServerAddress(chosen);
    if (address.problem) throw new Refusal(`sync.server.${address.problem}`);
    return address.url;
  }

  const membership = await openMembership({
    ...app,
    onStage: (stage) => syncStatus.setState({ isCatchingUp: stage === 'firstSync' }),
  });
  const engine = startEngine({
    ...app,
    membership,
    serverUrl,
    publish: syncStatus.setState,
    onUnseenProfileQuestion: () =>
      app.notify({
        kind: 'info',
        title: i18n.t('sync.profiles.noticeTitle'),
        detail: i18n.t('sync.profiles.noticeBody'),
      }),
    onSynced(hasMovedRecords) {
      if (hasMovedRecords && !sync.isCatchingUp()) app.rides.rescoreOutdated().catch(report);
      synced.emit();
    },
  });
  const group = createGroupService({ db, random: ports.random, engine, membership });
  const sync = createSyncService({
    ...app,
    clock: ports.clock,
    engine,
    group,
    membership,
    onSynced: synced.subscribe,
  });
  const linking = createLinkingService({
    ports,
    group,
    serverUrl,
    publish: (state) => linkingState.setState(state, true),
  });
  const deletedRides = createDeletedRideService(db, ports);

  deletedRides.purgeExpired().catch(report);
  syncServer.subscribe(() => void engine.interruptFor(async () => undefined));
  app.onStop(engine.stop);
  app.onStop(linking.cancel);
  app.onErase(async () => {
    // A full disk is a reason to erase, and the database that could not be written goes next.
    await group.leave().catch((error: unknown) => {
      if (!(error instanceof Refusal)) throw error;
    });
    await membership.keyring.keepOnly([]);
  });

  return { sync, syncStatus, syncServer, linking, linkingState, deletedRides };
}
