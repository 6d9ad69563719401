import type { Command } from '../../src/domain/recorder/progress';
import {
  record,
  startRecorder,
  type RecorderCue,
  type RecorderEvent,
} from '../../src/domain/recorder/recorder';
import type { RideView } from '../../src/domain/recorder/rideView';
import { NOTHING_SENSED, type Sensed } from '../../src/domain/recorder/second';
import type { RideSetup } from '../../src/domain/recorder/setup';
import { viewOf } from '../../src/domain/recorder/viewOf';
import type { Sample } from '../../src/domain/samples';

export const REPLAY_START_AT = Date.parse('2026-06-10T08:00:00Z');

const SETUP: RideSetup = {
  id: 'replay',
  kind: 'outdoor',
  type: 'road',
  name: '',
  bikeId: null,
  routeId: null,
  fromM: 0,
  toM: null,
  workoutId: null,
  workout: null,
  isPowerFree: false,
  startAt: REPLAY_START_AT,
  utcOffsetMin: 0,
  device: 'phone',
  massKg: 85,
};

/** The pure outdoor recorder, with everything that it has put out. */
export interface Replay {
  samples: Sample[];
  cues: RecorderCue[];
  /** Moves on to that second of the ride. `sensed` stays until it is changed. */
  at(timeS: number, heard?: Pick<RecorderEvent, 'fixes'> & { sensed?: Partial<Sensed> }): RideView;
  send(type: Exclude<Command, { isOn: boolean }>['type']): RideView;
  shiftWallClock(byS: number): void;
}

export function startReplay({ autoPause = true, startAt = REPLAY_START_AT } = {}): Replay {
  let wallOriginMs = startAt;
  let now = { wallMs: startAt, monotonicMs: 0 };
  let sensed = NOTHING_SENSED;
  let recorder = startRecorder({ ...SETUP, startAt }, now, { autoPause, isEnduro: false }, null);
  const samples: Sample[] = [];
  const cues: RecorderCue[] = [];

  function step(event: Pick<RecorderEvent, 'fixes' | 'command'>): RideView {
    const transition = record(recorder, { ...event, now, sensed }, null);
    recorder = transition.recorder;
    for (const sample of transition.samples) samples.push(sample);
    if (transition.cue) cues.push(transition.cue);
    return viewOf(recorder);
  }

  return {
    samples,
    cues,
    send: (type) => step({ command: { type } }),
    shiftWallClock: (byS) => void (wallOriginMs += byS * 1000),
    at(timeS, heard = {}) {
      const monotonicMs = Math.round(timeS * 1000);
      now = { wallMs: wallOriginMs + monotonicMs, monotonicMs };
      sensed = { ...sensed, ...heard.sensed };
      return step({ fixes: heard.fixes });
    },
  };
}
