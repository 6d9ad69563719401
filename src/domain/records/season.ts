import { z } from 'zod';
import { POWER_BANDS } from './rider';

/** A race or a Training Trip. */
export const seasonEventSchema = z.object({
  id: z.string(),
  name: z.string(),
  kind: z.enum(['race', 'trip']),
  startDate: z.iso.date(),
  endDate: z.iso.date(),
  priority: z.enum(['A', 'B', 'C']),
  goal: z.string(),
  registered: z.boolean(),
  gpxRouteId: z.string().nullable(),
});
export type SeasonEvent = z.infer<typeof seasonEventSchema>;

export const blockSchema = z.object({
  id: z.string(),
  weakness: z.enum(POWER_BANDS),
  startDate: z.iso.date(),
  weeks: z.number().int().positive(),
  status: z.enum(['active', 'done', 'abandoned']),
});
export type Block = z.infer<typeof blockSchema>;
