import { z } from 'zod';
import { SKIES } from './receiver';

export const gpsSwitchesSchema = z.object({
  speedMs: z.number().catch(7),
  isStopped: z.boolean().catch(false),
  sky: z.enum(SKIES).catch('perfect'),
  /** The rider goes on, and no fix arrives. */
  isOutage: z.boolean().catch(false),
  /** The rider turns off down a side road, and comes back along it when this is switched off. */
  isOffCourse: z.boolean().catch(false),
  hasBarometer: z.boolean().catch(true),
  /** The device's own location switch. */
  isSwitchedOn: z.boolean().catch(true),
});
export type GpsSwitches = z.infer<typeof gpsSwitchesSchema>;
