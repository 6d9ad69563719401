import type { Guidance } from '../../domain/records/workout';
import {
  advance,
  command,
  startPlayer,
  type Player,
  type PlayerCommand,
} from '../../domain/workouts/player/player';
import { viewOf, type PlayerView } from '../../domain/workouts/player/playerView';
import {
  adjustmentsSchema,
  AS_WRITTEN,
  planAsRidden,
  type Adjustments,
} from '../../domain/workouts/player/timeline';
import type { Feedback } from '../../ports/system';
import { createEmitter, type Unsubscribe } from '../../utils/emitter';
import type { RecordingService, RideSnapshot } from '../recording/recordingTypes';

const CHECKPOINT_KEY = 'workout';

export interface LiveWorkout extends PlayerView {
  /** The best kind of target that this ride's sensors allow. */
  guidance: Guidance;
}

/** Plays the workout of the ride that is being recorded. Without one, its commands do nothing. */
export interface WorkoutSession {
  /** What the trainer should hold now. Null in a free step, with ERG off, outdoors and after the last step. */
  ergWatts(): number | null;
  onErgWatts(listener: (watts: number | null) => void): Unsubscribe;
  changeIntensity(byPct: number): void;
  /** On a ramp test's ramp, this ends the ramp. */
  skip(): void;
  extend(): void;
  setErg(isOn: boolean): void;
  stop(): void;
}

interface Dependencies {
  recording: RecordingService;
  feedback: Feedback;
  publish(state: { workout: LiveWorkout | null }): void;
}

interface Playing {
  rideId: string;
  player: Player;
  guidance: Guidance;
  steersTrainer: boolean;
}

/** It only ever improves, so a sensor that drops out for a moment does not change the targets. */
function guidanceNow(soFar: Guidance, { powerW, heartRate, setup }: RideSnapshot): Guidance {
  if (soFar === 'power' || (powerW && setup.type !== 'ebike')) return 'power';
  return heartRate ? 'heart_rate' : soFar;
}

export function createWorkoutSession({ recording, feedback, publish }: Dependencies): WorkoutSession {
  const ergChanges = createEmitter<number | null>();
  let playing: Playing | null = null;
  let ergWatts: number | null = null;

  const keptAdjustments = (): Adjustments =>
    adjustmentsSchema.catch(AS_WRITTEN).parse(recording.kept(CHECKPOINT_KEY));

  function show(next: Playing | null): void {
    const before = playing;
    playing = next;
    if (next && before?.rideId === next.rideId && before.player.adjustments !== next.player.adjustments) {
      recording.keep(CHECKPOINT_KEY, next.player.adjustments);
    }
    const workout = next && { ...viewOf(next.player, next.steersTrainer), guidance: next.guidance };
    const previousWatts = ergWatts;
    ergWatts = workout?.ergWatts ?? null;
    publish({ workout });
    if (ergWatts !== previousWatts) ergChanges.emit(ergWatts);
  }

  function follow(ride: RideSnapshot | null): void {
    if (!ride?.setup.workout) {
      if (playing) show(null);
      return;
    }
    const { id, kind, isPowerFree, workout } = ride.setup;
    const timerS = Math.floor(ride.timerS);
    if (playing?.rideId !== id) {
      const steersTrainer = kind === 'indoor' && !isPowerFree;
      const player = startPlayer(workout, keptAdjustments(), timerS);
      const expectsPower = steersTrainer && (workout.guidance ?? 'power') === 'power';
      playing = { rideId: id, player, steersTrainer, guidance: expectsPower ? 'power' : 'effort' };
    }
    const tick = { timerS, isRiding: ride.status === 'riding', powerW: ride.powerW, cadence: ride.cadence };
    const { player, cue } = advance(playing.player, tick);
    show({ ...playing, player, guidance: guidanceNow(playing.guidance, ride) });
    if (cue) feedback.cue(cue);
  }

  function send(order: PlayerCommand): void {
    if (playing) show({ ...playing, player: command(playing.player, order) });
  }

  recording.describeWorkoutWith((plan, timerS) => planAsRidden(plan, keptAdjustments(), timerS));
  follow(recording.snapshot());

  return {
    ergWatts: () => ergWatts,
    onErgWatts: ergChanges.subscribe,
    changeIntensity: (byPct) => send({ type: 'intensity', byPct }),
    skip: () => send({ type: 'skip' }),
    extend: () => send({ type: 'extend' }),
    setErg: (isOn) => send({ type: 'erg', isOn }),
    stop: recording.onSnapshot(follow),
  };
}
