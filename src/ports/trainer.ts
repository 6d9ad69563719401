import type { Place, SensorReadings, TrainerStatus, TrainerTarget } from '../domain/bluetooth/vocabulary';
import type { Unsubscribe } from '../utils/emitter';

export type { SensorReadings, TrainerStatus, TrainerTarget };

export interface Trainer {
  /**
   * Call it as often as you like, with the road's true grade. The newest target wins, goes out at most
   * every 2 s, and is sent again after a reconnect.
   */
  setTarget(target: TrainerTarget): void;
  status(): TrainerStatus;
  onStatus(listener: (status: TrainerStatus) => void): Unsubscribe;
  /** Asks for control again, after a problem. */
  retryControl(): void;
}

export interface Sensors {
  /** Each figure from its chosen source. */
  current(): SensorReadings;
  /** Called for every packet of ride data, which also arrives while a locked phone's timers stand still. */
  onReading(listener: (readings: SensorReadings) => void): Unsubscribe;
  /** For a ride: keeps paired devices connected until the result is called. Outdoors, the trainer is left alone. */
  engage(place: Place): Unsubscribe;
}
