import { createStore, type StoreApi } from 'zustand/vanilla';
import { clamp } from '../utils/numbers';

const SPEEDS = [1, 10, 30, 120, 600];
const USUAL_REPLAY_S = 90;

/** The one cursor of a ride's map, scrubber and charts. */
export interface Replay {
  /** Timer seconds, with a fraction while playing. */
  positionS: number;
  lastS: number;
  isPlaying: boolean;
  speed: number;
  seek(positionS: number): void;
  /** Moves on by that much real time. */
  advance(elapsedMs: number): void;
  playOrPause(): void;
  nextSpeed(): void;
}

export type ReplayStore = StoreApi<Replay>;

export function createReplayStore(rowCount: number): ReplayStore {
  const lastS = Math.max(0, rowCount - 1);
  return createStore<Replay>((set) => ({
    lastS,
    positionS: 0,
    isPlaying: false,
    speed: SPEEDS.find((speed) => speed * USUAL_REPLAY_S >= lastS) ?? SPEEDS[SPEEDS.length - 1],
    seek: (positionS) => set({ positionS: clamp(positionS, 0, lastS) }),
    advance: (elapsedMs) =>
      set(({ positionS, speed, isPlaying }) => {
        const reachedS = Math.min(lastS, positionS + (speed * elapsedMs) / 1000);
        return isPlaying ? { positionS: reachedS, isPlaying: reachedS < lastS } : {};
      }),
    playOrPause: () =>
      set(({ positionS, isPlaying }) => ({
        isPlaying: !isPlaying,
        positionS: !isPlaying && positionS >= lastS ? 0 : positionS,
      })),
    nextSpeed: () => set(({ speed }) => ({ speed: SPEEDS[(SPEEDS.indexOf(speed) + 1) % SPEEDS.length] })),
  }));
}
