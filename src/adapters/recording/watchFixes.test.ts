import { startLocationUpdatesAsync, stopLocationUpdatesAsync } from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { isUsable } from '../../domain/track/fix';
import { fixFrom } from './fixFrom';
import { watchFixes } from './watchFixes';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: { BestForNavigation: 6 },
  ActivityType: { Fitness: 3 },
  startLocationUpdatesAsync: jest.fn(async () => undefined),
  stopLocationUpdatesAsync: jest.fn(async () => undefined),
}));

const [[taskName, runTask]] = defineTask.mock.calls;
const known = {
  latitude: 47,
  longitude: 8,
  accuracy: 5,
  altitude: -3,
  altitudeAccuracy: 4,
  speed: 6,
  heading: 90,
};
const located = (coords = {}) => ({ timestamp: 1000, coords: { ...known, ...coords } });

beforeEach(jest.clearAllMocks);

test.each([
  ['a full fix', {}, { accuracyM: 5, altitudeM: -3, speedMs: 6, headingDeg: 90 }],
  [
    'iOS',
    { altitudeAccuracy: -1, speed: -1, heading: -1 },
    { altitudeM: null, speedMs: null, headingDeg: null },
  ],
  [
    'Android',
    { accuracy: 0, altitude: 0, speed: 0, heading: 0 },
    { accuracyM: null, altitudeM: null, speedMs: 0 },
  ],
  [
    'a browser',
    { altitude: null, speed: null, heading: NaN },
    { altitudeM: null, speedMs: null, headingDeg: null },
  ],
])('what is unknown reads as null: %s', (_, coords, expected) => {
  expect(fixFrom(located(coords))).toMatchObject(expected);
});

test('a position that iOS marks as invalid is not used', () => {
  expect(isUsable(fixFrom(located({ accuracy: -1 })))).toBe(false);
});

test('the task feeds the ride, and a quick restart is not undone by the stop before it', async () => {
  const [first, second] = [jest.fn(), jest.fn()];
  (await watchFixes('ride', first))();
  const stop = await watchFixes('ride', second);
  await runTask({ data: null, error: { message: 'Location unknown' } });
  await runTask({ data: { locations: [located(), located()] } });
  expect(first).not.toHaveBeenCalled();
  expect(second.mock.calls).toEqual([[[fixFrom(located()), fixFrom(located())]]]);
  expect(stopLocationUpdatesAsync).not.toHaveBeenCalled();
  expect(startLocationUpdatesAsync).toHaveBeenLastCalledWith(
    taskName,
    expect.objectContaining({ pausesUpdatesAutomatically: false, distanceInterval: 0, timeInterval: 1000 }),
  );
  stop();
});

test('a task that no ride is listening to switches the GPS off', async () => {
  await runTask({ data: { locations: [located()] } });
  expect(stopLocationUpdatesAsync).toHaveBeenCalledWith(taskName);
});
