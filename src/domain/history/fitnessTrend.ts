import { loadByDay, startingLoad, type Load } from '../metrics/trainingLoad';

const MAX_POINTS = 200;

export interface TrendDay extends Load {
  daysAgo: number;
}

/**
 * The load that each of the last days opened with, oldest first, from one TSS per day up to today. These
 * are the values that the coach goes by. A long span skips days, but always ends on today.
 */
export function fitnessTrend(dailyTss: readonly number[], spanDays: number): TrendDay[] {
  const openings = [startingLoad(dailyTss), ...loadByDay(dailyTss)];
  const today = dailyTss.length - 1;
  const daysBack = Math.min(spanDays, today);
  const stride = Math.max(1, Math.ceil(daysBack / MAX_POINTS));
  const steps = Math.floor(daysBack / stride);
  return Array.from({ length: steps + 1 }, (_, step) => {
    const daysAgo = (steps - step) * stride;
    return { ...openings[today - daysAgo], daysAgo };
  });
}
