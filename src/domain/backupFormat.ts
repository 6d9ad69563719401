import { z } from 'zod';
import { recordVersionSchema } from './records/versions';

/** A backup is a ZIP file of these entries. docs/backup.md describes it. */
export const BACKUP_VERSION = 1;
export const MANIFEST_ENTRY = 'cobblewatt-backup.json';
export const pageEntry = (page: number): string => `records/${page}.json`;
export const payloadEntry = (page: number, position: number): string => `columns/${page}-${position}.bin`;

export const backupVersionSchema = z.object({ version: z.number() });

export const manifestSchema = backupVersionSchema.extend({
  createdAt: z.number(),
  pageCount: z.number().int().nonnegative(),
});
export type BackupManifest = z.infer<typeof manifestSchema>;

export const pageSchema = z.array(
  recordVersionSchema.extend({ fields: recordVersionSchema.shape.fields.unwrap() }),
);
export type BackupRecord = z.infer<typeof pageSchema>[number];
