import { afterOwnDays, asAdvised, coachedDays, coachRecords, ownWeeks } from '../../../dev/coach/simulation';
import { sum } from '../../utils/numbers';
import { keySteps } from '../workouts';
import { briefingOf } from './briefing';

const cycleStart = afterOwnDays(coachRecords(), ownWeeks(400, 400, 400, 240));

function blockSessions(completion: number) {
  const { days } = coachedDays(
    cycleStart,
    21,
    ({ session }) => asAdvised(session) && { ...asAdvised(session), completion },
  );
  return days.map(({ briefing }) => briefing.session).filter(({ kind }) => kind === 'vo2');
}
const workS = ({ workout }) => sum(keySteps(workout, 250).map(({ durationS }) => durationS));

test('hard days alternate between the block’s weakness and the focus', () => {
  const kinds = coachedDays(cycleStart, 21).days.map(({ briefing }) => briefing.session.kind);
  expect(kinds.filter((kind) => kind !== 'rest' && kind !== 'endurance')).toEqual(
    new Array(3).fill(['vo2', 'threshold']).flat(),
  );
});

test.each([
  [1, 1, 'blockGrows'],
  [0.8, 0, 'blockHolds'],
  [0.5, -1, 'blockStepsBack'],
])('a completion of %d moves the work by %d and says so', (completion, direction, key) => {
  const [first, second] = blockSessions(completion);
  expect(Math.sign(workS(second) - workS(first))).toBe(direction);
  expect([first.reason.key, second.reason.key]).toEqual(['blockWeakness', key]);
});

test('a block is done after three weeks, a test follows, and the next takes the new weakness', () => {
  const build = coachedDays(cycleStart, 21);
  expect([0, 7, 14].map((day) => build.days[day].briefing.activeBlock.position.week)).toEqual([1, 2, 3]);

  const recovery = coachedDays(build.records, 7);
  expect(recovery.days[0].briefing).toMatchObject({
    activeBlock: null,
    endedBlock: { block: { status: 'done', weakness: 'vo2' }, riddenCount: 3, completedCount: 3 },
  });
  expect(recovery.days.filter(({ briefing }) => briefing.session.kind === 'test')).toHaveLength(1);
  expect(briefingOf({ ...recovery.records, weakness: 'anaerobic' }).activeBlock.block).toMatchObject({
    weakness: 'anaerobic',
    startDate: recovery.records.today,
  });
});

test('a block keeps its weakness once its work has begun', () => {
  const weaknessAfter = (days: number) =>
    briefingOf({ ...coachedDays(cycleStart, days).records, weakness: 'threshold' }).activeBlock.block
      .weakness;
  expect([weaknessAfter(1), weaknessAfter(2)]).toEqual(['threshold', 'vo2']);
});

test('two weeks without a ride abandon a block', () => {
  const begun = coachedDays(cycleStart, 2).records;
  const { records } = coachedDays(begun, 14, () => null);
  expect(briefingOf(records)).toMatchObject({
    activeBlock: null,
    endedBlock: { block: { status: 'abandoned' } },
  });
});

test('devices that first open on different days of a cycle make the same block', () => {
  const nextCycle = coachedDays(cycleStart, 28).records;
  const later = { ...coachedDays(nextCycle, 10).records, blocks: nextCycle.blocks };
  expect(briefingOf(later).activeBlock.block.id).toBe(briefingOf(nextCycle).activeBlock.block.id);
});

test('without short bests an anaerobic block tests once, then takes the nearest band in its turn', () => {
  const rider = { ...cycleStart.rider, curve: new Array(38).fill(240) };
  const { days } = coachedDays({ ...cycleStart, rider, weakness: 'anaerobic' }, 14);
  const kinds = days
    .map(({ briefing }) => briefing.session.kind)
    .filter((kind) => !/rest|endurance/.test(kind));
  expect(kinds).toEqual(['test', 'threshold', 'vo2', 'threshold']);
});
