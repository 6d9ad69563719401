import { z } from 'zod';
import type { DayNotes } from '../domain/coach/records';
import { SWAP_KEYS } from '../domain/coach/swaps';
import { SHORTEST_RIDE_MIN } from '../domain/coach/trainingTime';

export const dayNotesSchema: z.ZodType<DayNotes> = z.object({
  date: z.iso.date().nullable().catch(null),
  minutes: z.number().min(SHORTEST_RIDE_MIN).nullable().catch(null),
  swap: z.enum(SWAP_KEYS).nullable().catch(null),
  unwellOn: z.iso.date().nullable().catch(null),
});
