import { z } from 'zod';
import { RIDE_TYPES } from '../domain/records/ride';
import type { RideSnapshot } from '../services/recording/recordingTypes';
import type { RecordingPreferences } from '../services/recording/rideChoices';

export type { RecordingPreferences };

export interface LiveRideState {
  ride: RideSnapshot | null;
}

const lastChoiceSchema = z
  .object({ type: z.enum(RIDE_TYPES), bikeId: z.string().nullable() })
  .catch({ type: 'road', bikeId: null });

export const recordingPreferencesSchema: z.ZodType<RecordingPreferences> = z.object({
  autoPause: z.boolean().catch(true),
  indoor: lastChoiceSchema,
  outdoor: lastChoiceSchema,
});
