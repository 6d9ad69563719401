import { clamp } from '../../utils/numbers';
import { PEAK_DURATIONS_S } from '../metrics/riderProfile';
import type { PowerBand } from '../records/rider';
import { LEVELS } from '../workouts';
import { BENCHMARK_S, hardBandOf } from './blocks';
import { hardDaysBetween, ridesBetween, type DiaryRide } from './diary';
import { taperOn } from './eventDays';
import type { Reason } from './reason';
import { isTest, sessionOf, type Session } from './session';
import type { Share } from './shares';
import type { Situation } from './situation';

export const COMPLETED_FROM = 0.9;
const FAILED_BELOW = 0.7;
const DAYS_BETWEEN_TESTS = 20;
const LIGHT_LEVEL = -1;
const TOP_LEVEL = 3;
const ROOM_PER_LEVEL = 0.1;
const RAMP_TEST_S = 1800;
const MOST_OF_WEEK_IN_A_TEST = { full: 0.45, short: 0.55 };

type Room = Pick<Share, 'tss' | 'limitS'>;

function levelAfter({ level, completion }: DiaryRide): number {
  const step =
    completion === null ? 0 : completion >= COMPLETED_FROM ? 1 : completion < FAILED_BELOW ? -1 : 0;
  return clamp((level ?? 0) + step, LEVELS.min, TOP_LEVEL);
}

function sessionsInBlock({ diary, block, day }: Situation, band: PowerBand): DiaryRide[] {
  return ridesBetween(diary, block.start, day - 1).filter(({ purpose }) => purpose === band);
}

/** Intervals in a band, at the level that the block's earlier sessions have earned. */
export function intervalsIn(
  situation: Situation,
  band: PowerBand,
  { tss, limitS }: Room,
  reason: Reason,
): Session {
  const { week, block, day } = situation;
  const last = sessionsInBlock(situation, band).at(-1);
  const earned = last ? levelAfter(last) : 0;
  const isLight = week.type === 'recovery' || taperOn(week.events, day);
  // One shape for a whole block, so that its growth can be felt.
  const variant = Math.floor(block.start / 28);
  const level = Math.min(earned, isLight ? LIGHT_LEVEL : week.type === 'build' ? TOP_LEVEL : 0);
  // Without more room a short session could not grow. The week's other rides give it back.
  const roomTss = tss * (1 + ROOM_PER_LEVEL * clamp(level, 0, 2));
  return sessionOf(situation, { purpose: band, tss: roomTss, maxDurationS: limitS, level, variant }, reason);
}

function isBlocksTurn({ diary, block, focus, day }: Situation): boolean {
  if (hardBandOf(focus) === hardBandOf(block.weakness)) return true;
  const last = ridesBetween(diary, block.start, day - 1).findLast(({ effort }) => effort === 'hard');
  if (last?.purpose === hardBandOf(focus)) return true;
  if (last?.purpose === hardBandOf(block.weakness)) return false;
  return hardDaysBetween(diary, block.start, day - 1).length % 2 === 0;
}

function blockReason(situation: Situation): Reason {
  const { weakness, pickedByRider } = situation.block;
  const band = hardBandOf(weakness);
  const last = sessionsInBlock(situation, band).at(-1);
  if (last && last.completion !== null) {
    const step = levelAfter(last) - (last.level ?? 0);
    const key = step > 0 ? 'blockGrows' : step < 0 ? 'blockStepsBack' : 'blockHolds';
    return { key, band, percent: Math.floor(100 * last.completion) };
  }
  if (pickedByRider) return { key: 'blockPicked', band: weakness };
  return weakness === 'endurance' ? { key: 'blockOfBase' } : { key: 'blockWeakness', band };
}

function testIfDue(situation: Situation, limitS: number): Session | null {
  const { week, block, rider, ftpEstimated } = situation;
  if (rider.guidance !== 'power' || week.type === 'taper') return null;
  const fitting = (test: Session, shareOfWeek: number): Session | null =>
    test.kind === 'test' && test.durationS <= limitS && test.tss <= shareOfWeek * week.targetTss
      ? test
      : null;
  if (ftpEstimated && limitS >= RAMP_TEST_S)
    return fitting(
      sessionOf(situation, { purpose: 'ramp_test' }, { key: 'ftpUnknown' }),
      MOST_OF_WEEK_IN_A_TEST.short,
    );
  if (week.cause !== 'cycle') return null;
  const testOf = (effortsS: readonly number[]): Session =>
    sessionOf(situation, { purpose: 'effort_test', effortsS, maxDurationS: limitS }, { key: 'blockTest' });
  return (
    fitting(testOf(PEAK_DURATIONS_S), MOST_OF_WEEK_IN_A_TEST.full) ??
    fitting(testOf([5, 60, BENCHMARK_S[block.weakness]]), MOST_OF_WEEK_IN_A_TEST.short) ??
    fitting(testOf([5, 60, 300]), MOST_OF_WEEK_IN_A_TEST.short)
  );
}

/** A hard day: a test if one is due, else the block's weakness and the rider's focus in turn. */
export function hardSession(situation: Situation, room: Room, dayLimitS: number): Session {
  const { day, week, diary, block, focus } = situation;
  const testedLately = ridesBetween(diary, day - DAYS_BETWEEN_TESTS, day - 1).some(({ purpose }) =>
    isTest(purpose),
  );
  const test = testedLately ? null : testIfDue(situation, dayLimitS);
  if (test) return test;

  const race = taperOn(week.events, day);
  const forBlock = isBlocksTurn(situation);
  const band = hardBandOf(forBlock ? block.weakness : focus);
  if (week.type === 'recovery') return intervalsIn(situation, 'tempo', room, { key: 'keepSharp' });
  const turn: Reason = forBlock
    ? blockReason(situation)
    : { key: focus === 'endurance' ? 'enduranceFocus' : 'focus', band };
  const reason: Reason = race
    ? { key: 'taperIntensity', event: race.event.name, count: race.first - day }
    : turn;
  const session = intervalsIn(situation, band, room, reason);
  if (session.kind === 'test' && !testedLately && !race)
    return { ...session, reason: { key: 'curveUnproven' } };
  if (session.kind === band) return session;
  const nearest = session.kind === 'test' ? intervalsIn(situation, 'vo2', room, reason) : session;
  return race ? nearest : { ...nearest, reason: { key: 'nearestBand', band } };
}
