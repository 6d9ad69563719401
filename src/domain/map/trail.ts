import { clamp, lastIndexAtMost } from '../../utils/numbers';
import type { RoutePoints } from '../route/course';
import { CHANNELS, type Samples } from '../samples';
import { eastingOf, eastOf, northingOf, type Place } from './mercator';

/**
 * A line that can be drawn at any zoom without reading all of it, and extended in constant time.
 *
 * The points form a binary tree of spans: a span is 2^k steps long, starts on a multiple of that, and
 * is known by its middle point. A span that barely strays from its chord is drawn as that chord.
 */
export interface Trail {
  x: number[];
  y: number[];
  z: number[];
  /** Ascending: metres on a course, seconds on a track. */
  along: number[];
  /** Counts the breaks so far. No line joins points of different parts. */
  part: number[];
  /** At least as much as the span with this middle point strays from its chord. */
  stray: number[];
  low: Place;
  high: Place;
}

/** A trail as it stood when it had `length` points. It is a new object whenever the trail grows. */
export interface TrailView extends Trail {
  length: number;
}

function emptyTrail(): Trail {
  return {
    ...{ x: [], y: [], z: [], along: [], part: [], stray: [] },
    low: { x: Infinity, y: Infinity, z: Infinity },
    high: { x: -Infinity, y: -Infinity, z: -Infinity },
  };
}

function distanceFromChord({ x, y, z }: Trail, point: number, from: number, to: number): number {
  const chordX = x[to] - x[from];
  const chordY = y[to] - y[from];
  const chordZ = z[to] - z[from];
  const offX = x[point] - x[from];
  const offY = y[point] - y[from];
  const offZ = z[point] - z[from];
  const squared = chordX * chordX + chordY * chordY + chordZ * chordZ;
  const share = squared > 0 ? clamp((offX * chordX + offY * chordY + offZ * chordZ) / squared, 0, 1) : 0;
  return Math.hypot(offX - share * chordX, offY - share * chordY, offZ - share * chordZ);
}

function extend(trail: Trail, lat: number, lon: number, z: number, along: number, isBreak: boolean): void {
  const { low, high, stray } = trail;
  const index = stray.length;
  const x = index === 0 ? eastingOf(lon) : trail.x[index - 1] + eastOf(eastingOf(lon), trail.x[index - 1]);
  const y = northingOf(lat);
  trail.x.push(x);
  trail.y.push(y);
  trail.z.push(z);
  trail.along.push(along);
  trail.part.push(index === 0 ? 0 : trail.part[index - 1] + (isBreak ? 1 : 0));
  stray.push(0);
  if (x < low.x) low.x = x;
  if (x > high.x) high.x = x;
  if (y < low.y) low.y = y;
  if (y > high.y) high.y = y;
  if (z < low.z) low.z = z;
  if (z > high.z) high.z = z;
  for (let half = 1; index > 0 && index % (2 * half) === 0; half *= 2) {
    const middle = index - half;
    const ofHalves = half === 1 ? 0 : Math.max(stray[middle - half / 2], stray[middle + half / 2]);
    stray[middle] = ofHalves + distanceFromChord(trail, middle, middle - half, index);
  }
}

function viewOf(trail: Trail): TrailView | null {
  const { length } = trail.x;
  return length === 0 ? null : { ...trail, length, low: { ...trail.low }, high: { ...trail.high } };
}

export function courseTrail({ lat, lon, elevationM, distanceM, trackBreak }: RoutePoints): TrailView | null {
  const trail = emptyTrail();
  for (let index = 0; index < lat.length; index++) {
    extend(trail, lat[index], lon[index], elevationM[index], distanceM[index], trackBreak[index] === 1);
  }
  return viewOf(trail);
}

/** Turns a ride into a trail. Handed the same ride with more rows, it reads only the new ones. */
export function createTrackReader(): (samples: Samples) => TrailView | null {
  let trail = emptyTrail();
  let view: TrailView | null = null;
  let read: Samples | null = null;
  let isBroken = false;
  let heightM: number | null = null;

  function continues(samples: Samples, earlier: Samples): boolean {
    const last = earlier.length - 1;
    return (['timeS', 'lat', 'lon'] as const).every((name) => samples[name][last] === earlier[name][last]);
  }

  return (samples) => {
    if (read && !continues(samples, read)) [trail, view, read, heightM] = [emptyTrail(), null, null, null];
    const { lat, lon, elevationM, timeS, trackBreak } = samples;
    const { scale, missing } = CHANNELS.lat;
    for (let row = read?.length ?? 0; row < samples.length; row++) {
      isBroken ||= trackBreak[row] === 1;
      if (elevationM[row] !== CHANNELS.elevationM.missing) {
        const known = elevationM[row] / CHANNELS.elevationM.scale;
        // The points before the first height would otherwise lie at sea level, below a cliff.
        if (heightM === null) trail.z.fill((trail.low.z = trail.high.z = known));
        heightM = known;
      }
      if (lat[row] === missing || lon[row] === missing) continue;
      extend(trail, lat[row] / scale, lon[row] / scale, heightM ?? 0, timeS[row], isBroken);
      isBroken = false;
    }
    read = samples;
    if (trail.x.length !== view?.length) view = viewOf(trail);
    return view;
  };
}

export const placeAt = ({ x, y, z }: Trail, index: number): Place => ({
  x: x[index],
  y: y[index],
  z: z[index],
});

export function heightAlong({ along, z, length }: TrailView, target: number): number {
  const before = clamp(lastIndexAtMost(along, target), 0, length - 1);
  if (before === length - 1 || target <= along[before]) return z[before];
  const share = (target - along[before]) / (along[before + 1] - along[before]);
  return z[before] + share * (z[before + 1] - z[before]);
}
