import type { AnyRecordRepository } from '../recordRepository';
import { bikeRepository } from './bikeRepository';
import { deliveryRepository } from './deliveryRepository';
import { rideRepository } from './rideRepository';
import { ftpRepository, riderRepository } from './riderRepository';
import { routeRepository } from './routeRepository';
import { blockRepository, eventRepository } from './seasonRepository';
import { workoutLibraryRepository } from './workoutLibraryRepository';

/** Everything that a rider owns: what syncs, and what a backup holds. Each follows those it refers to. */
export const RECORD_REPOSITORIES: readonly AnyRecordRepository[] = [
  riderRepository,
  ftpRepository,
  bikeRepository,
  routeRepository,
  workoutLibraryRepository,
  rideRepository,
  eventRepository,
  blockRepository,
  deliveryRepository,
];
