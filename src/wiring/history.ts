import type { StoreApi } from 'zustand/vanilla';
import { createHistoryService, type HistoryService } from '../services/history/historyService';
import { mapViewSchema, type MapViewSettings } from '../store/mapViewStore';
import type { Core } from './core';

export interface HistoryParts {
  history: HistoryService;
  mapView: StoreApi<MapViewSettings>;
}

export async function wireHistory({ db, today, persistedStore }: Core): Promise<HistoryParts> {
  return {
    history: createHistoryService({ db, today }),
    mapView: await persistedStore('mapView', mapViewSchema),
  };
}
