import type { Lap } from '../records/ride';
import type { Course } from '../route/course';
import type { Sample } from '../samples';
import type { TimedFix } from '../track/track';
import { rideIndoors, type Indoors } from './indoors';
import { changePhaseOutdoors, rideOutdoors, type Outdoors } from './outdoors';
import { pauseOf, RIDING, type Phase, type Span } from './second';
import type { RideSetup } from './setup';

export type Command =
  | { type: 'lap' | 'pause' | 'stayPaused' | 'resume' | 'end' }
  | { type: 'setEnduro' | 'setAutoPause'; isOn: boolean };

/** A ride is what comes of these, in order. A command acts at the end of the span before it. */
export type Entry = Span | Command;

export interface Progress {
  phase: Phase;
  motion: Indoors | Outdoors;
  clockS: number;
  timerS: number;
  isEnduro: boolean;
  laps: Lap[];
  lapStart: { clockS: number; timerS: number; distanceM: number };
}

export interface Surroundings {
  setup: RideSetup;
  course: Course | null;
  fixes: readonly TimedFix[];
}

export function startProgress(motion: Progress['motion'], isEnduro: boolean): Progress {
  const lapStart = { clockS: 0, timerS: 0, distanceM: 0 };
  return { phase: RIDING, motion, clockS: 0, timerS: 0, isEnduro, laps: [], lapStart };
}

export const distanceOf = ({ motion }: Progress): number =>
  motion.kind === 'indoor' ? motion.distanceM : motion.totals.distanceM;

export function openLapLabel({ isEnduro, laps }: Progress): Lap['label'] {
  if (!isEnduro) return 'none';
  return laps.at(-1)?.label === 'liaison' ? 'stage' : 'liaison';
}

function closeLap(progress: Progress): Progress {
  const { laps, lapStart, clockS, timerS } = progress;
  const lap = { index: laps.length, startS: lapStart.clockS, endS: clockS, label: openLapLabel(progress) };
  return { ...progress, laps: [...laps, lap], lapStart: { clockS, timerS, distanceM: distanceOf(progress) } };
}

function enter(progress: Progress, phase: Phase): Progress {
  const { motion, clockS } = progress;
  if (motion.kind === 'indoor') return { ...progress, phase };
  return { ...progress, phase, motion: changePhaseOutdoors(motion, progress.phase, phase, clockS) };
}

function setAutoPause(before: Progress, autoPause: boolean): Progress {
  if (before.motion.kind === 'indoor') return before;
  const progress = { ...before, motion: { ...before.motion, autoPause } };
  return !autoPause && pauseOf(progress.phase) === 'auto' ? enter(progress, RIDING) : progress;
}

function obey(progress: Progress, command: Command): Progress {
  const { status } = progress.phase;
  switch (command.type) {
    case 'lap':
      return status === 'ended' ? progress : closeLap(progress);
    case 'pause':
      return status === 'riding' ? enter(progress, { status: 'paused', pause: 'manual' }) : progress;
    case 'stayPaused':
      return status === 'ended' ? progress : enter(progress, { status: 'paused', pause: 'held' });
    case 'resume':
      return status === 'riding' ? progress : enter(progress, RIDING);
    case 'end':
      return enter(progress, { status: 'ended' });
    case 'setEnduro':
      return { ...progress, isEnduro: command.isOn };
    case 'setAutoPause':
      return setAutoPause(progress, command.isOn);
  }
}

export function play(
  from: Progress,
  entries: readonly Entry[],
  { setup, course, fixes }: Surroundings,
): { progress: Progress; samples: Sample[] } {
  let progress = from;
  const samples = entries.flatMap((entry) => {
    if (entry.type !== 'span') {
      progress = obey(progress, entry);
      return [];
    }
    const {
      motion,
      phase,
      samples: added,
    } = progress.motion.kind === 'indoor'
      ? rideIndoors(progress.motion, progress.phase, entry, setup, course)
      : rideOutdoors(progress.motion, progress.phase, entry, fixes);
    progress = { ...progress, motion, phase, clockS: entry.toS, timerS: progress.timerS + added.length };
    return added;
  });
  return { progress, samples };
}
