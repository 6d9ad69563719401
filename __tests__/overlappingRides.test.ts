import { coachRepository } from '../src/db/repositories/coachRepository';
import { draftOf, ridden } from '../dev/testing/ridden';
import { startTestDevice } from '../dev/testing/testDevice';

const total = async ({ app }) => Math.round((await app.fitness.dailyLoad()).tss.reduce((a, b) => a + b));
const W200 = { powerW: 200 };

test('a ride made during another ride’s pause counts', async () => {
  const device = await startTestDevice();
  await device.app.rides.add(
    draftOf('2026-06-09T07:00:00Z', ridden([3600, W200], [9 * 3600, 'paused'], [3600, W200])),
  );
  await device.app.rides.add(
    draftOf('2026-06-09T12:00:00Z', ridden([3600, { powerW: 250 }]), { kind: 'indoor', device: 'desktop' }),
  );
  expect(await total(device)).toBe(228);
});

test('a multi-day recording and its daily copies count once, in any order', async () => {
  const day = [
    [3600, W200],
    [23 * 3600, 'paused'],
  ];
  const drafts = [
    draftOf('2026-06-01T08:00:00Z', ridden(...day, ...day, ...day, ...day, day[0])),
    ...[1, 2, 3, 4, 5].map((n) =>
      draftOf(`2026-06-0${n}T08:00:10Z`, ridden([3590, W200]), { device: 'watch' }),
    ),
  ];
  const totals = [];
  for (const order of [drafts, [...drafts].reverse(), [drafts[0], ...drafts.slice(1).reverse()]]) {
    const device = await startTestDevice();
    for (const draft of order) await device.app.rides.add(draft);
    totals.push(await total(device));
  }
  expect(totals).toEqual([320, 320, 320]);
});

test('a head unit’s copy of a ramp test gives no CP', async () => {
  const { app } = await startTestDevice();
  const ramp = ridden(
    [300, { powerW: 100 }],
    ...Array.from({ length: 13 }, (_, i) => [60, { powerW: 100 + 20 * i }]),
  );
  const workout = {
    name: 'Ramp',
    purpose: 'ramp_test',
    steps: [{ durationS: 1080, targetLowW: 100, targetHighW: 340, type: 'work' }],
  };
  await app.rides.add(draftOf('2026-06-09T07:00:00Z', ramp, { kind: 'indoor', workout }));
  await app.rides.add(draftOf('2026-06-09T07:00:08Z', ramp, { kind: 'indoor', origin: 'imported' }));
  expect((await app.fitness.ability()).criticalPower).toMatchObject({ known: false });
});

test('a second recording of an e-bike ride sets no best and no load from its watts', async () => {
  const device = await startTestDevice();
  const motor = ridden([3600, { powerW: 380, heartRate: 115 }]);
  await device.app.rides.add(draftOf('2026-06-09T07:00:00Z', motor, { type: 'ebike' }));
  await device.app.rides.add(draftOf('2026-06-09T07:00:08Z', motor, { origin: 'imported' }));
  expect([await total(device), (await device.app.fitness.ability()).suggestedFtpW]).toEqual([35, null]);
});

test('a ride on a deleted e-bike stays an e-bike ride when its type is corrected', async () => {
  const { app } = await startTestDevice();
  const bike = await app.bikes.add({ name: 'Levo', isEbike: true, archived: false });
  const { id } = await app.rides.add(
    draftOf('2026-06-09T07:00:00Z', ridden([3600, { powerW: 380, heartRate: 115 }]), { bikeId: bike.id }),
  );
  await app.bikes.remove(bike.id);
  await app.rides.edit(id, { type: 'gravel', bikeId: null });
  expect(await app.rides.get(id)).toMatchObject({ isEbike: true, tss: 35 });
});

test('the coach sees the workout of a ride that a head unit also recorded', async () => {
  const { app } = await startTestDevice();
  const workout = {
    name: 'T',
    purpose: 'threshold',
    level: 3,
    steps: [{ durationS: 3600, targetLowW: 190, targetHighW: 210, type: 'work' }],
  };
  await app.rides.add(draftOf('2026-06-09T07:00:20Z', ridden([3600, W200]), { kind: 'indoor', workout }));
  await app.rides.add(
    draftOf('2026-06-09T07:00:00Z', ridden([3630, W200]), { kind: 'indoor', origin: 'imported' }),
  );
  const seen = await coachRepository.ridesBetween(app.db, '2026-06-09', '2026-06-09');
  expect(seen.map(({ purpose, level }) => [purpose, level])).toEqual([['threshold', 3]]);
});
