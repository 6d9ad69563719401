import { utc } from '@date-fns/utc';
import { startOfISOWeek } from 'date-fns';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

/** A calendar day as `YYYY-MM-DD`. It has no zone, so it reads the same wherever the rider travels. */
export type LocalDate = string;

// Such a date parses as midnight UTC, where every day is equally long.
const utcDateOf = (epochMs: number): LocalDate => new Date(epochMs).toISOString().slice(0, 10);

export function localDateAt(epochMs: number, utcOffsetMin: number): LocalDate {
  return utcDateOf(epochMs + utcOffsetMin * millisecondsInMinute);
}

export function shiftDate(date: LocalDate, days: number): LocalDate {
  return utcDateOf(Date.parse(date) + days * millisecondsInDay);
}

export function daysBetween(from: LocalDate, to: LocalDate): number {
  return (Date.parse(to) - Date.parse(from)) / millisecondsInDay;
}

export function mondayOf(date: LocalDate): LocalDate {
  return utcDateOf(startOfISOWeek(date, { in: utc }).getTime());
}
