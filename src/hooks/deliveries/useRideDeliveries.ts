import { useStore } from 'zustand';
import { standingOf, type Outlet, type Standing } from '../../domain/deliveries/standing';
import { useAction, type Action } from '../useAction';
import { useApp } from '../useApp';
import { useStored, type Stored } from '../useStored';
import { useOpenOutlet, useOutlets } from './useOutlets';

export interface RideDelivery extends Standing {
  rideId: string;
  outlet: Outlet;
  failure: string | null;
}

/** Leaves out a destination that this device lacks and the ride never went to. */
export function useRideDeliveries(rideId: string): Stored<RideDelivery[]> {
  const { deviceId, deliveryProgress } = useApp();
  const progress = useStore(deliveryProgress);
  const outlets = useOutlets();
  const stored = useStored({
    key: ['deliveries', rideId],
    tables: ['deliveries'],
    read: ({ deliveries }) => deliveries.ofRide(rideId),
  });

  function describe(outlet: Outlet): RideDelivery {
    const delivery = stored.data?.find(({ destination }) => destination === outlet.destination);
    const standing = standingOf(delivery, outlet, progress[outlet.destination], deviceId);
    return { ...standing, rideId, outlet, failure: delivery?.failure ?? null };
  }

  return {
    data:
      stored.data &&
      outlets.data
        ?.map(describe)
        .filter(({ status, outlet }) => status !== 'off' || outlet.readiness !== 'absent'),
    error: stored.error ?? outlets.error,
    refetch: () => [stored.refetch(), outlets.refetch()],
  };
}

export function useDeliveryActions({ rideId, outlet }: RideDelivery): { mend: Action; turnOff: Action } {
  const { deliveries } = useApp();
  const open = useOpenOutlet(outlet);
  const send = useAction(() => deliveries.send(rideId, outlet.destination));
  return {
    mend: outlet.readiness === 'ready' ? send : open,
    turnOff: useAction(() => deliveries.turnOff(rideId, outlet.destination)),
  };
}

/** Every row of a list shares the one read behind this. */
export function useUnsentStatus(rideId: string): 'pending' | 'failed' | undefined {
  return useStored({
    key: ['unsentRides'],
    tables: ['deliveries'],
    read: ({ deliveries }) => deliveries.unsentRides(),
  }).data?.[rideId];
}
