import type { Database, Reader } from '../../db/database';
import { fitnessRepository } from '../../db/repositories/fitnessRepository';
import { ftpRepository, riderRepository } from '../../db/repositories/riderRepository';
import { mergeBests, type Bests } from '../../domain/metrics/bests';
import { curveValueAt } from '../../domain/metrics/curve';
import { estimateFtp, ftpOn, THRESHOLD_SHARE_OF_20_MIN } from '../../domain/metrics/ftp';
import {
  criticalPowerOf,
  peakProfileOf,
  type CriticalPower,
  type PeakProfile,
} from '../../domain/metrics/riderProfile';
import type { Rider } from '../../domain/records/rider';
import { daysBetween, shiftDate, type LocalDate } from '../../utils/localDate';

const RECENT_DAYS = 90;
// A smaller rise is within a power meter's own error.
const NOTABLE_FTP_RISE = 1.02;

/** The tables that this service's answers depend on. */
export const FITNESS_TABLES = ['rider', 'ftp_entries', 'rides'] as const;

/** What the rider can do on a given day. */
export interface Ability {
  rider: Rider;
  ftpW: number;
  ftpEstimated: boolean;
  /** A higher FTP that recent rides show, if the rider's own is behind. */
  suggestedFtpW: number | null;
  /** The bests of the 90 days that end on that day. */
  recent: Bests;
  criticalPower: CriticalPower;
  peakProfile: PeakProfile | null;
}

/** One TSS for each calendar day from the first ride on, with rest days as 0. */
export interface DailyLoad {
  firstDate: LocalDate;
  tss: number[];
}

export interface FitnessService {
  ability(date?: LocalDate): Promise<Ability>;
  allTimeBests(): Promise<Bests>;
  /** Up to and including that day. Null before the first ride. */
  dailyLoad(date?: LocalDate): Promise<DailyLoad | null>;
}

export async function readAbility(reader: Reader, date: LocalDate): Promise<Ability> {
  const rider = await riderRepository.current(reader);
  const curves = await fitnessRepository.curvesBetween(reader, shiftDate(date, 1 - RECENT_DAYS), date);
  const recent = mergeBests(curves);
  const best20MinW = curveValueAt(recent.curve, 1200);
  const loggedFtpW = ftpOn(await ftpRepository.log(reader), date);
  const shownFtpW = Math.round(THRESHOLD_SHARE_OF_20_MIN * (best20MinW ?? 0));
  return {
    rider,
    ftpW: loggedFtpW ?? estimateFtp(rider.weightKg, best20MinW),
    ftpEstimated: loggedFtpW === null,
    suggestedFtpW: loggedFtpW !== null && shownFtpW > loggedFtpW * NOTABLE_FTP_RISE ? shownFtpW : null,
    recent,
    criticalPower: criticalPowerOf(mergeBests(curves.filter((curve) => !curve.isRampTest)).curve),
    peakProfile: peakProfileOf(recent.curve, rider.weightKg),
  };
}

async function readDailyLoad(reader: Reader, date: LocalDate): Promise<DailyLoad | null> {
  const months = await fitnessRepository.loadByMonth(reader);
  if (months.length === 0) return null;
  const firstDate = shiftDate(months[0].firstDay, months[0].days[0][0] - 1);
  if (firstDate > date) return null;
  const tss = new Array<number>(daysBetween(firstDate, date) + 1).fill(0);
  for (const { firstDay, days } of months) {
    const dayZero = daysBetween(firstDate, firstDay) - 1;
    for (const [day, load] of days) if (dayZero + day < tss.length) tss[dayZero + day] = load;
  }
  return { firstDate, tss };
}

export function createFitnessService({ db, today }: { db: Database; today(): LocalDate }): FitnessService {
  return {
    ability: (date = today()) => db.read((reader) => readAbility(reader, date)),
    allTimeBests: () => fitnessRepository.allTimeBests(db),
    dailyLoad: (date = today()) => readDailyLoad(db, date),
  };
}
