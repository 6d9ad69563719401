import { z } from 'zod';
import { workoutPlanSchema } from './workout';

export const RIDE_TYPES = ['road', 'gravel', 'mtb', 'enduro', 'ebike'] as const;
export type RideType = (typeof RIDE_TYPES)[number];

export const DEVICE_KINDS = ['phone', 'tablet', 'desktop', 'tv', 'watch'] as const;
export type DeviceKind = (typeof DEVICE_KINDS)[number];

/** A closed lap. Its times are on the clock, as the samples' `timeS` are, and it ends before `endS`. */
export const lapSchema = z.object({
  index: z.number().int(),
  startS: z.number(),
  endS: z.number(),
  label: z.enum(['none', 'liaison', 'stage']),
});
export type Lap = z.infer<typeof lapSchema>;

const figure = z.number().nullable();

/** What the recorder or an imported file says of a ride. */
const rideFactsSchema = z.object({
  id: z.string(),
  name: z.string(),
  startAt: z.number(),
  utcOffsetMin: z.number(),
  kind: z.enum(['indoor', 'outdoor']),
  type: z.enum(RIDE_TYPES),
  origin: z.enum(['recorded', 'imported']),
  device: z.enum(DEVICE_KINDS),
  bikeId: z.string().nullable(),
  routeId: z.string().nullable(),
  workoutId: z.string().nullable(),
  workout: workoutPlanSchema.nullable(),
  elapsedS: z.number(),
  distanceM: z.number(),
  gainM: z.number(),
  gainApproximate: z.boolean(),
  laps: z.array(lapSchema),
});
export type RideFacts = z.infer<typeof rideFactsSchema>;

/** The rider and bike as they were on the day. */
const rideBasisSchema = z.object({
  ftpW: z.number().positive(),
  ftpEstimated: z.boolean(),
  weightKg: z.number().positive(),
  riderMaxHr: z.number().positive(),
  isEbike: z.boolean(),
});
export type RideBasis = z.infer<typeof rideBasisSchema>;

/** What is calculated from the samples and the basis. Nothing here is rounded for display. */
const rideMetricsSchema = z.object({
  /** Timer time: pauses are left out. */
  durationS: z.number(),
  movingS: z.number(),
  /** Pauses long enough to hold another ride, as seconds on the clock. */
  breaksS: z.array(z.tuple([z.number(), z.number()])),
  avgPowerW: figure,
  maxPowerW: figure,
  workKj: figure,
  /** Readings too high to be real. The samples keep them, and no figure uses them. */
  powerSpikeCount: z.number(),
  avgHr: figure,
  peakHr: figure,
  avgCadence: figure,
  maxSpeedMs: figure,
  npW: figure,
  intensityFactor: figure,
  tss: z.number(),
  tssSource: z.enum(['power', 'hr', 'estimate']),
  /** Best watts for each of `CURVE_DURATIONS_S`, as far as the ride is long. */
  curve: z.array(z.number()),
  /** Seconds in each zone; empty without that sensor. */
  powerZoneS: z.array(z.number()),
  hrZoneS: z.array(z.number()),
  metricsVersion: z.number().int(),
});
export type RideMetrics = z.infer<typeof rideMetricsSchema>;

export const rideSchema = z.object({
  ...rideFactsSchema.shape,
  ...rideBasisSchema.shape,
  ...rideMetricsSchema.shape,
  localDate: z.iso.date(),
  excludedFromBests: z.boolean(),
  thumbnailSvg: z.string().nullable(),
});
export type Ride = z.infer<typeof rideSchema>;

/** A shorter ride is a try-out, and says nothing of how the rider trains or which sensors they own. */
export const TELLING_RIDE_S = 300;
