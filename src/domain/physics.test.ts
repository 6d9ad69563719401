import { speedAfter, steadySpeed } from './physics';

test.each([
  [200, 0, 'paved', 31.22],
  [200, 0, 'cobbles', 27.83],
  [250, 8, 'gravel', 11.59],
  [300, 12, 'dirt', 9.63],
  [0, -5, 'paved', 44.12],
  [0, -1, 'cobbles', 0],
])('%d W at a grade of %d on %s settles at %d km/h', (powerW, gradePct, surface, kmh) => {
  expect(steadySpeed(powerW, { massKg: 85, gradePct, surface }) * 3.6).toBeCloseTo(kmh, 1);
});

test('a rider gathers speed from rest', () => {
  let speedMs = 0;
  for (let second = 0; second < 10; second++)
    speedMs = speedAfter(speedMs, 200, { massKg: 85, gradePct: 0, surface: 'paved' }, 1);
  expect(speedMs * 3.6).toBeCloseTo(20.87, 1);
});
