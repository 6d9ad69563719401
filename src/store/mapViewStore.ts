import { z } from 'zod';

export const mapViewSchema = z.object({
  followsIn3d: z.boolean().catch(false),
  showsSatellite: z.boolean().catch(true),
});
export type MapViewSettings = z.infer<typeof mapViewSchema>;
