import type { LocationObject } from 'expo-location';
import type { Fix } from '../../domain/track/fix';

/** Far beyond any accuracy that is used, and still a number in JSON. */
const INVALID_ACCURACY_M = 1e6;

const positive = (value: number | null): number | null => (value !== null && value > 0 ? value : null);

/**
 * What a receiver does not know is negative on iOS, exactly 0 on Android, and null or NaN in a browser.
 * A speed of 0 is passed on, since only the next positions can tell it from a stop.
 */
export function fixFrom({ coords, timestamp }: LocationObject): Fix {
  const { latitude, longitude, accuracy, altitude, altitudeAccuracy, speed, heading } = coords;
  return {
    at: timestamp,
    lat: latitude,
    lon: longitude,
    accuracyM: (accuracy ?? 0) < 0 ? INVALID_ACCURACY_M : positive(accuracy),
    altitudeM: altitude && (altitudeAccuracy ?? 0) >= 0 ? altitude : null,
    speedMs: speed === 0 ? 0 : positive(speed),
    headingDeg: positive(heading),
  };
}
