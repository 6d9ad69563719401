import type { StoreApi } from 'zustand/vanilla';
import { mapViewSchema, type MapViewSettings } from '../store/mapViewStore';
import type { Core } from './core';

export interface HistoryParts {
  mapView: StoreApi<MapViewSettings>;
}

export async function wireHistory({ persistedStore }: Core): Promise<HistoryParts> {
  return { mapView: await persistedStore('mapView', mapViewSchema) };
}
