import { z } from 'zod';
import { DEVICE_KINDS } from './ride';

/** One device's place in a sync group. Only that device writes it, and no backup holds it. */
export const memberSchema = z.object({
  id: z.string(),
  deviceId: z.string(),
  kind: z.enum(DEVICE_KINDS),
  /** Null until the rider names the device. */
  name: z.string().nullable(),
  linkedOn: z.iso.date(),
  seenOn: z.iso.date(),
  hasLeft: z.boolean(),
});
export type Member = z.infer<typeof memberSchema>;
