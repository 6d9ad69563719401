import { RIDER_AND_RIDES } from './001_riderAndRides';
import { ROUTES } from './002_routes';
import { WORKOUTS } from './003_workouts';
import { LIVE_RIDE } from './004_liveRide';
import { SEASON } from './005_season';
import { DELIVERIES } from './006_deliveries';
import { SYNC } from './007_sync';
import { HISTORY } from './008_history';
import { TRAFFIC_LOG } from './009_trafficLog';

/** The schema's only source. A step's place is its number: add new ones at the end, and edit no released one. */
export const SCHEMA_STEPS: readonly string[] = [
  RIDER_AND_RIDES,
  ROUTES,
  WORKOUTS,
  LIVE_RIDE,
  SEASON,
  DELIVERIES,
  SYNC,
  HISTORY,
  TRAFFIC_LOG,
];
