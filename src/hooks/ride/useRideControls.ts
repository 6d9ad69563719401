import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useApp } from '../useApp';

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
  const { recording, endPrompt } = useApp();
  return useMemo(() => {
    const status = (): string | undefined => recording.snapshot()?.status;
    return {
      lap: recording.lap,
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
  }, [endPrompt, recording]);
}

export const useIsAskedToEnd = (): boolean => useStore(useApp().endPrompt, ({ isOpen }) => isOpen);
