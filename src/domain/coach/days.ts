import { daysBetween, shiftDate, type LocalDate } from '../../utils/localDate';

/** Days since a Monday long ago. The coach walks years of days, so it counts them as integers. */
export type Day = number;

const ORIGIN = '1900-01-01';
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6] as const;

export const dayOf = (date: LocalDate): Day => daysBetween(ORIGIN, date);
export const dateOf = (day: Day): LocalDate => shiftDate(ORIGIN, day);

/** 0 is Monday. */
export const weekdayOf = (day: Day): number => day % 7;
export const weekStartOf = (day: Day): Day => day - weekdayOf(day);

/** Both ends included. */
export function daysFrom(first: Day, last: Day): Day[] {
  const days: Day[] = [];
  for (let day = first; day <= last; day++) days.push(day);
  return days;
}
