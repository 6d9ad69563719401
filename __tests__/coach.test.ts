import { draftOf, ridden, type Stretch } from '../dev/testing/ridden';
import { startTestDevice, type TestDevice } from '../dev/testing/testDevice';
import { eventOn } from '../dev/coach/simulation';
import { gpxFileOf, road } from '../dev/routes/roads';
import { blockRepository } from '../src/db/repositories/seasonRepository';
import type { WorkoutPlan } from '../src/domain/records/workout';
import { targetWattsAt } from '../src/domain/workouts';
import { sessionTarget } from '../src/hooks/coach/sessionTarget';
import { createFormatter } from '../src/i18n/formatter';
import { shiftDate } from '../src/utils/localDate';

const DAY_MS = 86_400_000;
const TUESDAY = '2027-03-02';

/** A rider on the Tuesday that opens a cycle, after four weeks of five rides. */
async function regularRider(readings: Stretch[1] = { powerW: 170 }): Promise<TestDevice> {
  const device = await startTestDevice({ now: `${TUESDAY}T08:00Z` });
  for (const weeksAgo of [4, 3, 2, 1]) {
    for (const day of [0, 1, 2, 4, 5])
      await device.app.rides.add(
        draftOf(`${shiftDate(TUESDAY, day - 7 * weeksAgo)}T09:00Z`, ridden([4800, readings])),
      );
  }
  return device;
}

function rideWorkout({ app }: TestDevice, workout: WorkoutPlan, shareOfTarget = 1) {
  const stretches = workout.steps.map((step): Stretch => [
    step.durationS,
    { powerW: shareOfTarget * targetWattsAt(step, step.durationS / 2) },
  ]);
  return app.rides.add(draftOf(`${app.today()}T07:00Z`, ridden(...stretches), { workout }));
}

test('a swap, a time limit and feeling unwell each survive a relaunch and end at midnight', async () => {
  const device = await regularRider();
  const today = () => device.app.coach.briefing();

  device.app.coach.setMinutes(30);
  device.app.coach.swapTo('endurance');
  await device.relaunch();
  expect(await today()).toMatchObject({
    swappedFor: 'endurance',
    session: { kind: 'endurance', durationS: 1800 },
  });
  expect((await device.app.coach.outlook()).weeks[0].days[1].session).toEqual((await today()).session);

  await device.relaunch(DAY_MS);
  expect(await today()).toMatchObject({ swappedFor: null, statedMinutes: null });

  device.app.coach.setUnwell(true);
  await device.relaunch();
  expect((await today()).session).toMatchObject({ kind: 'rest', reason: { key: 'unwell' } });
  await device.relaunch(DAY_MS);
  expect(await today()).toMatchObject({
    isUnwell: false,
    session: { kind: 'endurance', reason: { key: 'afterIllness' } },
  });
});

test.each([
  [1, 'onPlan', 'blockGrows'],
  [0.86, 'under', 'blockStepsBack'],
])(
  'a session ridden at %d of its watts is judged from its samples: %s, then %s',
  async (share, verdict, key) => {
    const device = await regularRider();
    const { coach, rider } = device.app;
    await rider.edit({ focus: 'vo2' });
    await coach.startBlock('vo2');
    const morning = await coach.briefing();
    await rideWorkout(device, morning.session.workout, share);

    expect(await coach.briefing()).toMatchObject({
      session: { tss: morning.session.tss },
      ridden: { verdict },
      tomorrow: { session: { reason: { key: 'afterHard' } } },
    });
    expect((await coach.briefing(shiftDate(TUESDAY, 2))).session.reason.key).toBe(key);
  },
);

test('Form below −30 overrides a swap that was chosen before the rides arrived', async () => {
  const { app } = await regularRider();
  app.coach.swapTo('intervals');
  await app.rides.add(draftOf(`${shiftDate(TUESDAY, -1)}T06:00Z`, ridden([6 * 3600, { powerW: 200 }])));
  expect(await app.coach.briefing()).toMatchObject({ swappedFor: null, session: { kind: 'recovery' } });
});

test.each([
  [{ heartRate: 125 }, /^\d+–\d+\sbpm$/],
  [{ speedMs: 7 }, /^Moderate$/],
])('a rider whose rides hold only %j is given targets that they can use', async (readings, target) => {
  const { session, rider } = await (await regularRider(readings)).app.coach.briefing();
  expect(sessionTarget(session.workout, rider, createFormatter('metric'))).toMatch(target);
});

test('blocks are stored once, can be changed twice in a day, and never reuse a deleted id', async () => {
  const { coach, db } = (await regularRider()).app;
  const stored = () => blockRepository.select(db, 'ORDER BY start_date, ordinal');
  await coach.keepBlocks();
  expect((await coach.briefing()).changedBlocks).toEqual([]);

  const [first] = await stored();
  await db.write((tx) => blockRepository.remove(tx, first.id));
  await coach.keepBlocks();
  await coach.startBlock('tempo');
  await coach.startBlock('vo2');
  expect((await stored()).map(({ weakness, status, ordinal }) => [weakness, status, ordinal])).toEqual([
    [first.weakness, 'abandoned', 1],
    ['tempo', 'abandoned', 0],
    ['vo2', 'active', 1],
  ]);
});

test('a block shows the best before it against the best within it', async () => {
  const { coach, rides } = (await regularRider()).app;
  await coach.startBlock('vo2');
  await rides.add(draftOf(`${TUESDAY}T07:00Z`, ridden([300, { powerW: 310 }])));
  const { block } = (await coach.briefing()).activeBlock;
  expect([block.beforeW, await coach.bestOfBlock(block)]).toEqual([170, 310]);
});

test('Today and Plan read no samples', async () => {
  const { coach, db } = (await regularRider()).app;
  const open = () => Promise.all([coach.briefing(), coach.outlook()]);
  const before = await open();
  await db.write((tx) => tx.run('DROP TABLE ride_samples'));
  expect(await open()).toEqual(before);
});

test('an event cannot end before it starts, and outlives its course', async () => {
  const { events, routes } = (await startTestDevice()).app;
  const route = await routes.importFile(gpxFileOf('Course', road([{ lengthM: 500 }])));
  const { id } = await events.add({ ...eventOn('2027-05-10', 'trip', 3), gpxRouteId: route.id });
  await expect(events.edit(id, { endDate: '2027-05-09' })).rejects.toThrow('events.endsBeforeStart');
  await routes.remove(route.id);
  expect(await events.get(id)).toMatchObject({ endDate: '2027-05-12', gpxRouteId: null });
});
