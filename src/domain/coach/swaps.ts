import type { PowerBand } from '../records/rider';
import { mustRecover } from './advice';
import { hardBandOf } from './blocks';
import { barToHardWork, limitOn } from './dayRoles';
import { weekdayOf } from './days';
import { hardDaysBetween } from './diary';
import { intervalsIn } from './hardSession';
import type { Reason } from './reason';
import { enduranceRide, isHardSession, recoverySpin, restDay, sessionOf, type Session } from './session';
import { ROLE_WEIGHTS } from './shares';
import type { Situation } from './situation';
import { steadyRideTss } from './weekPattern';
import { LIGHT_SHARE } from './weeks';

export const SWAP_KEYS = [
  'intervals',
  'endurance',
  'shorter',
  'recovery',
  'rest',
  'spin20',
  'spin15',
  'spin10',
] as const;
export type SwapKey = (typeof SWAP_KEYS)[number];

export interface Swap {
  key: SwapKey;
  session: Session;
}

const SWAP_COUNT = 3;
const DAY_OFF_LIMIT_S = 3600;
const SWAPPED: Reason = { key: 'swapped' };
const GENTLE_KEYS: readonly SwapKey[] = ['recovery', 'rest', 'spin20', 'spin15', 'spin10'];
/** Rest for these reasons is a matter of scheduling, so hard work may take its place. */
const MOVABLE_REST: readonly Reason['key'][] = ['dayOff', 'onPace', 'ridesAhead', 'absorb', 'stillLearning'];

function keysFor(situation: Situation, advised: Session): readonly SwapKey[] {
  const { day, diary, unwellOn } = situation;
  if (mustRecover(situation) || unwellOn === day) return GENTLE_KEYS;
  const mayGoHard =
    !advised.event &&
    (advised.kind !== 'rest' || MOVABLE_REST.includes(advised.reason.key)) &&
    !barToHardWork(situation, day, hardDaysBetween(diary, day - 6, day - 1));
  const harder: SwapKey[] = mayGoHard ? ['intervals'] : [];
  if (advised.kind === 'rest') return [...harder, 'endurance', 'recovery', 'shorter', ...GENTLE_KEYS];
  return [...harder, isHardSession(advised) ? 'endurance' : 'shorter', ...GENTLE_KEYS];
}

function swapFor(key: SwapKey, situation: Situation, advised: Session): Session {
  const { day, week, block, focus } = situation;
  const limitS =
    Math.max(limitOn(situation, day), advised.workout ? advised.durationS : 0) || DAY_OFF_LIMIT_S;
  const steadyTss = steadyRideTss(week) * (week.dayShares[weekdayOf(day)] || LIGHT_SHARE);
  switch (key) {
    case 'intervals': {
      const bands: PowerBand[] = [block.weakness, focus, 'threshold', 'tempo'];
      const band = bands.map(hardBandOf).find((each) => each !== advised.kind) ?? 'tempo';
      return intervalsIn(situation, band, { tss: ROLE_WEIGHTS.hard * steadyTss, limitS }, SWAPPED);
    }
    case 'endurance':
      return enduranceRide(situation, steadyTss, limitS, SWAPPED);
    case 'shorter':
      return enduranceRide(
        situation,
        0.6 * (advised.kind === 'endurance' ? advised.tss : steadyTss),
        limitS,
        SWAPPED,
      );
    case 'recovery':
      return recoverySpin(situation, limitS, SWAPPED);
    case 'rest':
      return restDay(SWAPPED);
    default: {
      const variant = ['spin10', 'spin20', 'spin15'].indexOf(key);
      return sessionOf(
        situation,
        { purpose: 'recovery', durationS: [600, 1200, 900][variant], variant },
        SWAPPED,
      );
    }
  }
}

const isAlike = (a: Session, b: Session): boolean =>
  a.workout?.purpose === b.workout?.purpose && a.durationS === b.durationS;

/** Three other ways to spend the day. None is harder than the day allows. */
export function swapsFor(situation: Situation, advised: Session): Swap[] {
  const swaps: Swap[] = [];
  for (const key of keysFor(situation, advised)) {
    const session = swapFor(key, situation, advised);
    if (isAlike(session, advised) || swaps.some((other) => isAlike(session, other.session))) continue;
    if (swaps.push({ key, session }) === SWAP_COUNT) break;
  }
  return swaps;
}
