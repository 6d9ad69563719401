import type { Connection, Delivery, Destination } from '../records/delivery';

/** Why a destination cannot take rides just now. Each passes without the ride being given up. */
export type Setback =
  'offline' | 'unreachable' | 'unavailable' | 'rateLimited' | 'unauthorized' | 'misconfigured' | 'locked';

export type Readiness = 'ready' | 'absent' | 'disconnected' | 'needsSignIn' | 'undetermined' | 'denied';

/** A destination as this device sees it. */
export interface Outlet {
  destination: Destination;
  name: string;
  readiness: Readiness;
  /** Whether a new ride goes there unless the rider says otherwise. */
  isAutomatic: boolean;
}

export function readinessOf(connection: Connection | undefined): Readiness {
  if (!connection) return 'disconnected';
  return connection.needsSignIn ? 'needsSignIn' : 'ready';
}

/** The rider's word on one ride. A destination that is left out follows its automatic setting. */
export type DeliveryChoices = Partial<Record<Destination, boolean>>;

export interface LaneProgress {
  sendingId: string | null;
  setback: Setback | null;
}

export type Remedy = 'send' | 'retry' | 'takeOver' | 'connect' | 'signIn' | 'allow' | 'openSettings';

export interface Standing {
  status: Delivery['status'];
  reason:
    | Setback
    | Exclude<Readiness, 'ready'>
    | ('done' | 'failed' | 'notChosen' | 'queued' | 'sending' | 'elsewhere' | 'awaitingPhone');
  remedy: Remedy | null;
}

export const UNBLOCKED_BY = {
  absent: null,
  disconnected: 'connect',
  needsSignIn: 'signIn',
  undetermined: 'allow',
  denied: 'openSettings',
} as const satisfies Record<Exclude<Readiness, 'ready'>, Remedy | null>;

/** What to tell the rider about one delivery, and the one thing that they can do about it here. */
export function standingOf(
  delivery: Delivery | undefined,
  { readiness }: Outlet,
  { sendingId, setback }: LaneProgress,
  deviceId: string,
): Standing {
  const onceReady = (remedy: Remedy): Remedy | null =>
    readiness === 'ready' ? remedy : UNBLOCKED_BY[readiness];
  if (!delivery || delivery.status === 'off') {
    return {
      status: 'off',
      reason: readiness === 'ready' ? 'notChosen' : readiness,
      remedy: onceReady('send'),
    };
  }
  const { id, status, ownerDeviceId } = delivery;
  if (status === 'done') return { status, reason: status, remedy: null };
  if (status === 'failed') return { status, reason: status, remedy: onceReady('retry') };
  if (ownerDeviceId !== null && ownerDeviceId !== deviceId) {
    return { status, reason: 'elsewhere', remedy: onceReady('takeOver') };
  }
  if (readiness === 'absent' && delivery.destination === 'health') {
    return { status, reason: 'awaitingPhone', remedy: null };
  }
  if (readiness !== 'ready') return { status, reason: readiness, remedy: UNBLOCKED_BY[readiness] };
  if (setback) return { status, reason: setback, remedy: setback === 'rateLimited' ? null : 'retry' };
  return { status, reason: sendingId === id ? 'sending' : 'queued', remedy: null };
}
