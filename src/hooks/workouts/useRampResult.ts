import type { Ride } from '../../domain/records/ride';
import { rampTestFtp } from '../../domain/workouts/rampTest';
import { daysBetween } from '../../utils/localDate';
import { useAbility } from '../rider/useAbility';
import { useAction, type Action } from '../useAction';
import { useApp } from '../useApp';
import { useStored, type Stored } from '../useStored';
import { useToday } from '../useToday';

// After this long a test says little about today.
const OFFERED_FOR_DAYS = 28;

interface RampResult {
  /** Null if the test shows none. */
  ftpW: number | null;
  /** The FTP that it would replace, while it is on offer. */
  replacesW: number | null;
  isInUse: boolean;
  accept: Action;
}

export function useRampResult(ride: Ride): RampResult {
  const { rider } = useApp();
  const ability = useAbility().data;
  const isRecent = daysBetween(ride.localDate, useToday()) <= OFFERED_FOR_DAYS;
  const ftpW = rampTestFtp(ride);
  const isInUse = ability?.ftpW === ftpW && !ability.ftpEstimated;
  return {
    ftpW,
    isInUse,
    replacesW: ability && isRecent && !isInUse ? ability.ftpW : null,
    accept: useAction(async () => ftpW !== null && rider.setFtp(ftpW, 'ramp_test')),
  };
}

export function useRampRide(rideId: string): Stored<Ride | null> {
  return useStored({ key: ['rampRide', rideId], tables: ['rides'], read: ({ rides }) => rides.get(rideId) });
}
