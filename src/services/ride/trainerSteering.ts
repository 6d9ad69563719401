import type { Trainer, TrainerTarget } from '../../ports/trainer';
import type { Unsubscribe } from '../../utils/emitter';
import type { RecordingService, RideSnapshot } from '../recording/recordingTypes';

interface SteeringParts {
  recording: RecordingService;
  trainer: Trainer;
  workoutSession: { ergWatts(): number | null; onErgWatts(listener: () => void): Unsubscribe };
}

/** A simulation command would take a trainer out of ERG, so a workout's watts leave the road out altogether. */
function targetFor(ride: RideSnapshot | null, ergWatts: number | null): TrainerTarget {
  if (ride?.status !== 'riding' || !ride.indoor) return { mode: 'released' };
  if (ergWatts !== null) return { mode: 'erg', watts: ergWatts };
  return { mode: 'simulation', gradePct: ride.indoor.gradePct, surface: ride.indoor.surface };
}

/** Keeps the trainer on the ride's road or workout, whichever screen is open. The trainer paces the writes. */
export function steerTrainer({ recording, trainer, workoutSession }: SteeringParts): Unsubscribe {
  const steer = (): void => trainer.setTarget(targetFor(recording.snapshot(), workoutSession.ergWatts()));
  const stops = [recording.onSnapshot(steer), workoutSession.onErgWatts(steer)];
  return () => stops.forEach((stop) => stop());
}
