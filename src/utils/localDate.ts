import { utc } from '@date-fns/utc';
import { addDays, differenceInCalendarDays, formatISO, startOfISOWeek } from 'date-fns';

/** A calendar day as `YYYY-MM-DD`. It has no zone, so it reads the same wherever the rider travels. */
export type LocalDate = string;

const ZONELESS = { in: utc };

function toLocalDate(day: Date | number): LocalDate {
  return formatISO(day, { ...ZONELESS, representation: 'date' });
}

export function localDateAt(epochMs: number, utcOffsetMin: number): LocalDate {
  return toLocalDate(epochMs + utcOffsetMin * 60_000);
}

export function shiftDate(date: LocalDate, days: number): LocalDate {
  return toLocalDate(addDays(date, days, ZONELESS));
}

export function daysBetween(from: LocalDate, to: LocalDate): number {
  return differenceInCalendarDays(to, from, ZONELESS);
}

export function mondayOf(date: LocalDate): LocalDate {
  return toLocalDate(startOfISOWeek(date, ZONELESS));
}
