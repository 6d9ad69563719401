import { z } from 'zod';
import { RIDE_TYPES } from '../domain/records/ride';
import type { RideSnapshot } from '../services/recording/recordingTypes';

export interface LiveRideState {
  ride: RideSnapshot | null;
}

const lastChoiceSchema = z
  .object({ type: z.enum(RIDE_TYPES), bikeId: z.string().nullable() })
  .catch({ type: 'road', bikeId: null });

export const recordingPreferencesSchema = z.object({
  autoPause: z.boolean().catch(true),
  /** The type and bike of the last ride of each kind. The bike may have been archived or deleted since. */
  indoor: lastChoiceSchema,
  outdoor: lastChoiceSchema,
});
export type RecordingPreferences = z.infer<typeof recordingPreferencesSchema>;
