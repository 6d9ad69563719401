export function median(values: readonly number[]): number {
  return [...values].sort((a, b) => a - b)[values.length >> 1];
}

/** One second of an exponential average. */
export function smoothed(before: number | null, value: number, overS: number): number {
  return before === null ? value : before + (value - before) / overS;
}
