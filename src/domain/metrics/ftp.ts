import type { LocalDate } from '../../utils/localDate';
import type { FtpEntry } from '../records/rider';

const BEGINNER_W_PER_KG = 2;
export const THRESHOLD_SHARE_OF_20_MIN = 0.95;

export function estimateFtp(weightKg: number, best20MinW: number | null): number {
  return Math.round(Math.max(BEGINNER_W_PER_KG * weightKg, THRESHOLD_SHARE_OF_20_MIN * (best20MinW ?? 0)));
}

/**
 * The FTP for a day, from a log in date order: the entry in force; before the log begins, the FTP that
 * the ride's own file names; else the first entry. Null when nothing is known.
 */
export function ftpOn(
  log: readonly FtpEntry[],
  date: LocalDate,
  fileFtpW: number | null = null,
): number | null {
  return log.findLast((entry) => entry.date <= date)?.ftpW ?? fileFtpW ?? log.at(0)?.ftpW ?? null;
}
