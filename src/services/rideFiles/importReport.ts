import { sum } from '../../utils/numbers';
import { Refusal } from '../../utils/refusal';

/** How many, and the names of the first few. */
export interface FileTally {
  count: number;
  names: string[];
}

export interface ImportReport {
  added: FileTally;
  /** Added beside another device's recording of the same outing. Only one of the two counts. */
  overlapping: FileTally;
  /** Added as far as the file goes. These are also among the added or the overlapping. */
  unfinished: FileTally;
  alreadyThere: FileTally;
  /** By reason. */
  skipped: (FileTally & { error: unknown })[];
  otherFileCount: number;
}

const NAMES_KEPT = 50;
const NO_FILES: FileTally = { count: 0, names: [] };

export const EMPTY_REPORT: ImportReport = {
  added: NO_FILES,
  overlapping: NO_FILES,
  unfinished: NO_FILES,
  alreadyThere: NO_FILES,
  skipped: [],
  otherFileCount: 0,
};

export function withFile({ count, names }: FileTally, name: string): FileTally {
  return { count: count + 1, names: count < NAMES_KEPT ? [...names, name] : names };
}

const reasonOf = (error: unknown): string =>
  error instanceof Refusal ? error.key + JSON.stringify(error.values) : String(error);

export function withSkipped(
  skipped: ImportReport['skipped'],
  name: string,
  error: unknown,
): ImportReport['skipped'] {
  const group = skipped.find((known) => reasonOf(known.error) === reasonOf(error));
  const grown = { ...withFile(group ?? NO_FILES, name), error };
  return group ? skipped.map((known) => (known === group ? grown : known)) : [...skipped, grown];
}

export function countsIn(report: ImportReport): Record<'added' | 'alreadyThere' | 'skipped', number> {
  return {
    added: report.added.count + report.overlapping.count,
    alreadyThere: report.alreadyThere.count,
    skipped: sum(report.skipped.map(({ count }) => count)),
  };
}
