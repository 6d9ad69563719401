import { ftpEntrySchema, RIDER_ID, riderSchema, type FtpEntry, type Rider } from '../../domain/records/rider';
import { Refusal } from '../../utils/refusal';
import type { Reader } from '../database';
import { createRecordRepository } from '../recordRepository';

const riders = createRecordRepository<Rider>({
  type: 'rider',
  table: 'rider',
  schema: riderSchema,
  columns: {
    weightKg: 'plain',
    maxHr: 'plain',
    focus: 'plain',
    weeklyHours: 'plain',
    weekdayMinutes: 'json',
  },
});

export const riderRepository = {
  ...riders,

  /** The rider, who exists from the end of onboarding. */
  async current(reader: Reader): Promise<Rider> {
    const rider = await riders.get(reader, RIDER_ID);
    if (!rider) throw new Refusal('errors.noRider');
    return rider;
  },
};

const ftpEntries = createRecordRepository<FtpEntry>({
  type: 'ftp_entry',
  table: 'ftp_entries',
  schema: ftpEntrySchema,
  columns: { date: 'plain', ftpW: 'plain', source: 'plain', createdAt: 'plain' },
});

export const ftpRepository = {
  ...ftpEntries,
  log: (reader: Reader): Promise<FtpEntry[]> => ftpEntries.select(reader, 'ORDER BY date, created_at, id'),
};
