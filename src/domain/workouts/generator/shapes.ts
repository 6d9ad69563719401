import type { workoutNames } from '../../../i18n/en/workouts';
import type { FtpBand } from './steps';

/** The lengths of a session's efforts, in seconds. */
export type Dose = readonly number[];

export interface IntervalShape {
  name: keyof typeof workoutNames.intervals;
  /** The band of the efforts that are too long to be taken from the curve. */
  band: FtpBand;
  /** Shares of FTP at level 0. Each is one equal part of an effort. */
  shares(effortS: number): readonly number[];
  restS(effortS: number): number;
  /** From least work to most. */
  doses: readonly Dose[];
  /** The largest dose that level 0 takes, however much time there is. */
  usualDose: number;
}

const repeats = (count: number, seconds: number): Dose => new Array<number>(count).fill(seconds);
const sets = (...pairs: [count: number, minutes: number][]): Dose[] =>
  pairs.map(([count, minutes]) => repeats(count, minutes * 60));
const ladders = (...lists: number[][]): Dose[] => lists.map((list) => list.map((minutes) => minutes * 60));
const twoUpTo = (most: number, seconds: number): Dose[] =>
  Array.from({ length: most - 1 }, (_, index) => repeats(index + 2, seconds));

const steadyRestS = (effortS: number): number => (effortS <= 360 ? 120 : effortS <= 600 ? 180 : 300);
const OVER_UNDER_PART_S = 180;

export type IntervalPurpose = 'tempo' | 'threshold' | 'vo2' | 'anaerobic' | 'openers';

// prettier-ignore
export const INTERVAL_SHAPES: Record<IntervalPurpose, readonly IntervalShape[]> = {
  tempo: [
    {
      name: 'tempo', band: 'tempo', shares: () => [0.81], restS: steadyRestS, usualDose: 7,
      doses: sets([1, 10], [2, 8], [2, 10], [2, 12], [2, 15], [3, 12], [2, 20], [3, 15], [2, 25], [3, 20], [3, 25], [3, 30]),
    },
    {
      name: 'sweetSpot', band: 'tempo', shares: () => [0.86], restS: steadyRestS, usualDose: 6,
      doses: sets([2, 5], [3, 5], [3, 6], [3, 8], [3, 10], [3, 12], [4, 10], [3, 15], [4, 12], [3, 18], [3, 20]),
    },
    {
      name: 'tempoClimbs', band: 'tempo', shares: () => [0.78, 0.82, 0.86], restS: steadyRestS, usualDose: 5,
      doses: sets([1, 9], [1, 12], [2, 9], [2, 12], [2, 15], [3, 12], [3, 15], [3, 18], [4, 15], [4, 18]),
    },
  ],
  threshold: [
    {
      name: 'threshold', band: 'threshold', shares: () => [0.96], restS: steadyRestS, usualDose: 5,
      doses: sets([2, 5], [3, 5], [3, 6], [3, 8], [3, 10], [3, 12], [2, 20], [3, 15], [4, 12], [3, 18]),
    },
    {
      name: 'overUnders', band: 'threshold', restS: steadyRestS, usualDose: 5,
      shares: (effortS) => Array.from({ length: effortS / OVER_UNDER_PART_S }, (_, part) => (part % 2 ? 1.04 : 0.92)),
      doses: sets([1, 9], [1, 12], [2, 9], [2, 12], [3, 9], [2, 15], [3, 12], [3, 15], [4, 12], [3, 18]),
    },
    {
      name: 'thresholdLadder', band: 'threshold', shares: () => [0.97], restS: steadyRestS, usualDose: 5,
      doses: ladders([6, 4], [6, 5, 4], [8, 6, 4], [10, 8, 6], [12, 10, 8], [15, 12, 8], [15, 12, 8, 5], [20, 15, 10], [20, 15, 10, 5]),
    },
  ],
  vo2: [
    {
      name: 'vo2', band: 'vo2', shares: () => [1.13], restS: () => 180, usualDose: 3,
      doses: twoUpTo(8, 180),
    },
    {
      name: 'longVo2', band: 'vo2', shares: () => [1.09], restS: (effortS) => effortS, usualDose: 2,
      doses: sets([2, 4], [3, 4], [4, 4], [4, 5], [6, 4], [5, 5], [6, 5]),
    },
    {
      name: 'vo2Pyramid', band: 'vo2', shares: () => [1.1], restS: (effortS) => effortS, usualDose: 3,
      doses: ladders([3, 4], [3, 4, 3], [3, 4, 4, 3], [3, 4, 5, 4, 3], [3, 4, 5, 5, 4, 3], [3, 4, 5, 6, 5, 4, 3]),
    },
  ],
  anaerobic: [
    { name: 'attacks', band: 'vo2', shares: () => [], restS: () => 300, usualDose: 3, doses: twoUpTo(9, 60) },
    { name: 'kickers', band: 'vo2', shares: () => [], restS: () => 300, usualDose: 4, doses: twoUpTo(10, 30) },
    { name: 'sprints', band: 'vo2', shares: () => [], restS: () => 300, usualDose: 4, doses: twoUpTo(10, 15) },
  ],
  openers: [
    {
      name: 'sharpOpeners', band: 'threshold', shares: () => [0.98], restS: () => 300, usualDose: 2,
      doses: [[180, 15], [180, 15, 15], [180, 15, 15, 15]],
    },
    {
      name: 'steadyOpeners', band: 'threshold', shares: () => [0.98], restS: () => 240, usualDose: 1,
      doses: twoUpTo(3, 180),
    },
  ],
};
