import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Notice {
  kind: 'success' | 'info' | 'best' | 'warning' | 'error';
  title: string;
  detail?: string;
}

export interface NoticeState {
  notice: Notice | null;
  /** Mounted toast hosts, innermost last. A modal covers the app's own, so each brings one. */
  hosts: string[];
}

export const createNoticeStore = (): StoreApi<NoticeState> =>
  createStore<NoticeState>(() => ({ notice: null, hosts: [] }));
