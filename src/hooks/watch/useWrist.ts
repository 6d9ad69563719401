import { useEffect, useEffectEvent, useMemo } from 'react';
import { useStore } from 'zustand';
import type { WetModeState } from '../../services/watch/wetMode';
import { useApp } from '../useApp';

/** Hears the crown, except while turning it unlocks Wet Mode. */
export function useCrown(onTurn: (points: number) => void): void {
  const { onCrown } = useApp();
  const hear = useEffectEvent(onTurn);
  useEffect(() => onCrown((points) => hear(points)), [onCrown]);
}

/** Without `onBack`, Back leaves the app. */
export function useBack(onBack?: () => void): void {
  const { wristControls } = useApp().ports;
  const isTaken = onBack !== undefined;
  const hear = useEffectEvent(() => onBack?.());
  useEffect(() => (isTaken ? wristControls?.onBack(() => hear()) : undefined), [isTaken, wristControls]);
}

export function useWetMode(): WetModeState & { hasCrown: boolean; start(): void } {
  const { wetMode, startWetMode, ports } = useApp();
  const hasCrown = useMemo(() => ports.wristControls?.hasCrown() ?? false, [ports]);
  return { ...useStore(wetMode), hasCrown, start: startWetMode };
}

export const useIsWet = (): boolean => useStore(useApp().wetMode, ({ isOn }) => isOn);
