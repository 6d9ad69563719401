import { shallow } from 'zustand/vanilla/shallow';
import { readingsFrom } from '../../domain/bluetooth/sources';
import type { Sensors, Trainer, TrainerStatus } from '../../ports/trainer';
import { createEmitter } from '../../utils/emitter';
import type { Fleet, Member } from './fleet';
import type { Timers } from './timing';
import type { TrainerControl } from './trainerControl';

interface Dependencies {
  fleet: Fleet;
  control: TrainerControl;
  sensors: Sensors;
  timers: Timers;
}

export function createTrainerService({ fleet, control, sensors, timers }: Dependencies): Trainer {
  const statuses = createEmitter<TrainerStatus>();
  const findTrainer = (): Member | undefined => fleet.members().find(({ role }) => role === 'trainer');

  function statusNow(): TrainerStatus {
    const trainer = findTrainer();
    return { link: trainer?.link ?? 'unpaired', name: trainer?.name ?? null, ...control.state() };
  }

  let status = statusNow();
  function announce(): void {
    const newest = statusNow();
    if (shallow(newest, status)) return;
    status = newest;
    statuses.emit(status);
  }

  control.onChange(announce);
  fleet.onEvent((event) => {
    if (event !== 'tick') return announce();
    const trainer = findTrainer();
    if (trainer)
      control.comparePower(readingsFrom([trainer], timers.monotonic()).powerW, sensors.current().powerW);
  });

  return {
    status: () => status,
    onStatus: statuses.subscribe,
    setTarget: control.setTarget,
    retryControl: control.retryControl,
  };
}
