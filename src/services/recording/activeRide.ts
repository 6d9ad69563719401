import type { Database } from '../../db/database';
import type { Command } from '../../domain/recorder/progress';
import { record, recover, type RecorderEvent, type Transition } from '../../domain/recorder/recorder';
import { advanceClock, elapsedMs, type Instant } from '../../domain/recorder/rideClock';
import { NOTHING_SENSED } from '../../domain/recorder/second';
import { viewOf } from '../../domain/recorder/viewOf';
import type { Course } from '../../domain/route/course';
import type { Samples } from '../../domain/samples';
import type { Clock } from '../../ports/clock';
import type { Feedback } from '../../ports/system';
import { createJournal, type UnsavedRide } from './journal';
import type { RideSnapshot } from './recordingTypes';
import { openRideInputs, type InputSources, type RideInputs } from './rideInputs';

/** With a second for the write itself, a kill costs at most five. */
const WRITE_EVERY_S = 4;

export interface RideDependencies extends InputSources {
  db: Database;
  feedback: Feedback;
}

/** One ride's recorder, joined to its sensors and its journal. */
export interface ActiveRide {
  /** Starts listening. Resolves once the ride is on disk, or the disk has refused it. */
  begin(): Promise<void>;
  /** Takes up a ride that was read from its journal. */
  recover(): void;
  send(command: Command): void;
  snapshot(): RideSnapshot;
  samples(): Samples;
  keep(key: string, value: unknown): void;
  kept(key: string): unknown;
  /** Ends the ride for a job that removes its journal. If the job fails, the ride is back on its summary. */
  finishWith<Result>(job: () => Promise<Result>): Promise<Result>;
  /** Writes what is left and lets go of everything, as the app stops. */
  suspend(): Promise<void>;
}

export const instantOn = (clock: Clock): Instant => ({ wallMs: clock.now(), monotonicMs: clock.monotonic() });

export function createActiveRide(
  dependencies: RideDependencies,
  ride: UnsavedRide,
  course: Course | null,
  onChange: () => void,
): ActiveRide {
  const { clock, feedback } = dependencies;
  const journal = createJournal(dependencies, ride, onChange);
  let inputs: RideInputs | null = null;
  let samples = ride.rows.samples();
  let writtenTimerS = 0;
  let isRecovered = false;
  let isFinishing = false;

  function write(): Promise<void> {
    writtenTimerS = ride.recorder.live.timerS;
    return journal.write();
  }

  function adopt({ recorder, samples: added }: Transition): void {
    ride.recorder = recorder;
    for (const sample of added) ride.rows.push(sample);
    if (added.length > 0) samples = ride.rows.samples();
  }

  function step({ fixes, command }: Pick<RecorderEvent, 'fixes' | 'command'>): void {
    const sensed = inputs?.sensed() ?? NOTHING_SENSED;
    const transition = record(ride.recorder, { now: instantOn(clock), sensed, fixes, command }, course);
    adopt(transition);
    const isBatch = fixes !== undefined && fixes.length > 1;
    const isDue = ride.recorder.live.timerS - writtenTimerS >= WRITE_EVERY_S;
    if (command || transition.cue || isBatch || isDue) void write();
    if (transition.cue) feedback.cue(transition.cue);
    onChange();
  }

  function listen(): void {
    isRecovered = false;
    inputs ??= openRideInputs(dependencies, ride.recorder.setup.kind, {
      onInput: (fixes) => step({ fixes }),
      onBackground() {
        step({});
        void write();
      },
      msToNextSecond: () =>
        1000 - (elapsedMs(advanceClock(ride.recorder.clock, instantOn(clock)).clock) % 1000),
    });
  }

  function stopListening(): void {
    inputs?.close();
    inputs = null;
  }

  function send(command: Command): void {
    if (isFinishing) return;
    if (command.type === 'resume') listen();
    step({ command });
    if (ride.recorder.live.phase.status === 'ended') stopListening();
  }

  return {
    send,
    samples: () => samples,
    kept: (key) => ride.kept[key],

    begin() {
      listen();
      return write();
    },

    recover() {
      isRecovered = true;
      adopt(recover(ride.recorder, instantOn(clock), course));
    },

    snapshot: () => ({
      isRecovered,
      isWriteFailing: journal.isFailing(),
      locationProblem: inputs?.locationProblem() ?? null,
      sampleCount: samples.length,
      ...viewOf(ride.recorder),
    }),

    keep(key, value) {
      // Only a running timer brings writes by itself.
      const isUrgent =
        ride.recorder.live.phase.status !== 'riding' &&
        JSON.stringify(value) !== JSON.stringify(ride.kept[key]);
      ride.kept[key] = value;
      if (isUrgent) void write();
    },

    async finishWith(job) {
      send({ type: 'end' });
      isFinishing = true;
      await write();
      journal.close();
      try {
        return await job();
      } catch (error) {
        isFinishing = false;
        journal.reopen();
        throw error;
      }
    },

    async suspend() {
      stopListening();
      await write();
      journal.close();
    },
  };
}
