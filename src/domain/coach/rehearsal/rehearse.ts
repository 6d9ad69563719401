import { clamp, sum } from '../../../utils/numbers';
import { curveValueAt } from '../../metrics/curve';
import { trainingStress } from '../../metrics/power';
import { BIKE_MASS_KG, steadySpeed } from '../../physics';
import type { Segment, Surface } from '../../records/route';
import type { WorkoutRider } from '../../workouts';
import { reserveOf } from '../../workouts/wPrimeBalance';
import { findSectors, isRough, meanGradePctOf, type Sector } from './sectors';

const HOUR_S = 3600;
const SPRINT_DAMPING_S = 20;
const FADE_EXPONENT = -0.15;
/** Of the rider's best for the duration: a plan must leave something in hand. */
const RACE_SHARE = 0.95;
const ROUGH_PUSH = 1.05;
const CLIMB_PUSH = { perPct: 0.03, most: 0.3 };
const COASTING = { fromPct: -1, fullyAtPct: -5 };
const TOP_SPEED_MS: Record<Surface, number> = { paved: 16, unknown: 16, gravel: 11, cobbles: 11, dirt: 9 };
const PASSES = 6;

export interface PacedSector extends Sector {
  watts: number;
  durationS: number;
}

export interface Rehearsal {
  finishS: number;
  /** What to hold on level, smooth road. */
  flatW: number;
  npW: number;
  tss: number;
  sectors: PacedSector[];
}

/** The rider's own best for a duration; or what their FTP implies, where they have shown less. */
export function bestWattsFor(durationS: number, rider: WorkoutRider): number {
  const reserveW = (seconds: number): number => reserveOf(rider).wPrimeJ / (seconds + SPRINT_DAMPING_S);
  const impliedW =
    durationS < HOUR_S
      ? rider.ftpW + reserveW(durationS) - reserveW(HOUR_S)
      : rider.ftpW * (durationS / HOUR_S) ** FADE_EXPONENT;
  return Math.max(impliedW, curveValueAt(rider.curve, durationS) ?? 0);
}

/** All the road that rides alike, so that the physics is solved once for it. */
interface Stretch extends Pick<Segment, 'gradePct' | 'surface'> {
  climb: PacedSector | undefined;
  lengthM: number;
  watts: number;
  speedMs: number;
}

/** One entry for each segment. */
function stretchesOf(segments: readonly Segment[], climbs: readonly PacedSector[]): Stretch[] {
  const alike = new Map<string, Stretch>();
  let next = 0;
  return segments.map(({ startM, endM, gradePct: exactPct, surface }, index) => {
    if (index > climbs[next]?.last) next++;
    const climb = index >= climbs[next]?.first ? climbs[next] : undefined;
    const gradePct = Math.round(exactPct * 4) / 4;
    const key = `${climb ? next : ''} ${gradePct} ${surface}`;
    const stretch = alike.get(key) ?? { climb, gradePct, surface, lengthM: 0, watts: 0, speedMs: 0 };
    alike.set(key, stretch);
    stretch.lengthM += endM - startM;
    return stretch;
  });
}

function wattsOn({ climb, gradePct, surface }: Stretch, flatW: number): number {
  const pedalled = clamp((gradePct - COASTING.fullyAtPct) / (COASTING.fromPct - COASTING.fullyAtPct), 0, 1);
  return pedalled * (climb?.watts ?? flatW * (isRough(surface) ? ROUGH_PUSH : 1));
}

function paceOver(
  sector: PacedSector,
  segments: readonly Segment[],
  bySegment: readonly Stretch[],
): Pick<PacedSector, 'watts' | 'durationS'> {
  let [durationS, workJ] = [0, 0];
  for (let index = sector.first; index <= sector.last; index++) {
    const seconds = (segments[index].endM - segments[index].startM) / bySegment[index].speedMs;
    durationS += seconds;
    workJ += seconds * bySegment[index].watts;
  }
  return { durationS, watts: sector.kind === 'climb' ? sector.watts : workJ / durationS };
}

/**
 * A solo ride in still air: harder uphill and on rough ground, easier downhill. The time decides the power
 * that can be held and the power decides the time, so a few passes settle both.
 */
export function rehearse(segments: readonly Segment[], rider: WorkoutRider): Rehearsal {
  const sectors = findSectors(segments).map((sector) => ({ ...sector, watts: 0, durationS: HOUR_S }));
  const climbs = sectors.filter(({ kind }) => kind === 'climb');
  const bySegment = stretchesOf(segments, climbs);
  const stretches = [...new Set(bySegment)];
  const massKg = rider.weightKg + BIKE_MASS_KG;
  const secondsOn = ({ lengthM, speedMs }: Stretch): number => lengthM / speedMs;

  let [flatW, finishS, npW] = [rider.ftpW, HOUR_S, rider.ftpW];
  for (let pass = 0; pass < PASSES; pass++) {
    const raceW = RACE_SHARE * bestWattsFor(finishS, rider);
    flatW = Math.min(raceW, (flatW * raceW) / npW);
    for (const climb of climbs) {
      const pushedW = flatW * (1 + Math.min(CLIMB_PUSH.most, CLIMB_PUSH.perPct * meanGradePctOf(climb)));
      climb.watts = Math.min(pushedW, RACE_SHARE * bestWattsFor(climb.durationS, rider));
    }
    for (const stretch of stretches) {
      const { gradePct, surface } = stretch;
      stretch.watts = wattsOn(stretch, flatW);
      stretch.speedMs = Math.min(
        TOP_SPEED_MS[surface],
        steadySpeed(stretch.watts, { massKg, gradePct, surface }),
      );
    }
    for (const sector of sectors) Object.assign(sector, paceOver(sector, segments, bySegment));
    finishS = sum(stretches.map(secondsOn));
    npW = (sum(stretches.map((stretch) => stretch.watts ** 4 * secondsOn(stretch))) / finishS) ** 0.25;
  }
  return { finishS, flatW, npW, sectors, tss: trainingStress(finishS, npW, rider.ftpW) };
}
