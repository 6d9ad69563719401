import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { createReplayStore, type ReplayStore } from '../../store/replayStore';

const FRAME_MS = 40;
// Frames stop while the app is in the background, and the replay should not leap on its return.
const LONGEST_FRAME_MS = 500;

/** Only the parts that select from the store repaint as it plays. */
export function useReplay(rowCount: number): ReplayStore {
  const replay = useMemo(() => createReplayStore(rowCount), [rowCount]);
  const isPlaying = useStore(replay, (state) => state.isPlaying);
  const isInView = useIsFocused();

  useEffect(() => {
    if (!isPlaying || !isInView) return;
    let drawnMs: number | undefined;
    let frame = requestAnimationFrame(function step(nowMs) {
      frame = requestAnimationFrame(step);
      drawnMs ??= nowMs;
      if (nowMs - drawnMs < FRAME_MS) return;
      replay.getState().advance(Math.min(LONGEST_FRAME_MS, nowMs - drawnMs));
      drawnMs = nowMs;
    });
    return () => cancelAnimationFrame(frame);
  }, [replay, isPlaying, isInView]);

  return replay;
}

export const useReplayRow = (replay: ReplayStore): number =>
  useStore(replay, ({ positionS }) => Math.round(positionS));
