import CheapRuler from 'cheap-ruler';
import { z } from 'zod';
import { RADIANS, type Position } from '../geo';
import type { CourseIndex, CourseMatch, Direction } from './courseIndex';

const OFF_COURSE_M = 50;
const OFF_COURSE_AFTER_S = 10;
// Joining asks for more than staying does, so a parallel road or a crossing sets off no alerts.
const JOIN_WITHIN_M = 30;
const JOIN_AFTER_S = 3;
const JOIN_ALIGNMENT = Math.cos(Math.PI / 4);
const START_ZONE_M = 100;
const FINISH_ZONE_M = 20;
/** Over a shorter move, GPS noise hides the direction of travel. */
const STRIDE_M = 10;
/** How far progress may differ from the distance ridden, as on a cut corner, at no cost. */
const SLACK_M = 25;
const LEAP_M = 200;
// Costs are in metres of offset: 50 m of leap costs 12, 10 km costs 92.
const LEAP_COST_M = 12;
const WRONG_WAY_COST_M = 40;

export const courseProgressSchema = z.object({
  status: z.enum(['approaching', 'on', 'off', 'finished']),
  progressM: z.number(),
});
export type CourseProgress = z.infer<typeof courseProgressSchema>;

export interface Follower extends CourseProgress {
  /** Where the current stride began. */
  anchor: Position | null;
  direction: Direction | null;
  riddenSinceMatchM: number;
  wrongWayM: number;
  strayingSinceS: number | null;
  joiningSinceS: number | null;
}

export interface TrackPoint extends Position {
  timeS: number;
  trackBreak?: boolean;
}

export function startFollowing(saved: CourseProgress = { status: 'approaching', progressM: 0 }): Follower {
  return {
    ...saved,
    anchor: null,
    direction: null,
    riddenSinceMatchM: 0,
    wrongWayM: 0,
    strayingSinceS: null,
    joiningSinceS: null,
  };
}

function stride(follower: Follower, point: TrackPoint): Follower {
  const { anchor } = follower;
  if (!anchor) return { ...follower, anchor: point };
  const ruler = new CheapRuler(point.lat, 'meters');
  const strideM = ruler.distance([anchor.lon, anchor.lat], [point.lon, point.lat]);
  if (strideM < STRIDE_M) return follower;
  const bearing = ruler.bearing([anchor.lon, anchor.lat], [point.lon, point.lat]) * RADIANS;
  return {
    ...follower,
    anchor: point,
    direction: point.trackBreak ? null : { east: Math.sin(bearing), north: Math.cos(bearing) },
    riddenSinceMatchM: follower.riddenSinceMatchM + strideM,
  };
}

/** 1 along the course, −1 against it, and 0 across it or before the rider has moved. */
function alignmentOf({ direction }: Follower, match: CourseMatch): number {
  return direction ? direction.east * match.east + direction.north * match.north : 0;
}

/** How far a match lies outside the stretch that the rider can have reached. */
function leapM({ progressM, riddenSinceMatchM }: Follower, { alongM }: CourseMatch): number {
  return Math.max(0, progressM - alongM - SLACK_M, alongM - progressM - riddenSinceMatchM - SLACK_M);
}

/** Progress outweighs direction at first. Direction gains with each metre ridden the wrong way, as after turning back early. */
function likeliestMatch(follower: Follower, matches: readonly CourseMatch[]): CourseMatch | null {
  let likeliest: CourseMatch | null = null;
  let lowestCost = Infinity;
  for (const match of matches) {
    if (match.offsetM >= lowestCost) continue;
    const cost =
      match.offsetM +
      LEAP_COST_M * Math.log2(1 + leapM(follower, match) / OFF_COURSE_M) +
      (WRONG_WAY_COST_M + follower.wrongWayM) * Math.max(0, -alignmentOf(follower, match));
    if (cost < lowestCost) [likeliest, lowestCost] = [match, cost];
  }
  return likeliest;
}

function carriesOn(follower: Follower, match: CourseMatch): boolean {
  if (follower.status === 'on') return leapM(follower, match) < LEAP_M;
  return follower.status === 'approaching' && match.alongM < START_ZONE_M && match.offsetM <= JOIN_WITHIN_M;
}

function isJoining(follower: Follower, match: CourseMatch): boolean {
  const alignment = alignmentOf(follower, match);
  // Riding to the start or home from the finish often runs against the course, and is no part of it.
  const isUnderWay = follower.status === 'on' || follower.status === 'off';
  return match.offsetM <= JOIN_WITHIN_M && (isUnderWay ? Math.abs(alignment) : alignment) >= JOIN_ALIGNMENT;
}

function moveTo(follower: Follower, match: CourseMatch, lengthM: number): Follower {
  const isFinished = lengthM - match.alongM <= Math.min(FINISH_ZONE_M, lengthM / 2);
  return {
    ...follower,
    status: isFinished ? 'finished' : 'on',
    progressM: isFinished ? lengthM : match.alongM,
    wrongWayM: alignmentOf(follower, match) < 0 ? follower.wrongWayM + follower.riddenSinceMatchM : 0,
    riddenSinceMatchM: 0,
    strayingSinceS: null,
    joiningSinceS: null,
  };
}

/** Takes one position of the rider. Off the course, progress holds where they left it. */
export function followCourse(before: Follower, index: CourseIndex, point: TrackPoint): Follower {
  const follower = stride(before, point);
  const match = likeliestMatch(follower, index.matchesNear(point, OFF_COURSE_M));
  const joiningSinceS = match && isJoining(follower, match) ? (follower.joiningSinceS ?? point.timeS) : null;
  const hasJoined = joiningSinceS !== null && point.timeS - joiningSinceS >= JOIN_AFTER_S;
  if (match && (hasJoined || carriesOn(follower, match))) return moveTo(follower, match, index.lengthM);

  const strayingSinceS = follower.strayingSinceS ?? point.timeS;
  const hasLeft = follower.status === 'on' && point.timeS - strayingSinceS >= OFF_COURSE_AFTER_S;
  return { ...follower, joiningSinceS, strayingSinceS, status: hasLeft ? 'off' : follower.status };
}
