import { z } from 'zod';
import { DEVICE_ROLES, FIGURES } from './vocabulary';

export const ROAD_FEEL_LEVELS = ['off', 'light', 'medium', 'strong'] as const;
/** A NEO takes up to 100, but more than 50 may harm it. */
export const ROAD_FEEL_INTENSITIES = { off: 0, light: 15, medium: 30, strong: 50 } as const;
export const WHEEL_MM = { min: 900, max: 2500, usual: 2105 } as const;

const pairedDeviceSchema = z.object({
  id: z.string(),
  name: z.string().nullable(),
  /** Null until it connects, where a browser chose it: a chooser does not pass on the advertisement. */
  role: z.enum(DEVICE_ROLES).nullable(),
  /** It has advertised or shown the fitness machine service. */
  hasFtms: z.boolean(),
});
export type PairedDevice = z.infer<typeof pairedDeviceSchema>;

/** Kept on this device alone, since Bluetooth ids mean nothing on another. */
export const sensorSettingsSchema = z.object({
  devices: z.array(pairedDeviceSchema).catch([]),
  /** The id of the device that the rider chose for a figure. */
  sources: z.partialRecord(z.enum(FIGURES), z.string()).catch({}),
  difficultyPct: z.number().min(0).max(100).catch(100),
  roadFeel: z.enum(ROAD_FEEL_LEVELS).catch('medium'),
  wheelMm: z.number().min(WHEEL_MM.min).max(WHEEL_MM.max).catch(WHEEL_MM.usual),
  /** The mode in which the trainer may still hold a load, so that even a relaunch lets it go. */
  brake: z.enum(['simulation', 'erg']).nullable().catch(null),
});
export type SensorSettings = z.infer<typeof sensorSettingsSchema>;
