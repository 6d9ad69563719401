import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { Figure, Place, RadioAccess, TrainerStatus } from '../../domain/bluetooth/vocabulary';
import type { LiveSensors } from '../../store/sensorStore';
import { useApp } from '../useApp';

export function useLiveSensors<Selected>(select: (live: LiveSensors) => Selected): Selected {
  return useStore(useApp().liveSensors, select);
}

/** Keeps paired devices connected while the screen is mounted. */
export function useEngagedSensors(place: Place): void {
  const { sensorPairing } = useApp();
  useEffect(() => sensorPairing.hold(place), [sensorPairing, place]);
}

export const useTrainerStatus = (): TrainerStatus => useLiveSensors(({ trainer }) => trainer);

export const useRetryControl = (): (() => void) => useApp().trainer.retryControl;

export const useReading = (figure: Figure): number | null =>
  useLiveSensors(({ readings }) => readings[figure]);

export function useRadioAccess(): RadioAccess {
  const { sensorPairing, report } = useApp();
  useEffect(() => void sensorPairing.checkAccess().catch(report), [sensorPairing, report]);
  return useLiveSensors(({ access }) => access);
}
