import { createSampleBuilder, packSamples, sampleAt, samplesFrom, unpackSamples } from './samples';

test('packed samples keep every reading, and tell zero from missing', () => {
  const full = {
    timeS: 7,
    trackBreak: true,
    powerW: 47_140,
    heartRate: 151,
    cadence: 88,
    speedMs: 8.25,
    distanceM: 1234.5,
    elevationM: -12.3,
    lat: -33.865143,
    lon: 151.2099,
  };
  const samples = unpackSamples(packSamples(samplesFrom([{ timeS: 0, powerW: 0, speedMs: NaN }, full])));
  expect(sampleAt(samples, 0)).toMatchObject({ powerW: 0, heartRate: null, speedMs: null, lat: null });
  expect(sampleAt(samples, 1)).toEqual(full);
});

test('a blob reads the same at any offset in its buffer', () => {
  const builder = createSampleBuilder();
  for (let timeS = 0; timeS < 3001; timeS++) builder.push({ timeS, powerW: timeS % 400 });
  const packed = packSamples(builder.samples());
  const shifted = new Uint8Array(packed.length + 3);
  shifted.set(packed, 3);
  expect(sampleAt(unpackSamples(shifted.subarray(3)), 3000)).toMatchObject({ timeS: 3000, powerW: 200 });
});

test('a cut-off blob, or one from a later release, is refused', () => {
  const packed = packSamples(samplesFrom([{ timeS: 0 }, { timeS: 1 }]));
  expect(() => unpackSamples(packed.subarray(0, packed.length - 4))).toThrow('errors.damagedData');
  expect(() => unpackSamples(Uint8Array.of(2, ...packed.subarray(1)))).toThrow('errors.newerData');
});
