import { useEffect } from 'react';
import type { Figure, TrainerStatus } from '../../domain/bluetooth/vocabulary';
import { useApp } from '../useApp';

/** Keeps paired devices connected while the screen is mounted. */
export function useEngagedSensors(place: 'indoor' | 'outdoor'): void {
  const { sensors } = useApp();
  useEffect(() => sensors.engage(place), [sensors, place]);
}

export function useTrainerStatus(): TrainerStatus {
  return useApp().trainer.status();
}

export function useReading(figure: Figure): number | null {
  return useApp().sensors.current()[figure];
}

export function useRadioAccess(): 'ready' | 'unasked' | 'off' | 'denied' | 'unsupported' {
  return useApp().ports.radio ? 'ready' : 'unsupported';
}
