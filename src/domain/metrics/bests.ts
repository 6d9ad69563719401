/** The best watts at each curve duration, and the ride that holds each. */
export interface Bests {
  curve: number[];
  rideIds: string[];
}

export const bestsOfRide = (rideId: string, curve: number[]): Bests => ({
  curve,
  rideIds: curve.map(() => rideId),
});

/** Of equal efforts, the one listed first keeps the best. */
export function mergeBests(parts: readonly Bests[]): Bests {
  const merged: Bests = { curve: [], rideIds: [] };
  for (const { curve, rideIds } of parts) {
    for (let index = 0; index < curve.length; index++) {
      if (index < merged.curve.length && curve[index] <= merged.curve[index]) continue;
      merged.curve[index] = curve[index];
      merged.rideIds[index] = rideIds[index];
    }
  }
  return merged;
}
