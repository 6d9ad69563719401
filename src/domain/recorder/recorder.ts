import type { Course } from '../route/course';
import type { Sample } from '../samples';
import type { Fix } from '../track/fix';
import { certainBeforeS, type TimedFix } from '../track/track';
import { startIndoors } from './indoors';
import { startOutdoors } from './outdoors';
import { play, startProgress, type Command, type Entry, type Progress } from './progress';
import {
  advanceClock,
  elapsedMs,
  LATE_FIX_S,
  startClock,
  timeFixes,
  type Instant,
  type RideClock,
} from './rideClock';
import { NOTHING_SENSED, type Sensed, type Span } from './second';
import type { RideSetup } from './setup';

/**
 * Fixes can arrive minutes after the seconds that they describe. So entries wait until their fixes are in,
 * and only then become samples. That makes the saved ride the same however the fixes were delivered.
 */
export interface Recorder {
  setup: RideSetup;
  clock: RideClock;
  /** As far as nothing can change any more. */
  settled: Progress;
  waiting: Entry[];
  /** The fixes that `settled` has not taken in. */
  fixes: TimedFix[];
  /** `settled` played on through `waiting`: what the rider sees. */
  live: Progress;
  sensed: Sensed;
}

/** Time has reached `now`. Then came the fixes or the command, if any. */
export interface RecorderEvent {
  now: Instant;
  sensed: Sensed;
  fixes?: readonly Fix[];
  command?: Command;
}

export type RecorderCue = 'pause' | 'resume' | 'lap' | 'step';

export interface Transition {
  recorder: Recorder;
  /** New rows of the ride, which are final. */
  samples: Sample[];
  cue: RecorderCue | null;
}

export function startRecorder(
  setup: RideSetup,
  now: Instant,
  { isEnduro, autoPause }: { isEnduro: boolean; autoPause: boolean },
  course: Course | null,
): Recorder {
  const motion = setup.kind === 'indoor' ? startIndoors(setup, course) : startOutdoors(autoPause);
  const settled = startProgress(motion, isEnduro);
  return {
    setup,
    clock: startClock(now),
    settled,
    waiting: [],
    fixes: [],
    live: settled,
    sensed: NOTHING_SENSED,
  };
}

function spansUpTo(fromS: number, nowMs: number, sleptMs: number, sensed: Sensed): Span[] {
  const awakeToS = Math.floor((nowMs - sleptMs) / 1000);
  const spans: Span[] = [
    { type: 'span', fromS, toS: awakeToS, sensed, isAsleep: false },
    { type: 'span', fromS: awakeToS, toS: Math.floor(nowMs / 1000), sensed, isAsleep: true },
  ];
  return spans.filter((span) => span.toS > span.fromS);
}

const lastFixS = ({ motion }: Progress): number => (motion.kind === 'outdoor' ? motion.fixS : Infinity);

function settleableCount(settled: Progress, waiting: Entry[], fixes: TimedFix[], nowMs: number): number {
  if (settled.motion.kind === 'indoor') return waiting.length;
  const certainS = Math.max(certainBeforeS(settled.motion.track, fixes), nowMs / 1000 - LATE_FIX_S);
  const firstOpen = waiting.findIndex((entry) => entry.type === 'span' && entry.toS >= certainS);
  return firstOpen < 0 ? waiting.length : firstOpen;
}

const hasFinishedRoute = ({ motion }: Progress): boolean =>
  motion.kind === 'indoor' && motion.isRouteFinished;

function cueBetween(before: Progress, after: Progress): RecorderCue | null {
  if (after.laps.length > before.laps.length) return 'lap';
  if (after.phase.status === 'paused' && before.phase.status === 'riding') return 'pause';
  if (after.phase.status === 'riding' && before.phase.status !== 'riding') return 'resume';
  return hasFinishedRoute(after) && !hasFinishedRoute(before) ? 'step' : null;
}

function transition(
  before: Recorder,
  event: RecorderEvent,
  course: Course | null,
  isFinal: boolean,
): Transition {
  const { setup } = before;
  const { sensed, command } = event;
  const advanced = advanceClock(before.clock, event.now);
  const nowMs = elapsedMs(advanced.clock);
  const newestS = before.fixes.at(-1)?.timeS ?? lastFixS(before.settled);
  const { clock, fixes: arrived } = timeFixes(advanced.clock, event.fixes ?? [], newestS);
  const fixes = [...before.fixes, ...arrived];
  const entries: Entry[] = spansUpTo(before.live.clockS, nowMs, advanced.sleptMs, sensed);
  if (command) entries.push(command);

  const surroundings = { setup, course, fixes };
  const waiting = [...before.waiting, ...entries];
  const count = isFinal ? waiting.length : settleableCount(before.settled, waiting, fixes, nowMs);
  const { progress: settled, samples } = play(before.settled, waiting.splice(0, count), surroundings);
  // Only a new fix can change what came of the entries that were already waiting.
  const { progress } =
    arrived.length > 0 || waiting.length === 0
      ? play(settled, waiting, surroundings)
      : play(before.live, entries, surroundings);
  const live =
    progress.laps.length === before.live.laps.length ? { ...progress, laps: before.live.laps } : progress;

  const unsettled = fixes.filter(({ timeS }) => timeS > lastFixS(settled));
  return {
    recorder: { setup, clock, settled, waiting, fixes: unsettled, live, sensed },
    samples,
    cue: cueBetween(before.live, live),
  };
}

/** `course` is the route of an indoor ride. */
export function record(before: Recorder, event: RecorderEvent, course: Course | null): Transition {
  return transition(before, event, course, event.command?.type === 'end');
}

/** Takes up a ride in a new process, whose monotonic clock is unrelated to the last one's. */
export function recover(found: Recorder, now: Instant, course: Course | null): Transition {
  const halt: RecorderEvent = {
    now: found.clock.last,
    sensed: NOTHING_SENSED,
    command: { type: 'stayPaused' },
  };
  const { recorder, samples } = transition(found, halt, course, true);
  const clock = { ...recorder.clock, last: { ...recorder.clock.last, monotonicMs: now.monotonicMs } };
  const woken = transition({ ...recorder, clock }, { now, sensed: NOTHING_SENSED }, course, true);
  return { recorder: woken.recorder, samples, cue: null };
}
