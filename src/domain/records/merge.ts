import { stampOf, type RecordVersion, type Stamp, type Stamps } from './versions';

const compareText = (one: string, other: string): number => (one < other ? -1 : one > other ? 1 : 0);

const compareStamps = (one: Stamp, other: Stamp): number =>
  one[0] - other[0] || compareText(one[1], other[1]);

function withSortedKeys(_key: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  return Object.fromEntries(Object.entries(value).sort(([one], [other]) => compareText(one, other)));
}

const compareValues = (one: unknown, other: unknown): number =>
  one === other ? 0 : compareText(JSON.stringify(one, withSortedKeys), JSON.stringify(other, withSortedKeys));

/** A version of higher finality wins whole, whatever its stamps. */
function finality({ type, fields }: RecordVersion): number {
  if (!fields) return 2;
  return type === 'delivery' && fields.status === 'done' ? 1 : 0;
}

function latestWrite(versions: RecordVersion[], field: string): { stamp: Stamp; value: unknown } {
  return versions
    .flatMap(({ fields, stamps }) =>
      fields && Object.hasOwn(fields, field) ? [{ stamp: stampOf(stamps, field), value: fields[field] }] : [],
    )
    .reduce((best, write) =>
      (compareStamps(write.stamp, best.stamp) || compareValues(write.value, best.value)) > 0 ? write : best,
    );
}

/**
 * Joins two versions of one record. Order, grouping and repetition make no difference, so devices that
 * have seen the same versions agree. Each field, known to this release or not, takes its latest write.
 */
export function mergeVersions(one: RecordVersion, other: RecordVersion): RecordVersion {
  const highest = Math.max(finality(one), finality(other));
  const contenders = [one, other].filter((version) => finality(version) === highest);
  const created = contenders
    .map(({ stamps }) => stamps.created)
    .reduce((best, stamp) => (compareStamps(stamp, best) > 0 ? stamp : best));
  const names = new Set(contenders.flatMap(({ fields }) => Object.keys(fields ?? {})));
  const writes = [...names].sort().map((name) => ({ name, ...latestWrite(contenders, name) }));
  const edits = writes.filter(({ stamp }) => compareStamps(stamp, created) !== 0);
  const stamps: Stamps = {
    created,
    fields: Object.fromEntries(edits.map(({ name, stamp }) => [name, stamp])),
  };
  const fields = contenders[0].fields && Object.fromEntries(writes.map(({ name, value }) => [name, value]));
  return { type: one.type, id: one.id, fields, stamps };
}

/** Whether two versions of one record hold the same values under the same stamps. */
export function isSameVersion(one: RecordVersion, other: RecordVersion): boolean {
  if (compareStamps(one.stamps.created, other.stamps.created) !== 0) return false;
  const [fields, otherFields] = [one.fields, other.fields];
  if (!fields || !otherFields) return fields === otherFields;
  const names = Object.keys(fields);
  return (
    names.length === Object.keys(otherFields).length &&
    names.every(
      (name) =>
        Object.hasOwn(otherFields, name) &&
        compareStamps(stampOf(one.stamps, name), stampOf(other.stamps, name)) === 0 &&
        compareValues(fields[name], otherFields[name]) === 0,
    )
  );
}
