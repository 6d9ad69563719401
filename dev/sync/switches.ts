import { z } from 'zod';

/** A PUT here sets the switches from its query: for the group in its `Authorization`, or else for all. */
export const SWITCHES_PATH = '/switches';

export const switchesSchema = z.object({
  delayMs: z.coerce.number().min(0).default(0),
  /** `offline` drops the connection, and the others are refusals. */
  fault: z.enum(['none', 'offline', 'unauthorized', 'rate_limited', 'unavailable']).default('none'),
});
export type Switches = z.infer<typeof switchesSchema>;
