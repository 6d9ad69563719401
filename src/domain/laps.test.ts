import { ridden } from '../../dev/testing/ridden';
import { lapNumber, lapsToFinish, measureLaps, relabelLap, stageTotalS } from './laps';

const BASIS = { ftpW: 250, riderMaxHr: 190, isEbike: false };
const ENDURO = {
  ...BASIS,
  elapsedS: 400,
  laps: [
    { index: 0, startS: 0, endS: 130, label: 'liaison' },
    { index: 1, startS: 130, endS: 300, label: 'stage' },
  ],
};
const SAMPLES = ridden(
  [100, { powerW: 150, distanceM: 500 }],
  [30, 'paused'],
  [75, { powerW: 300, distanceM: 900 }],
  [20, 'paused'],
  [75, { powerW: 300, distanceM: 1700 }],
  [100, { powerW: 100, distanceM: 2000 }],
);

test('each lap is measured as a ride is, and the stretch after the last press runs to the finish', () => {
  const laps = measureLaps(ENDURO, SAMPLES);
  expect(laps.map(({ metrics }) => metrics.avgPowerW)).toEqual([150, 300, 100]);
  expect(laps.map(({ distanceM }) => distanceM)).toEqual([500, 1200, 300]);
  expect(laps.map(({ isToFinish }) => isToFinish)).toEqual([false, false, true]);
});

test('a stage is timed with its stops, and a liaison without', () => {
  expect(measureLaps(ENDURO, SAMPLES).map(({ timeS }) => timeS)).toEqual([100, 170, 100]);
  expect(stageTotalS(ENDURO.laps)).toBe(170);
});

test('a ride without laps is one lap, and a press at the very end adds no empty one', () => {
  expect(lapsToFinish({ laps: [], elapsedS: 60 })).toMatchObject([{ startS: 0, endS: 60 }]);
  expect(lapsToFinish({ ...ENDURO, elapsedS: 300 })).toHaveLength(2);
});

test('a lap without distance readings has no distance', () => {
  const [lap] = measureLaps({ ...BASIS, laps: [], elapsedS: 60 }, ridden([60, { powerW: 200 }]));
  expect(lap.distanceM).toBeNull();
});

test('stages and liaisons are numbered apart, and plain laps by position', () => {
  expect(lapNumber(ENDURO.laps, 'stage')).toBe(2);
  expect(lapNumber(ENDURO.laps, 'none')).toBe(3);
});

test('a correction changes one label, and can make a stage of the stretch to the finish', () => {
  expect(relabelLap(ENDURO, 0, 'stage').map(({ label }) => label)).toEqual(['stage', 'stage']);
  expect(relabelLap(ENDURO, 2, 'stage').at(-1)).toEqual({ index: 2, startS: 300, endS: 400, label: 'stage' });
  expect(relabelLap(ENDURO, 2, 'none')).toEqual(ENDURO.laps);
});
