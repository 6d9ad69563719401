import { lastIndexAtMost } from '../../utils/numbers';

/** The durations of a stored curve. Stored rides index into this list, so only append to it. */
export const CURVE_DURATIONS_S: readonly number[] = [
  1, 2, 3, 4, 5, 6, 8, 10, 12, 15, 20, 25, 30, 40, 45, 50, 60, 75, 90, 105, 120, 150, 180, 240, 300, 360, 420,
  480, 600, 720, 900, 1200, 1500, 1800, 2400, 2700, 3000, 3600, 4500, 5400, 7200, 9000, 10800, 14400, 18000,
  21600,
];

/**
 * Best mean power for each duration that fits, from cumulative work: `work[s]` is the joules before second s.
 *
 * Sliding a window one second adds at most `spreadW`, so a window that trails the best by D cannot
 * overtake it for D / `spreadW` seconds. Skipping those keeps the result exact.
 */
export function bestPowers(work: ArrayLike<number>, spreadW: number): number[] {
  const seconds = work.length - 1;
  const curve: number[] = [];
  let bestStart = 0;
  // Most seconds add far less than `spreadW`, so a longer skip is tried first, and kept if it adds too little.
  const usualW = Math.min(spreadW, (1.5 * work[seconds]) / seconds);
  for (const duration of CURVE_DURATIONS_S) {
    const lastStart = seconds - duration;
    if (lastStart < 0) break;
    // A longer best usually lies near the shorter one, and a high first guess makes long skips.
    bestStart = Math.min(bestStart, lastStart);
    let best = work[bestStart + duration] - work[bestStart];
    for (let start = 0; spreadW > 0 && start <= lastStart; start++) {
      const end = start + duration;
      const deficit = best - work[end] + work[start];
      if (deficit < 0) {
        best -= deficit;
        bestStart = start;
      } else {
        const hoped = (deficit / usualW) | 0;
        start += work[end + hoped] - work[end] <= deficit ? hoped : (deficit / spreadW) | 0;
      }
    }
    curve.push(Math.round((best / duration) * 100) / 100);
  }
  return curve;
}

/** A curve's watts at any duration, interpolated on a log axis. Null beyond its end. */
export function curveValueAt(curve: readonly number[], durationS: number): number | null {
  const index = lastIndexAtMost(CURVE_DURATIONS_S, durationS);
  const shorterS = CURVE_DURATIONS_S[index];
  if (shorterS === durationS) return curve[index] ?? null;
  if (index < 0 || index + 1 >= curve.length) return null;
  const share = Math.log(durationS / shorterS) / Math.log(CURVE_DURATIONS_S[index + 1] / shorterS);
  return curve[index] + (curve[index + 1] - curve[index]) * share;
}
