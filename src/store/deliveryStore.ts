import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LaneProgress } from '../domain/deliveries/standing';
import type { Destination } from '../domain/records/delivery';
import type { PermissionState } from '../ports/system';

export interface DeliveryProgress extends Record<Destination, LaneProgress> {
  /** As last seen. Null until the health store has been asked. */
  healthAccess: PermissionState | null;
}

const IDLE: LaneProgress = { sendingId: null, setback: null };

export const createDeliveryProgressStore = (): StoreApi<DeliveryProgress> =>
  createStore<DeliveryProgress>(() => ({
    healthAccess: null,
    activity_a: IDLE,
    activity_b: IDLE,
    route_service: IDLE,
    health: IDLE,
  }));
