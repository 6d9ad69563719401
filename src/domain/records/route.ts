import { z } from 'zod';

export const SURFACES = ['paved', 'gravel', 'dirt', 'cobbles', 'unknown'] as const;
export type Surface = (typeof SURFACES)[number];

export const surfaceSpanSchema = z.object({
  startM: z.number(),
  endM: z.number(),
  surface: z.enum(SURFACES),
});
export type SurfaceSpan = z.infer<typeof surfaceSpanSchema>;

/** A stretch of one grade and one surface: what the trainer is told. */
export interface Segment extends SurfaceSpan {
  gradePct: number;
}

/** What a list needs of a route. Its points are stored apart, and its segments derive from both. */
export const routeSchema = z.object({
  id: z.string(),
  name: z.string(),
  source: z.enum(['service', 'gpx', 'ride']),
  externalId: z.string().nullable(),
  createdAt: z.number(),
  distanceM: z.number(),
  gainM: z.number(),
  hasElevation: z.boolean(),
  surfaces: z.array(surfaceSpanSchema),
  thumbnailSvg: z.string().nullable(),
});
export type Route = z.infer<typeof routeSchema>;
