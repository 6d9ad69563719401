import { randomLcg, randomNormal } from 'd3-random';

export interface SeededRandom {
  /** From `low` up to `high`; 0 to 1 by default. */
  uniform(low?: number, high?: number): number;
  normal(deviation?: number): number;
}

/** The same numbers for the same seed, for stand-ins, sample data, tests and benchmarks. */
export function seededRandom(seed: number): SeededRandom {
  const source = randomLcg(seed);
  const standardNormal = randomNormal.source(source)();
  // Neighbouring seeds start out alike.
  for (let draw = 0; draw < 8; draw++) source();
  return {
    uniform: (low = 0, high = 1) => low + source() * (high - low),
    normal: (deviation = 1) => standardNormal() * deviation,
  };
}
