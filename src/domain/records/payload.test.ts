import fc from 'fast-check';
import { packColumns } from '../columns';
import { compressPayload, expandPayload, joinPayload, splitPayload } from './payload';

const packed = fc
  .tuple(
    fc.array(fc.constantFrom(Uint8Array, Uint16Array, Uint32Array, Int32Array), { minLength: 1 }),
    fc.array(fc.integer(), { maxLength: 200, size: 'max' }),
    fc.integer(),
  )
  .map(([types, noise, slope]) =>
    packColumns(
      types.map((Type, index) => Type.from(noise, (value, row) => (index % 2 ? value : row * slope))),
    ),
  );

test('compressing and splitting lose nothing, whatever the values', () => {
  fc.assert(
    fc.property(packed, (bytes) => {
      const pieces = splitPayload(bytes, 500).map((piece) => expandPayload(compressPayload(piece)));
      expect(Buffer.compare(joinPayload(pieces), bytes)).toBe(0);
    }),
    { seed: 8, numRuns: 150 },
  );
});

test('a payload that is cut off or from a newer release is refused', () => {
  const compressed = compressPayload(packColumns([Uint16Array.from({ length: 40 }, (_, row) => row ** 3)]));
  for (let length = 0; length < compressed.length; length++) {
    expect(() => expandPayload(compressed.slice(0, length))).toThrow('errors.damagedData');
  }
  expect(() => expandPayload(compressed.with(0, 2))).toThrow('errors.newerData');
});
