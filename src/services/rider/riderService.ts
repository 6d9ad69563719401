import type { Database, Transaction } from '../../db/database';
import { ftpRepository, riderRepository } from '../../db/repositories/riderRepository';
import { RIDER_ID, type FtpEntry, type Rider } from '../../domain/records/rider';
import type { Random } from '../../ports/system';
import type { LocalDate } from '../../utils/localDate';
import type { RideService } from './rideService';

export interface RiderAnswers {
  weightKg: number;
  maxHr: number;
  ftpW: number | null;
}

export interface RiderService {
  /** Null until onboarding ends. */
  find(): Promise<Rider | null>;
  enrol(answers: RiderAnswers): Promise<void>;
  edit(changes: Partial<Omit<Rider, 'id'>>): Promise<void>;
  ftpLog(): Promise<FtpEntry[]>;
  /** Applies to rides saved or imported from that date on; today by default. */
  setFtp(ftpW: number, source: FtpEntry['source'], date?: LocalDate): Promise<void>;
  removeFtpEntry(id: string): Promise<void>;
}

interface Dependencies {
  db: Database;
  random: Random;
  rides: RideService;
  today(): LocalDate;
}

export function createRiderService({ db, random, rides, today }: Dependencies): RiderService {
  async function logFtp(tx: Transaction, entry: Pick<FtpEntry, 'date' | 'ftpW' | 'source'>): Promise<void> {
    // A second value on one day corrects the first, which must not linger as the log's beginning.
    const sameDay = (await ftpRepository.log(tx)).filter(({ date }) => date === entry.date);
    for (const { id } of sameDay) await ftpRepository.remove(tx, id);
    await ftpRepository.insert(tx, { ...entry, id: random.uuid(), createdAt: tx.stamp[0] });
  }

  return {
    find: () => riderRepository.get(db, RIDER_ID),
    edit: (changes) => db.write((tx) => riderRepository.update(tx, RIDER_ID, changes)),
    ftpLog: () => ftpRepository.log(db),
    removeFtpEntry: (id) => db.write((tx) => ftpRepository.remove(tx, id)),

    enrol: ({ weightKg, maxHr, ftpW }) =>
      db.write(async (tx) => {
        // A second tap, or a linked device, may have come first.
        if (await riderRepository.get(tx, RIDER_ID)) return;
        const rider: Rider = {
          id: RIDER_ID,
          weightKg,
          maxHr,
          focus: 'endurance',
          weeklyHours: null,
          weekdayMinutes: null,
        };
        // Time 0 lets any edit made on another device win over these first answers.
        await riderRepository.insert(tx, rider, { stamp: [0, tx.stamp[1]] });
        if (ftpW !== null) await logFtp(tx, { date: today(), ftpW, source: 'manual' });
      }),

    async setFtp(ftpW, source, date = today()) {
      await db.write((tx) => logFtp(tx, { date, ftpW, source }));
      await rides.rescoreOutdated();
    },
  };
}
