const NP_WINDOW_S = 30;

/** No rider reaches this, so a higher reading is a sensor fault and counts as missing. */
export const MAX_REAL_POWER_W = 2500;

/** Normalized Power of one reading per second, from full 30 s windows. Null under 30 s. */
export function normalizedPower(watts: ArrayLike<number>): number | null {
  const count = watts.length;
  if (count < NP_WINDOW_S) return null;
  let windowSum = 0;
  for (let index = 0; index < NP_WINDOW_S - 1; index++) windowSum += watts[index];
  let fourthPowers = 0;
  for (let oldest = 0, newest = NP_WINDOW_S - 1; newest < count; oldest++, newest++) {
    windowSum += watts[newest];
    const square = windowSum * windowSum;
    fourthPowers += square * square;
    windowSum -= watts[oldest];
  }
  return Math.sqrt(Math.sqrt(fourthPowers / (count - NP_WINDOW_S + 1))) / NP_WINDOW_S;
}

export function trainingStress(durationS: number, npW: number, ftpW: number): number {
  return ((durationS * npW * (npW / ftpW)) / (ftpW * 3600)) * 100;
}
