import { z } from 'zod';

/** When a field was last written, and by which device. */
export const stampSchema = z.tuple([z.number(), z.string()]);
export type Stamp = z.infer<typeof stampSchema>;

/** Fields that have not changed since their record was made share its `created` stamp. */
export const stampsSchema = z.object({ created: stampSchema, fields: z.record(z.string(), stampSchema) });
export type Stamps = z.infer<typeof stampsSchema>;

/** A record with what merging needs. `fields` is null in a tombstone, and leaves out the id. */
export const recordVersionSchema = z.object({
  type: z.string(),
  id: z.string(),
  fields: z.record(z.string(), z.unknown()).nullable(),
  stamps: stampsSchema,
});
export type RecordVersion = z.infer<typeof recordVersionSchema>;

export function stampOf(stamps: Stamps, field: string): Stamp {
  return Object.hasOwn(stamps.fields, field) ? stamps.fields[field] : stamps.created;
}

/** An edit always beats what its author saw, even when this device's clock is behind. */
export function restamp(stamps: Stamps, changedFields: readonly string[], [now, deviceId]: Stamp): Stamps {
  const fields = { ...stamps.fields };
  for (const field of changedFields) fields[field] = [Math.max(now, stampOf(stamps, field)[0] + 1), deviceId];
  return { created: stamps.created, fields };
}
