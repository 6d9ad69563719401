import { join } from 'node:path';
import { resultOf, vectorsIn } from '../inspect/packets';
import type { CorpusCheck } from './expectations';

const TOLERANCE = 1e-6;

function matches(actual: unknown, expected: unknown): boolean {
  if (typeof actual === 'number' && typeof expected === 'number')
    return Math.abs(actual - expected) <= TOLERANCE;
  if (!(actual instanceof Object && expected instanceof Object)) return actual === expected;
  return Object.keys({ ...actual, ...expected }).every((key) =>
    matches(Reflect.get(actual, key), Reflect.get(expected, key)),
  );
}

export const check: CorpusCheck = async (folder) =>
  vectorsIn(join(folder, 'vectors.json')).map((vector) => {
    const actual = resultOf(vector);
    const expected = vector.direction === 'decode' ? vector.value : vector.hex;
    return {
      name: `${vector.id} ${vector.codec}`,
      faults: matches(actual, expected)
        ? []
        : [`gives ${JSON.stringify(actual)}, not ${JSON.stringify(expected)}`],
    };
  });
