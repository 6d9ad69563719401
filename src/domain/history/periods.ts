import { utc } from '@date-fns/utc';
import { addMonths, addWeeks, addYears, startOfISOWeek, startOfMonth, startOfYear } from 'date-fns';
import { localDateAt, shiftDate, type LocalDate } from '../../utils/localDate';

export const PERIODS = ['week', 'month', 'year'] as const;
export type Period = (typeof PERIODS)[number];

/** Both days belong to it. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

const CALENDAR = {
  week: { startOf: startOfISOWeek, add: addWeeks, bars: 12 },
  month: { startOf: startOfMonth, add: addMonths, bars: 12 },
  year: { startOf: startOfYear, add: addYears, bars: 6 },
} as const;

/** The week, month or year that lies `stepsBack` before today's. */
export function periodBefore(period: Period, today: LocalDate, stepsBack: number): DateRange {
  const { startOf, add } = CALENDAR[period];
  const current = startOf(today, { in: utc });
  const startAt = (steps: number): LocalDate => localDateAt(add(current, steps).getTime(), 0);
  return { from: startAt(-stepsBack), to: shiftDate(startAt(1 - stepsBack), -1) };
}

/** The steps back that share a chart with this one, oldest first. The chart turns a whole page at a time. */
export function chartedSteps(period: Period, stepsBack: number): number[] {
  const { bars } = CALENDAR[period];
  const oldest = (Math.floor(stepsBack / bars) + 1) * bars - 1;
  return Array.from({ length: bars }, (_, index) => oldest - index);
}
