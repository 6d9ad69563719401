import { useState } from 'react';
import { useEngagedSensors, useRadioAccess, useTrainerStatus } from '../sensors/useSensors';
import { useAction } from '../useAction';
import { useApp } from '../useApp';
import { useRidePlan, type RidePlan } from './useRidePlan';

export interface IndoorSetup {
  plan: RidePlan;
  /** Why only a power-free ride is possible. */
  noBluetooth: 'denied' | 'unsupported' | null;
  trainerState: 'unpaired' | 'connecting' | 'connected';
  isStarting: boolean;
  /** Start found nothing to ride on, so the pairing sheet is open. */
  isPairing: boolean;
  start(): void;
  startPowerFree(): void;
  /** Goes on with the start if the rider connected something. */
  finishPairing(): void;
  openSettings?(): unknown;
}

export function useIndoorSetup(): IndoorSetup {
  const { recording, sensors, trainer, ports } = useApp();
  const plan = useRidePlan();
  const access = useRadioAccess();
  const { link } = useTrainerStatus();
  const [isPairing, setPairing] = useState(false);
  const begin = useAction((isPowerFree: boolean) => {
    setPairing(false);
    return recording.start({ kind: 'indoor', ...plan.choices, isPowerFree });
  });
  useEngagedSensors('indoor');

  // A power meter or a speed sensor makes a ride of a trainer that has no radio.
  function hasEquipment(): boolean {
    const { powerW, wheelSpeedMs } = sensors.current();
    return trainer.status().link !== 'unpaired' || powerW !== null || wheelSpeedMs !== null;
  }

  return {
    plan,
    isPairing,
    noBluetooth: access === 'denied' || access === 'unsupported' ? access : null,
    trainerState: link === 'unpaired' || link === 'connected' ? link : 'connecting',
    isStarting: begin.busy,
    start: () => (hasEquipment() ? begin.run(false) : setPairing(true)),
    startPowerFree: () => begin.run(true),
    finishPairing: () => (hasEquipment() ? begin.run(false) : setPairing(false)),
    openSettings: ports.device.openSettings,
  };
}
