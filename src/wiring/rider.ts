import { createBikeService, type BikeService } from '../services/rider/bikeService';
import { createFitnessService, type FitnessService } from '../services/rider/fitnessService';
import { createRiderService, type RiderService } from '../services/rider/riderService';
import { createRideService, type RideService } from '../services/rider/rideService';
import type { Core } from './core';

export interface RiderParts {
  rider: RiderService;
  bikes: BikeService;
  rides: RideService;
  fitness: FitnessService;
}

export function wireRider({ db, today, report, ports: { clock, random } }: Core): RiderParts {
  const rides = createRideService({ db, clock });
  rides.rescoreOutdated().catch(report);
  return {
    rides,
    rider: createRiderService({ db, random, rides, today }),
    bikes: createBikeService({ db, random }),
    fitness: createFitnessService({ db, today }),
  };
}
