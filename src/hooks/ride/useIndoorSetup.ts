import { useState } from 'react';
import type { DeviceRole } from '../../domain/bluetooth/vocabulary';
import { useEngagedSensors, useLiveSensors, useRadioAccess, useTrainerStatus } from '../sensors/useSensors';
import { useAction } from '../useAction';
import { useApp } from '../useApp';
import { useRidePlan, type RidePlan } from './useRidePlan';

// A power meter or a speed sensor makes a ride of a trainer that has no radio.
const MOVERS: (DeviceRole | null)[] = ['trainer', 'powerMeter', 'speedCadence'];

export interface IndoorSetup {
  plan: RidePlan;
  /** Only a power-free ride is possible. */
  noBluetooth: boolean;
  isRadioOff: boolean;
  trainerState: 'unpaired' | 'connecting' | 'connected';
  isStarting: boolean;
  /** Start found nothing to ride on, so the pairing sheet is open. */
  isPairing: boolean;
  start(): void;
  startPowerFree(): void;
  /** Goes on with the start if the rider connected something. */
  finishPairing(): void;
}

export function useIndoorSetup(): IndoorSetup {
  const { recording } = useApp();
  const plan = useRidePlan();
  const access = useRadioAccess();
  const { link } = useTrainerStatus();
  const hasEquipment = useLiveSensors(({ devices }) => devices.some(({ role }) => MOVERS.includes(role)));
  const [isPairing, setPairing] = useState(false);
  const begin = useAction((isPowerFree: boolean) => {
    setPairing(false);
    return recording.start({ kind: 'indoor', ...plan.choices, isPowerFree });
  });
  useEngagedSensors('indoor');

  return {
    plan,
    isPairing,
    noBluetooth: access === 'denied' || access === 'unsupported',
    isRadioOff: access === 'off',
    trainerState: link === 'unpaired' || link === 'connected' ? link : 'connecting',
    isStarting: begin.busy,
    start: () => (hasEquipment ? begin.run(false) : setPairing(true)),
    startPowerFree: () => begin.run(true),
    finishPairing: () => (hasEquipment ? begin.run(false) : setPairing(false)),
  };
}
