import { clamp } from '../../utils/numbers';
import { ROLLING_RESISTANCE } from '../physics';
import { ROAD_FEEL_PATTERNS } from './fec';
import { ROAD_FEEL_INTENSITIES, type SensorSettings } from './settings';
import type { TrainerTarget } from './vocabulary';

const MAX_GRADE_PCT = 40;
const MAX_ERG_W = 2500;
/** Not 0, which a trainer may refuse or take for "ERG off". */
const RELEASED_ERG_W = 25;

export interface RoadFeel {
  pattern: number;
  intensity: number;
}

const SMOOTH: RoadFeel = { pattern: 0, intensity: 0 };

/** What the trainer is told, once the rider's settings are applied to a target. */
export type Load = RoadFeel &
  ({ mode: 'simulation'; gradePct: number; crr: number } | { mode: 'erg'; watts: number });
export type LoadMode = Load['mode'];

const RELEASES: Record<LoadMode, Load> = {
  simulation: { mode: 'simulation', gradePct: 0, crr: ROLLING_RESISTANCE.paved, ...SMOOTH },
  erg: { mode: 'erg', watts: RELEASED_ERG_W, ...SMOOTH },
};

/** Null when the brake should be off. */
export function loadFor(
  target: TrainerTarget,
  { difficultyPct, roadFeel }: Pick<SensorSettings, 'difficultyPct' | 'roadFeel'>,
  ergFactor: number,
): Load | null {
  if (target.mode === 'released') return null;
  if (target.mode === 'erg') {
    const watts = clamp(Math.round(target.watts * ergFactor) || 0, RELEASED_ERG_W, MAX_ERG_W);
    return { mode: 'erg', watts, ...SMOOTH };
  }
  const feel = { pattern: ROAD_FEEL_PATTERNS[target.surface], intensity: ROAD_FEEL_INTENSITIES[roadFeel] };
  return {
    mode: 'simulation',
    gradePct: clamp(Math.round(target.gradePct * difficultyPct) / 100 || 0, -MAX_GRADE_PCT, MAX_GRADE_PCT),
    crr: ROLLING_RESISTANCE[target.surface],
    ...(feel.pattern && feel.intensity ? feel : SMOOTH),
  };
}

/** Lets go in the mode that the trainer is in, since a simulation command would take it out of ERG. */
export function releaseFrom(brake: LoadMode | null, supported: readonly LoadMode[]): Load | null {
  if (brake === null || supported.length === 0) return null;
  return RELEASES[supported.includes(brake) ? brake : supported[0]];
}

/** A load that any trainer should take, for one that called the real one invalid. */
export function narrowed(load: Load): Load {
  return load.mode === 'erg'
    ? { ...load, watts: clamp(load.watts, 50, 600) }
    : { ...load, gradePct: clamp(load.gradePct, 0, 10) };
}
