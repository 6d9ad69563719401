import { metresBetween, type Position } from '../geo';
import type { MapMarker } from '../map/content';
import { bearingBetween } from '../map/mercator';
import { CHANNELS, readingAt, type Samples } from '../samples';

// A heading over a shorter baseline would shiver with GPS noise.
const HEADING_BASELINE_M = 40;
const HEADING_REACH_ROWS = 60;

/** Where the rider was at that row. In a GPS gap the marker waits at the last fix: it never crosses one. */
export function markerAt(samples: Samples, row: number): MapMarker | null {
  const { lat, lon, trackBreak, length } = samples;
  const { missing, scale } = CHANNELS.lat;
  const positionAt = (index: number): Position => ({ lat: lat[index] / scale, lon: lon[index] / scale });
  const joinsNext = (index: number): boolean =>
    index >= 0 && trackBreak[index + 1] === 0 && lat[index] !== missing && lat[index + 1] !== missing;

  let fix = row;
  while (fix > 0 && lat[fix] === missing) fix--;
  while (fix < length && lat[fix] === missing) fix++;
  if (fix >= length) return null;

  let [behind, ahead, baselineM] = [fix, fix, 0];
  for (let reach = 0; reach < HEADING_REACH_ROWS && baselineM < HEADING_BASELINE_M; reach++) {
    if (joinsNext(behind - 1)) behind--;
    if (joinsNext(ahead)) ahead++;
    baselineM = metresBetween(positionAt(behind), positionAt(ahead));
  }
  return {
    ...positionAt(fix),
    elevationM: readingAt(samples, 'elevationM', fix),
    headingDeg: baselineM > 0 ? bearingBetween(positionAt(behind), positionAt(ahead)) : null,
  };
}
