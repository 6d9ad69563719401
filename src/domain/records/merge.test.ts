import fc from 'fast-check';
import { isSameVersion, mergeVersions as merge } from './merge';
import { restamp } from './versions';

const stamp = fc.tuple(fc.integer({ min: 0, max: 3 }), fc.constantFrom('phone', 'tv'));
const name = fc.constantFrom('status', 'name', 'laps', 'addedLater');
const value = fc.constantFrom('done', 'pending', 1, null, [{ index: 0, label: 'stage' }]);
const version = fc.record({
  type: fc.constant('delivery'),
  id: fc.constant('id'),
  fields: fc.option(fc.dictionary(name, value)),
  stamps: fc.record({ created: stamp, fields: fc.dictionary(name, stamp) }),
});

const made = (type, fields) => ({ type, id: 'id', fields, stamps: { created: [100, 'phone'], fields: {} } });
const edited = (before, changes, at) => ({
  ...before,
  fields: { ...before.fields, ...changes },
  stamps: restamp(before.stamps, Object.keys(changes), at),
});

test('merging is commutative, associative and idempotent, byte for byte', () => {
  const text = JSON.stringify;
  fc.assert(
    fc.property(version, version, version, (a, b, c) => {
      expect(text(merge(a, b))).toBe(text(merge(b, a)));
      expect(text(merge(merge(a, b), c))).toBe(text(merge(a, merge(b, c))));
      expect(text(merge(merge(a, b), b))).toBe(text(merge(a, b)));
      expect(isSameVersion(merge(a, a), a)).toBe(true);
      expect(isSameVersion(a, b)).toBe(text(merge(a, a)) === text(merge(b, b)));
    }),
    { seed: 8, numRuns: 2000 },
  );
});

test('edits of different fields both survive, and an edit beats what it saw even from a slow clock', () => {
  const bike = made('bike', { name: 'Old', archived: false });
  const renamed = edited(bike, { name: 'From the future' }, [9e12, 'phone']);
  const corrected = edited(renamed, { name: 'Corrected' }, [5, 'tv']);
  const archived = edited(bike, { archived: true }, [200, 'tablet']);
  expect(merge(merge(renamed, archived), corrected).fields).toEqual({ name: 'Corrected', archived: true });
});

test('a delete beats a later edit, and a delivery that is done stays done with its receipt', () => {
  const pending = made('delivery', { status: 'pending', remoteId: null });
  const done = edited(pending, { status: 'done', remoteId: '7' }, [200, 'phone']);
  expect(merge(done, edited(pending, { status: 'failed', remoteId: null }, [900, 'tv'])).fields).toEqual(
    done.fields,
  );
  expect(merge(done, made('delivery', null)).fields).toBeNull();
});
