import { sum } from '../../utils/numbers';

const FATIGUE_DAYS = 7;
const FITNESS_DAYS = 42;
// After this long, the rides are more likely missing from the app than never ridden.
const FRESH_START_DAYS = 180;
export const CALIBRATION_DAYS = 14;

/** Fitness (CTL) and fatigue (ATL) at the close of a day. */
export interface Load {
  ctl: number;
  atl: number;
}

export const formOf = ({ ctl, atl }: Load): number => ctl - atl;

export function loadAfterDay({ ctl, atl }: Load, tss: number): Load {
  return { ctl: ctl + (tss - ctl) / FITNESS_DAYS, atl: atl + (tss - atl) / FATIGUE_DAYS };
}

/** The load before a rider's first day. Starting from zero would show weeks of fatigue that isn't there. */
export function startingLoad(dailyTss: readonly number[]): Load {
  const firstDays = dailyTss.slice(0, CALIBRATION_DAYS);
  const mean = sum(firstDays) / Math.max(FATIGUE_DAYS, firstDays.length);
  return { ctl: mean, atl: mean };
}

/** The closing load of each day, from one TSS per calendar day with rest days as 0. */
export function loadByDay(dailyTss: readonly number[]): Load[] {
  let load = startingLoad(dailyTss);
  let idleDays = 0;
  return dailyTss.map((tss, day) => {
    if (tss > 0 && idleDays >= FRESH_START_DAYS)
      load = startingLoad(dailyTss.slice(day, day + CALIBRATION_DAYS));
    idleDays = tss > 0 ? 0 : idleDays + 1;
    return (load = loadAfterDay(load, tss));
  });
}

/** The load that the last day of `dailyTss` opens with: the day before's closing values. */
export function openingLoad(dailyTss: readonly number[]): Load {
  return loadByDay(dailyTss).at(-2) ?? startingLoad(dailyTss);
}
