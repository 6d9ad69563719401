import { useStore } from 'zustand';
import { hrZoneOf, powerZoneOf } from '../../domain/metrics/zones';
import { useLiveRide } from '../recording/useLiveRide';
import { useApp } from '../useApp';

/** Zero-based. Null for a figure that has no zones, and until the phone has sent the rider's. */
export function useLiveZone(figure: string): number | null {
  const { ftpW, maxHr } = useStore(useApp().zoneBasis);
  return useLiveRide((ride) => {
    if (figure === 'power' && ftpW && ride?.powerW) return powerZoneOf(ride.powerW, ftpW);
    if (figure === 'heartRate' && maxHr && ride?.heartRate) return hrZoneOf(ride.heartRate, maxHr);
    return null;
  });
}
