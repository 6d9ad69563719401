import type { CancelTimer, Clock } from '../../ports/clock';
import type { Feedback } from '../../ports/system';
import type { WristControls } from '../../ports/watch';
import { createEmitter } from '../../utils/emitter';
import type { RecordingService } from '../recording/recordingTypes';

export const UNLOCK_TURN_POINTS = 420;
export const UNLOCK_PRESSES = 3;
/** A sleeve nudges the crown now and then, and those nudges must never add up. */
const FORGET_AFTER_MS = 1500;
/** A turn that has unlocked the screen runs on until the crown rests for this long. */
const REST_MS = 400;
const CHECKPOINT_KEY = 'wetMode.v1';

export interface WetModeState {
  isOn: boolean;
  /** From 0 to 1. */
  unlocked: number;
}

export interface WetMode {
  lock(): void;
  /** The turns that are meant for the screens, which is all but those that unlock. */
  onCrown: WristControls['onCrown'];
  stop(): void;
}

interface WetModeNeeds {
  recording: RecordingService;
  wristControls?: WristControls;
  clock: Clock;
  feedback: Feedback;
  publish(state: WetModeState): void;
}

/** The lock is part of the ride's checkpoint, so a watch that restarts in the rain comes back locked. */
export function createWetMode(needs: WetModeNeeds): WetMode {
  const { recording, wristControls, clock, feedback, publish } = needs;
  const isOn = (): boolean => recording.kept(CHECKPOINT_KEY) === true;
  const freeTurns = createEmitter<number>();
  let unlockingUntilMs = -Infinity;
  let turnedPoints = 0;
  let presses = 0;
  let cancelForgetting: CancelTimer | undefined;

  function startOver(): void {
    cancelForgetting?.();
    turnedPoints = presses = 0;
    publish({ isOn: isOn(), unlocked: 0 });
  }

  function switchTo(isLocked: boolean): void {
    recording.keep(CHECKPOINT_KEY, isLocked);
    feedback.cue('step');
    startOver();
  }

  function advance(points: number, newPresses: number): void {
    if (!isOn()) return;
    turnedPoints += points;
    presses += newPresses;
    const unlocked = Math.max(Math.abs(turnedPoints) / UNLOCK_TURN_POINTS, presses / UNLOCK_PRESSES);
    if (unlocked >= 1) return switchTo(false);
    cancelForgetting?.();
    cancelForgetting = clock.after(FORGET_AFTER_MS, startOver);
    publish({ isOn: true, unlocked });
  }

  function hearCrown(points: number): void {
    if (!isOn() && clock.monotonic() > unlockingUntilMs) return freeTurns.emit(points);
    unlockingUntilMs = clock.monotonic() + REST_MS;
    advance(points, 0);
  }

  const stops = [
    wristControls?.onCrown(hearCrown),
    wristControls?.onButton(() => advance(0, 1)),
    () => cancelForgetting?.(),
  ];
  startOver();
  return {
    lock: () => switchTo(true),
    onCrown: freeTurns.subscribe,
    stop: () => stops.forEach((stop) => stop?.()),
  };
}
