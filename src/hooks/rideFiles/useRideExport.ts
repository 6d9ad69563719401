import type { Ride } from '../../domain/records/ride';
import type { Samples } from '../../domain/samples';
import { rideFile, type RideFileFormat } from '../../services/rideFiles/rideExport';
import { useAction, type Action } from '../useAction';
import { useApp } from '../useApp';

export function useRideExport(ride: Ride, samples: Samples): Action<[RideFileFormat]> {
  const { files, clock } = useApp().ports;
  return useAction(async (format: RideFileFormat) => files?.share(rideFile(format, ride, samples, clock)));
}
