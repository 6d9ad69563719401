import { SIMULATED_RIDERS, simulateSeason, type SimulatedWeek } from '../../../dev/coach/riders';
import { sum } from '../../utils/numbers';
import { formOf } from '../metrics/trainingLoad';
import { plannedZoneS } from '../workouts';

const seasons = Object.fromEntries(
  Object.entries(SIMULATED_RIDERS).map(([name, rider]) => [name, simulateSeason(rider)]),
);
const briefings = (weeks: SimulatedWeek[]) =>
  weeks.flatMap(({ days }) => days.map(({ briefing }) => briefing));
const builds = (weeks: SimulatedWeek[]) =>
  weeks.filter(({ plan }) => plan.type === 'build').map(({ plan }) => plan.base);

describe.each(Object.entries(SIMULATED_RIDERS))('26 weeks of the %s', (name, { weeklyHours }) => {
  test('fit the rider’s hours, events aside', () => {
    for (const { plan } of seasons[name].filter((week) => week.plan.events.length === 0))
      expect(sum(plan.days.map(({ session }) => session.durationS))).toBeLessThanOrEqual(weeklyHours * 3600);
  });

  test('are mostly easy riding', () => {
    const zones = seasons[name]
      .flatMap(({ plan }) => plan.days)
      .flatMap(({ session }) => (session.workout ? [plannedZoneS(session.workout, 250)] : []));
    const easyShare = sum(zones.map(([z1, z2]) => z1 + z2)) / sum(zones.flat());
    expect(easyShare).toBeGreaterThan(0.78);
    expect(easyShare).toBeLessThan(0.95);
  });
});

test('a beginner grows from the floor to what three hours hold', () => {
  expect([builds(seasons.beginner)[0], builds(seasons.beginner).at(-1)]).toEqual([120, 150]);
});

test('a racer is never driven into forced recovery, and starts both A races fresh', () => {
  const days = briefings(seasons.racer);
  expect(Math.min(...days.map(({ load }) => formOf(load)))).toBeGreaterThan(-30);
  const raceForms = days
    .filter(({ session }) => session.event?.name === 'A race')
    .map(({ load }) => formOf(load));
  expect(raceForms.map((form) => form > 5 && form < 25)).toEqual([true, true]);
});

test('a rider who skips is asked for less, and one who overdoes it is not asked for more', () => {
  expect(builds(seasons.skipper).at(-1)).toBeLessThan(builds(seasons.skipper)[0]);
  expect(Math.max(...builds(seasons.overdoer))).toBe(400);
});

test('two weeks of illness are followed by a week of short rides, and the load is regained', () => {
  const [firstBack, ...later] = seasons.ill.slice(10);
  for (const { session } of briefings([firstBack])) {
    expect(session.kind).toMatch(/rest|endurance/);
    expect(session.durationS).toBeLessThanOrEqual(3600);
  }
  expect(builds(later)[0]).toBe(361);
  expect(builds(later.slice(0, 8)).at(-1)).toBe(500);
});
