import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';

export interface Expectation {
  value?: unknown;
  min?: number | string;
  max?: number | string;
  any_of?: unknown[];
  unchecked?: boolean;
}

export interface CorpusEntry {
  file: string;
  format: string;
  info: Record<string, unknown>;
  expect: Record<string, Expectation>;
}

/** One checked file, and what was wrong with it. */
export interface Verdict {
  name: string;
  faults: string[];
}

/** Checks one folder of the corpus. */
export type CorpusCheck = (folder: string) => Promise<Verdict[]>;

function meets(actual: unknown, { value, min, max, any_of: anyOf, unchecked }: Expectation): boolean {
  if (unchecked) return true;
  if (anyOf) return anyOf.some((allowed) => isDeepStrictEqual(actual, allowed));
  if (min === undefined || max === undefined) return isDeepStrictEqual(actual, value);
  return typeof actual === typeof min && (actual as typeof min) >= min && (actual as typeof max) <= max;
}

/** Compares each of `figures` that the entry has an expectation for. */
export function faultsIn(figures: Record<string, unknown>, { expect }: CorpusEntry): string[] {
  return Object.entries(figures)
    .filter(([name, actual]) => name in expect && !meets(actual, expect[name]))
    .map(([name, actual]) => {
      const { value, min, max, any_of: anyOf } = expect[name];
      return `${name} is ${JSON.stringify(actual)}, not ${min === undefined ? JSON.stringify(anyOf ?? value) : `${min} to ${max}`}`;
    });
}

/** Runs `faultsOf` on each file that the folder's expected.json lists. */
export async function checkEntries(
  folder: string,
  faultsOf: (path: string, entry: CorpusEntry) => Promise<string[]>,
): Promise<Verdict[]> {
  const { files } = JSON.parse(readFileSync(join(folder, 'expected.json'), 'utf8')) as {
    files: CorpusEntry[];
  };
  const verdicts: Verdict[] = [];
  for (const entry of files) {
    const faults = await faultsOf(join(folder, entry.file), entry).catch((error: Error) => [
      `threw ${error.message}`,
    ]);
    verdicts.push({ name: entry.file, faults });
  }
  return verdicts;
}
