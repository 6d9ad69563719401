import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Database } from '../db/database';
import { openDatabase } from '../db/openDatabase';
import { explain } from '../i18n/explain';
import type { Ports } from '../ports';
import { readInstallation } from '../services/installation';
import { createNoticeStore, type Notice, type NoticeState } from '../store/noticeStore';
import { persistedStoresIn, type PersistedStoreFactory } from '../store/persistedStore';
import { preferencesSchema, type Preferences } from '../store/preferencesStore';
import { localDateAt, type LocalDate } from '../utils/localDate';

type Cleanup = () => unknown;

/** What every feature is built on. */
export interface Core {
  ports: Ports;
  db: Database;
  deviceId: string;
  preferences: StoreApi<Preferences>;
  notices: StoreApi<NoticeState>;
  persistedStore: PersistedStoreFactory;
  /** A copy for screens that stands still while the app is out of sight: a locked phone would go on drawing. */
  shownCopyOf<State>(live: StoreApi<State>): StoreApi<State>;
  today(): LocalDate;
  /** Shows a toast. */
  notify(notice: Notice): void;
  /** Shows an error that no screen is waiting for. */
  report(error: unknown): void;
  onStop(cleanup: Cleanup): void;
  /** Registers what "Erase all data" must undo outside the database and settings, such as secrets. */
  onErase(cleanup: Cleanup): void;
  prepareErase(): Promise<void>;
  stop(): Promise<void>;
}

export async function wireCore(ports: Ports, onWaiting: () => void): Promise<Core> {
  const { clock, settings, sql } = ports;
  const { deviceId, databaseFile } = await readInstallation(ports);
  const db = await openDatabase(await sql.open(databaseFile, onWaiting), () => [clock.now(), deviceId]);
  const notices = createNoticeStore();
  const notify = (notice: Notice): void => notices.setState({ notice });
  const report = (error: unknown): void => notify({ kind: 'error', title: explain(error) });
  const persistedStore = persistedStoresIn(settings, report);
  const stops: Cleanup[] = [db.close];
  const erasures: Cleanup[] = [];

  return {
    ports,
    db,
    deviceId,
    notices,
    notify,
    report,
    persistedStore,
    preferences: await persistedStore('preferences', preferencesSchema),
    today: () => localDateAt(clock.now(), clock.utcOffsetMin(clock.now())),
    shownCopyOf(live) {
      const shown = createStore(live.getState);
      let isInSight = true;
      const catchUp = (): void => void (isInSight && shown.setState(live.getState(), true));
      stops.unshift(
        live.subscribe(catchUp),
        ports.device.onForegroundChange((isForeground) => {
          isInSight = isForeground;
          catchUp();
        }),
      );
      return shown;
    },
    onStop: (cleanup) => void stops.unshift(cleanup),
    onErase: (cleanup) => void erasures.unshift(cleanup),
    async prepareErase() {
      for (const cleanup of erasures) await cleanup();
    },
    async stop() {
      for (const cleanup of stops.splice(0)) await cleanup();
    },
  };
}
