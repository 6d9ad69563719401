import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useApp } from '../useApp';
import { useFormat } from '../usePreferences';
import { describeOpenLap } from './describeOpenLap';

export interface RideControls {
  lap(): void;
  togglePause(): void;
  resume(): void;
  stayPaused(): void;
  setEnduro(isEnduro: boolean): void;
  /** Opens the confirmation, on whichever screen is showing. */
  askToEnd(): void;
  keepRiding(): void;
  end(): void;
}

/** What buttons and keys do to the ride. The handlers keep their identity, and do nothing without a ride. */
export function useRideControls(): RideControls {
  const { recording, endPrompt, notify } = useApp();
  const format = useFormat();
  return useMemo(() => {
    const status = (): string | undefined => recording.snapshot()?.status;
    return {
      lap() {
        const before = recording.snapshot();
        recording.lap();
        if (!before || recording.snapshot()?.laps.length === before.laps.length) return;
        const { title, time, distance } = describeOpenLap(before, format);
        notify({ kind: 'success', title: [title, time, distance].filter(Boolean).join(' · ') });
      },
      resume: recording.resume,
      stayPaused: recording.stayPaused,
      setEnduro: recording.setEnduro,
      togglePause: () => (status() === 'paused' ? recording.resume() : recording.pause()),
      askToEnd: () => endPrompt.setState({ isOpen: status() === 'riding' || status() === 'paused' }),
      keepRiding: () => endPrompt.setState({ isOpen: false }),
      end() {
        endPrompt.setState({ isOpen: false });
        recording.end();
      },
    };
  }, [endPrompt, format, notify, recording]);
}

export const useIsAskedToEnd = (): boolean => useStore(useApp().endPrompt, ({ isOpen }) => isOpen);
