import { z } from 'zod';
import { UNIT_SYSTEMS } from '../utils/units';

/** The items that a watch and its phone share. `docs/watch.md` describes the exchange. */
export const WEAR_PATHS = {
  /** From the watch: it exists, so the phone may send the profile. */
  hello: '/hello',
  profile: '/profile',
  /** Followed by a ride's id. */
  journals: '/rides/',
  receipts: '/receipts/',
} as const;

/** The body of an item whose path says it all. */
export const MARKER = Uint8Array.of(1);

export const idsUnder = (paths: readonly string[], folder: string): string[] =>
  paths.filter((path) => path.startsWith(folder)).map((path) => path.slice(folder.length));

/** Fields are only ever added, and each has a fallback, so any watch can read any phone's. */
export const wristProfileSchema = z.object({
  units: z.enum(UNIT_SYSTEMS).catch('metric'),
  autoPause: z.boolean().catch(true),
  /** What the zones are shares of. Null shows no zones. */
  ftpW: z.number().positive().nullable().catch(null),
  maxHr: z.number().positive().nullable().catch(null),
});
export type WristProfile = z.infer<typeof wristProfileSchema>;
