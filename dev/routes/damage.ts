import fc, { type Arbitrary } from 'fast-check';

/** Copies of a file with bytes overwritten, a stretch missing, or the end cut off. */
export function damaged(original: Uint8Array): Arbitrary<Uint8Array> {
  const place = fc.noBias(fc.nat(original.length - 1));
  return fc.oneof(
    place.map((end) => original.subarray(0, end)),
    fc
      .tuple(place, fc.integer({ min: 1, max: 200 }))
      .map(([start, length]) => original.filter((_, index) => index < start || index >= start + length)),
    fc.array(fc.tuple(place, fc.nat(255)), { minLength: 1, maxLength: 4 }).map((changes) => {
      const copy = new Uint8Array(original);
      for (const [index, value] of changes) copy[index] = value;
      return copy;
    }),
  );
}
