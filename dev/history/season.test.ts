import { rideSchema } from '../../src/domain/records/ride';
import { rideRepository } from '../../src/db/repositories/rideRepository';
import { sum } from '../../src/utils/numbers';
import { startTestDevice } from '../testing/testDevice';
import { loadSeason } from '.';

test('five sample weeks hold every kind of ride and fill a believable profile', async () => {
  const { app } = await startTestDevice();
  await loadSeason(app, { weeks: 5 });
  const rides = await rideRepository.select(app.db, '');

  rides.forEach((ride) => rideSchema.parse(ride));
  expect(new Set(rides.map(({ kind }) => kind)).size).toBe(2);
  expect(new Set(rides.map(({ type }) => type)).size).toBe(5);
  expect(rides.some((ride) => ride.tssSource === 'hr' && ride.npW === null)).toBe(true);
  expect(rides.every(({ localDate }) => localDate < app.today())).toBe(true);
  const weeklyTss = sum(rides.map(({ tss }) => tss)) / 5;
  expect(weeklyTss).toBeGreaterThan(250);
  expect(weeklyTss).toBeLessThan(500);
  const { criticalPower, peakProfile } = await app.fitness.ability();
  expect(criticalPower).toMatchObject({ known: true, cpW: expect.closeTo(250, -1.5) });
  expect(peakProfile).not.toBeNull();
});

test('a ride count is met exactly, and loading again adds nothing', async () => {
  const { app } = await startTestDevice();
  expect(await loadSeason(app, { weeks: 1, rideCount: 12 })).toBe(12);
  expect(await loadSeason(app, { weeks: 1, rideCount: 12 })).toBe(0);
});
