export { completionOf } from './completion';
export { generateWorkout, variantCount } from './generateWorkout';
export { guidanceFrom } from './guidance';
export { plannedDurationS, plannedNp, plannedTss, plannedZoneS } from './planLoad';
export {
  GENERATED_DURATION_S,
  LEVELS,
  type GeneratedPurpose,
  type WorkoutRequest,
  type WorkoutRider,
} from './request';
export { effortOf, heartRateRange, keySteps, stepZone, targetWattsAt, type Effort } from './targets';
export { isFinishable, lowestWPrimeShare } from './wPrimeBalance';
