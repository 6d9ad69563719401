import { z } from 'zod';

export const POWER_BANDS = ['endurance', 'tempo', 'threshold', 'vo2', 'anaerobic'] as const;
export type PowerBand = (typeof POWER_BANDS)[number];

/** There is one rider, and every device names that record alike. */
export const RIDER_ID = 'rider';

export const RIDER_LIMITS = {
  weightKg: { min: 25, max: 250 },
  ftpW: { min: 40, max: 600 },
  maxHr: { min: 100, max: 230 },
} as const;

export const riderSchema = z.object({
  id: z.string(),
  weightKg: z.number().positive(),
  maxHr: z.number().positive(),
  focus: z.enum(POWER_BANDS),
  /** Null until the rider sets it: the coach then goes by their rides. */
  weeklyHours: z.number().positive().nullable(),
  /** Minutes free on each day, Monday first. Null is no limit. */
  weekdayMinutes: z.array(z.number().nonnegative().nullable()).length(7).nullable(),
});
export type Rider = z.infer<typeof riderSchema>;

/** FTP is a dated log, so that a new value never rewrites the load of earlier rides. */
export const ftpEntrySchema = z.object({
  id: z.string(),
  date: z.iso.date(),
  ftpW: z.number().positive(),
  source: z.enum(['manual', 'ramp_test', 'estimate']),
  createdAt: z.number(),
});
export type FtpEntry = z.infer<typeof ftpEntrySchema>;
