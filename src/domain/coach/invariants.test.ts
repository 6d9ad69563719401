import fc from 'fast-check';
import {
  A_MONDAY,
  afterOwnDays,
  asAdvised,
  coachedDays,
  coachRecords,
  eventOn,
  ownWeeks,
  type CoachedDay,
} from '../../../dev/coach/simulation';
import { seededRandom } from '../../../dev/seededRandom';
import { reasonInWords } from '../../i18n/coachWords';
import { createFormatter } from '../../i18n/formatter';
import { shiftDate } from '../../utils/localDate';
import { sum } from '../../utils/numbers';
import { formOf } from '../metrics/trainingLoad';
import { POWER_BANDS } from '../records/rider';
import { GUIDANCES } from '../records/workout';
import { isFinishable } from '../workouts';
import { briefingOf } from './briefing';
import { dayOf, weekdayOf } from './days';
import { outlookOf } from './outlook';
import type { PlannedWeek } from './plannedWeek';
import { effortOfRide } from './records';
import { isHardSession } from './session';

const SEASONS = 40;
const COACHED_DAYS = 63;

const anyRider = fc.record({
  weeklyTss: fc.integer({ min: 60, max: 900 }),
  ownDays: fc.integer({ min: 16, max: 50 }),
  guidance: fc.constantFrom('power', ...GUIDANCES),
  weakness: fc.constantFrom(...POWER_BANDS),
  focus: fc.constantFrom(...POWER_BANDS),
  ftpEstimated: fc.boolean(),
  weeklyHours: fc.option(fc.integer({ min: 3, max: 20 })),
  weekdayMinutes: fc.option(
    fc
      .array(fc.constantFrom(null, 0, 30, 45, 60, 90, 180), { minLength: 7, maxLength: 7 })
      .filter((days) => days.filter((minutes) => minutes !== 0).length >= 2),
    { freq: 2 },
  ),
  events: fc.array(
    fc
      .tuple(
        fc.integer({ min: 20, max: 130 }),
        fc.constantFrom('A', 'B', 'C', 'trip'),
        fc.integer({ min: 1, max: 10 }),
      )
      .map(([day, what, days]) => eventOn(shiftDate(A_MONDAY, day), what, what === 'trip' ? days : 1)),
    { maxLength: 4 },
  ),
  isFaithful: fc.boolean(),
  seed: fc.nat(),
});

const seasons = fc.sample(fc.noBias(anyRider), { seed: 6, numRuns: SEASONS }).map((given) => {
  const { weeklyTss, ownDays, guidance, weakness, ftpEstimated, events, isFaithful, seed, ...choices } =
    given;
  const random = seededRandom(seed);
  const blank = coachRecords({ weakness, ftpEstimated, events, choices });
  const start = afterOwnDays(
    { ...blank, rider: { ...blank.rider, guidance } },
    ownWeeks(...new Array(8).fill(weeklyTss)).slice(0, ownDays),
  );
  const { days } = coachedDays(start, COACHED_DAYS, ({ session }) => {
    const whim = isFaithful ? 0 : random.uniform();
    if (whim < 0.6) return asAdvised(session);
    return whim < 0.85 ? null : { tss: random.uniform(20, 350), intensityFactor: random.uniform(0.6, 0.95) };
  });
  const mondays = days.filter(({ briefing }) => briefing.date === briefing.week.startDate);
  return { given, days, mondays };
});

/** Each run of weeks that a rider saw: the ones that they lived, and each Monday's outlook. */
const runsOfWeeks: PlannedWeek[][] = seasons.flatMap(({ mondays }) => [
  mondays.map(({ briefing }) => briefing.week),
  ...mondays.map(({ records }) => outlookOf(records).weeks),
]);
const allWeeks = runsOfWeeks.flat();
const allDays = seasons.flatMap(({ days }) => days);

function expectAll<Item>(
  items: Item[],
  holds: (item: Item) => boolean,
  show: (item: Item) => unknown = (item) => item,
) {
  expect(items.length).toBeGreaterThan(10);
  expect(
    items
      .filter((item) => !holds(item))
      .slice(0, 3)
      .map((item) => JSON.stringify(show(item))),
  ).toEqual([]);
}
const brief = ({ days, events, ...week }: PlannedWeek) => ({
  ...week,
  days: days.map(({ session, doneTss }) => session?.tss ?? doneTss),
  events: events.map(({ id }) => id),
});
const briefDay = ({ briefing: { date, session, week, choices } }: CoachedDay) => ({
  date,
  choices,
  session: { ...session, workout: session.workout?.name },
  week: brief(week),
});
const offered = ({ briefing: { session, swaps } }: CoachedDay) => [
  session,
  ...swaps.map((swap) => swap.session),
];

test('a build week is at most 8% above the last ordinary one', () => {
  const pairs = runsOfWeeks.flatMap((weeks) => {
    const builds = weeks.filter(({ type, tripTss }) => type === 'build' && tripTss === 0);
    return builds.slice(1).map((week, index) => [builds[index], week]);
  });
  expectAll(
    pairs,
    ([before, week]) => week.targetTss <= 1.08 * before.targetTss,
    (pair) => pair.map(brief),
  );
});

test('four build weeks never run in a row', () => {
  expectAll(
    runsOfWeeks,
    (weeks) => !/(build){4}/.test(weeks.map(({ type }) => type).join('')),
    (weeks) => weeks.map(brief),
  );
});

test('trips aside, recovery is at most 60% of base and a taper is below base', () => {
  expectAll(
    allWeeks.filter(({ type }) => type === 'recovery'),
    (week) => week.targetTss <= 0.6 * week.base,
    brief,
  );
  expectAll(
    allWeeks.filter(({ type }) => type === 'taper'),
    (week) => week.targetTss < week.base,
    brief,
  );
});

test('no week exceeds 1.5 × base, and no suggestion 0.6 × base', () => {
  expectAll(allWeeks, (week) => week.plannedTss <= 1.5 * week.base, brief);
  expectAll(allDays, (day) => offered(day).every(({ tss }) => tss <= 0.6 * day.briefing.week.base), briefDay);
});

test('Form below −30 always yields recovery, and Swap offers nothing harder', () => {
  expectAll(
    allDays.filter(({ briefing }) => formOf(briefing.load) < -30),
    (day) =>
      day.briefing.session.kind === 'recovery' &&
      offered(day).every(({ kind }) => /recovery|rest/.test(kind)),
    briefDay,
  );
});

test('no hard suggestion follows a hard day or makes three in seven', () => {
  const hard = allDays.filter((day) =>
    offered(day).some((session) => session.workout && isHardSession(session)),
  );
  expectAll(
    hard,
    ({ records: { rides, today } }) => {
      const dates = rides.filter((ride) => effortOfRide(ride) === 'hard').map(({ localDate }) => localDate);
      return (
        !dates.includes(shiftDate(today, -1)) &&
        dates.filter((date) => date >= shiftDate(today, -6)).length < 2
      );
    },
    briefDay,
  );
});

test('the same records give the same plan in whatever order they arrived', () => {
  for (const { days } of seasons) {
    const { records, briefing } = days[days.length - 1];
    const reversed = {
      ...records,
      rides: records.rides.toReversed(),
      events: records.events.toReversed(),
      blocks: records.blocks.toReversed(),
    };
    expect(JSON.stringify([briefingOf(reversed), outlookOf(reversed)])).toBe(
      JSON.stringify([briefing, outlookOf(records)]),
    );
  }
});

describe('a rider who follows Today', () => {
  const weeks = seasons
    .filter(({ given }) => given.isFaithful)
    .flatMap(({ days, mondays }) => mondays.map((monday) => days.slice(days.indexOf(monday)).slice(0, 7)))
    .filter((week) => week.length === 7);

  // Health and racing come before the bar.
  const isSetAside = ({ briefing: { session } }: CoachedDay) =>
    /race|test|recovery/.test(session.kind) || session.reason.key === 'afterBreak';

  test('lands within 10% of a build week’s bar', () => {
    expectAll(
      weeks.filter((days) => days[0].briefing.week.type === 'build' && !days.some(isSetAside)),
      (days) =>
        Math.abs(
          sum(days.map(({ briefing }) => briefing.session.tss)) / days[0].briefing.week.plannedTss - 1,
        ) <= 0.1,
      ([monday]) => briefDay(monday),
    );
  });

  test('is given each day what Plan showed on Monday', () => {
    expectAll(
      weeks,
      (days) =>
        days.every(
          ({ briefing }, index) => briefing.session.tss === days[0].briefing.week.days[index].session.tss,
        ),
      ([monday]) => briefDay(monday),
    );
  });
});

test('every workout can be finished, Swap offers three distinct choices, and the mix totals 100%', () => {
  expectAll(
    allDays,
    (day) => offered(day).every(({ workout }) => !workout || isFinishable(workout, day.records.rider)),
    briefDay,
  );
  expectAll(
    allDays,
    (day) =>
      new Set(offered(day).map(({ workout, durationS }) => `${workout?.name} ${durationS}`)).size === 4,
    briefDay,
  );
  expectAll(allWeeks, ({ mixPct }) => sum(mixPct) === 100 && Math.min(...mixPct) >= 0, brief);
});

test('no session is longer than its weekday allows, events aside', () => {
  expectAll(
    allDays.filter(({ briefing }) => !briefing.session.event),
    ({ briefing: { session, choices, date } }) =>
      session.durationS <= 60 * (choices.weekdayMinutes?.[weekdayOf(dayOf(date))] ?? Infinity),
    briefDay,
  );
});

test('every reason is one whole sentence', () => {
  const format = createFormatter('metric');
  const sentences = new Set(allDays.map(({ briefing }) => reasonInWords(briefing.session.reason, format)));
  expectAll(
    [...sentences],
    (sentence) => /^[A-Z].*\.$/.test(sentence) && !/\. |[{}–]|undefined|NaN| 0 (TSS|min|days)/.test(sentence),
  );
});
