import { z } from 'zod';
import { THEME_NAMES } from '../theme';
import { UNIT_SYSTEMS } from '../utils/units';

export const preferencesSchema = z.object({
  theme: z.enum(THEME_NAMES).catch('dark'),
  units: z.enum(UNIT_SYSTEMS).catch('metric'),
});
export type Preferences = z.infer<typeof preferencesSchema>;
