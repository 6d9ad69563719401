import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { createReplayStore, type ReplayStore } from '../../store/replayStore';
import { useApp } from '../useApp';

const FRAME_MS = 40;
// The replay should not leap after a stall.
const LONGEST_FRAME_MS = 500;

/** Only the parts that select from the store repaint as it plays. */
export function useReplay(rowCount: number): ReplayStore {
  const replay = useMemo(() => createReplayStore(rowCount), [rowCount]);
  const isPlaying = useStore(replay, (state) => state.isPlaying);
  const isInView = useIsFocused();
  const { device } = useApp().ports;

  // In the background iOS fires frames as fast as it can.
  useEffect(() => device.onForegroundChange(() => replay.setState({ isPlaying: false })), [device, replay]);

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
