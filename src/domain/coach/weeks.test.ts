import {
  A_MONDAY,
  afterOwnDays,
  asAdvised,
  coachedDays,
  coachRecords,
  eventOn,
  ownWeeks,
} from '../../../dev/coach/simulation';
import { shiftDate } from '../../utils/localDate';
import { sum } from '../../utils/numbers';
import { outlookOf } from './outlook';
import type { CoachRecords } from './records';

const choosing = (choices: Partial<CoachRecords['choices']>) =>
  coachRecords({ choices: { focus: 'threshold', weeklyHours: null, weekdayMinutes: null, ...choices } });
const shape = (records: CoachRecords) =>
  outlookOf(records).weeks.map(({ type, plannedTss }) => `${type} ${plannedTss}`);

/** The Monday that opens a cycle, at a base of 400 that cannot grow. */
const cycleStart = coachedDays(afterOwnDays(choosing({ weeklyHours: 8 }), ownWeeks(400, 400)), 14).records;
const withEvents = (...events: [inDays: number, what: 'A' | 'B' | 'trip', days?: number][]) => ({
  ...cycleStart,
  events: events.map(([inDays, what, days]) => eventOn(shiftDate(cycleStart.today, inDays), what, days)),
});

describe('an A race ten days out', () => {
  const cycle = coachedDays(cycleStart, 28).days.map(({ records }) => records);
  const freshInstalls = [0, 1, 2, 3, 4, 5, 6].map((weekday) =>
    coachRecords({ today: shiftDate(A_MONDAY, weekday) }),
  );
  const withRace = (records) =>
    outlookOf({ ...records, events: [eventOn(shiftDate(records.today, 10), 'A')] }).weeks;

  test.each([...cycle, ...freshInstalls])('tapers this week and the next when added on $today', (records) => {
    const [before] = outlookOf(records).weeks;
    const [current, next] = withRace(records);
    expect([current.type, next.type]).toEqual(['taper', 'taper']);
    expect(current.plannedTss).toBeLessThan(before.base);
    expect(current.plannedTss).toBeLessThanOrEqual(before.plannedTss);
    expect(next.plannedTss).toBeLessThanOrEqual(0.6 * before.base);
  });

  test('takes 40% off each of the ten days', () => {
    expect(cycle.slice(0, 7).map((records) => withRace(records)[0].plannedTss)).toEqual([
      240, 262, 285, 308, 331, 354, 377,
    ]);
  });
});

test('an A race is preceded by rest and openers, and followed by easy days in a recovery week', () => {
  const { weeks, projection, goalRace } = outlookOf(withEvents([13, 'A']));
  const days = weeks.flatMap((week) => week.days).slice(11, 16);
  expect(days.map(({ session }) => session.workout?.purpose ?? session.kind)).toEqual([
    'rest',
    'openers',
    'race',
    'rest',
    'recovery',
  ]);
  expect(weeks[2].cause).toBe('afterRace');
  expect([goalRace.name, projection.length]).toEqual(['A race', 14]);
});

test('two tapers that overlap do not multiply, and a B race gets none', () => {
  expect(shape(withEvents([14, 'A'], [17, 'A']))[1]).toBe('taper 240');
  expect(shape(withEvents([13, 'B']))).toEqual(shape(cycleStart));
});

test('a trip is long days within 1.5 × base, followed by recovery', () => {
  expect(shape(withEvents([7, 'trip', 7]))).toEqual(['build 400', 'build 595', 'recovery 240', 'build 400']);
});

test('recovery that falls due on a trip moves a week earlier', () => {
  expect(
    outlookOf(withEvents([24, 'trip', 4]))
      .weeks.slice(2)
      .map(({ cause }) => cause),
  ).toEqual(['beforeTrip', 'trip']);
});

test('a taper shrinks a trip, and the plan warns of it', () => {
  const { weeks, clashes } = outlookOf(withEvents([11, 'trip', 3], [19, 'A']));
  expect(weeks[1].tripTss).toBe(0);
  expect(clashes.map(({ trip, race }) => [trip.name, race.name])).toEqual([['Spring camp', 'A race']]);
});

test('the plan fits the minutes of each weekday, drops its target and says why', () => {
  const weekdayMinutes = [0, 60, 60, 60, 0, 210, 90];
  const history = ownWeeks(582, 582, 582, 582);
  expect(shape(afterOwnDays(choosing({}), history))[0]).toBe('build 611');

  const { weeks } = outlookOf(afterOwnDays(choosing({ weekdayMinutes }), history));
  expect(weeks[0]).toMatchObject({ plannedTss: 383, cause: 'outOfTime' });
  expect(weeks[0].days[5].session.isLong).toBe(true);
  expect(sum(weeks[0].days.map(({ session }) => session.tss))).toBeGreaterThan(370);
  for (const { days } of weeks) {
    days.forEach(({ session }, weekday) =>
      expect(session.durationS).toBeLessThanOrEqual(60 * weekdayMinutes[weekday]),
    );
    expect([days[0].session.kind, days[4].session.kind]).toEqual(['rest', 'rest']);
  }
});

test.each([
  { then: 130, lately: 550 },
  { then: 700, lately: 250 },
  { then: 450, lately: 350 },
])(
  'five years at $then a week and a month at $lately give a base that fits the month',
  ({ then, lately }) => {
    const tss = [...ownWeeks(...new Array(260).fill(then), ...new Array(4).fill(lately)), 0];
    const [{ base }] = outlookOf(
      coachRecords({ dailyLoad: { firstDate: shiftDate(A_MONDAY, 1 - tss.length), tss } }),
    ).weeks;
    expect(base / lately).toBeGreaterThanOrEqual(1);
    expect(base / lately).toBeLessThanOrEqual(1.08);
  },
);

test('after a layoff of months the coach calibrates again', () => {
  const records = afterOwnDays(choosing({}), ownWeeks(600, 600, 600, ...new Array(12).fill(0), 200));
  expect(outlookOf(records).weeks[0]).toMatchObject({ base: 200, cause: 'calibrating' });
});

test('the week keeps to the days that the rider usually rides', () => {
  const mondayWednesdayFriday = new Array(4).fill([40, 0, 40, 0, 70, 0, 0]).flat();
  const [{ days }] = outlookOf(afterOwnDays(choosing({}), mondayWednesdayFriday)).weeks;
  expect(days.map(({ session }) => (session.isLong ? 'L' : session.tss > 0 ? 'r' : '-')).join('')).toBe(
    'r-r-L--',
  );
});

test('short daily commutes do not crowd out the sessions', () => {
  const { days } = coachedDays(cycleStart, 7, ({ session }) => asAdvised(session) ?? { tss: 18 });
  const kindsOf = (week) => week.map(({ briefing }) => briefing.session.kind);
  expect(kindsOf(days)).toEqual(kindsOf(coachedDays(cycleStart, 7).days));
});

test.each([0, 1, 2, 3, 4, 5, 6])('a fresh install on weekday %d has a starter plan', (weekday) => {
  const { weeks } = outlookOf(coachRecords({ today: shiftDate(A_MONDAY, weekday) }));
  expect(weeks.map(({ type }) => type)).toEqual(['build', 'build', 'build', 'recovery']);
  expect(weeks[0].plannedTss).toBe(120);
});
