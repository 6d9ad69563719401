import { draftOf, ridden } from '../dev/testing/ridden';
import { startTestDevice, TEST_RIDER } from '../dev/testing/testDevice';
import { curveValueAt } from '../src/domain/metrics/curve';

const hourAt = (powerW) => ridden([3600, { powerW }]);

test('a new FTP does not rewrite history', async () => {
  const { app } = await startTestDevice({ now: '2026-01-10T06:00:00Z', rider: { ...TEST_RIDER, ftpW: 200 } });
  const january = await app.rides.add(draftOf('2026-01-10T09:00:00Z', hourAt(200)));
  await app.rider.setFtp(250, 'manual', '2026-03-01');
  const imported = await app.rides.add({ ...draftOf('2026-01-12T09:00:00Z', hourAt(200)), fileFtpW: 300 });
  const march = await app.rides.add(draftOf('2026-03-02T09:00:00Z', hourAt(200)));
  const beforeLog = await app.rides.add({ ...draftOf('2020-01-01T09:00:00Z', hourAt(200)), fileFtpW: 400 });
  const scores = [await app.rides.get(january.id), imported, march, beforeLog].map(({ tss }) =>
    Math.round(tss),
  );
  expect(scores).toEqual([100, 100, 64, 25]);
});

test('the first real FTP rescores guessed rides, once', async () => {
  const { app } = await startTestDevice({ rider: { ...TEST_RIDER, ftpW: null } });
  const { id, ftpW, ftpEstimated } = await app.rides.add(draftOf('2026-06-01T09:00:00Z', hourAt(200)));
  expect([ftpW, ftpEstimated]).toEqual([190, true]);
  await app.rider.setFtp(250, 'manual');
  await app.rider.setFtp(300, 'manual');
  expect(await app.rides.get(id)).toMatchObject({ ftpW: 250, ftpEstimated: false, tss: expect.closeTo(64) });
});

test('e-bike watts never become a best, and a change of type recomputes load and bests', async () => {
  const { app } = await startTestDevice();
  const best20Min = async () =>
    [(await app.fitness.ability()).recent, await app.fitness.allTimeBests()].map(({ curve }) =>
      curveValueAt(curve, 1200),
    );
  await app.rides.add(draftOf('2026-06-01T09:00:00Z', ridden([1200, { powerW: 240 }])));
  const assisted = ridden([1200, { powerW: 380, heartRate: 115 }]);
  const { id, tssSource } = await app.rides.add(draftOf('2026-06-02T09:00:00Z', assisted, { type: 'ebike' }));
  expect([tssSource, await best20Min()]).toEqual(['hr', [240, 240]]);

  await app.rides.edit(id, { type: 'road' });
  expect([(await app.rides.get(id)).tssSource, await best20Min()]).toEqual(['power', [380, 380]]);
  await app.rides.edit(id, { excludedFromBests: true });
  expect(await best20Min()).toEqual([240, 240]);
});

test('a ride outlives its bike, and remembers that it was an e-bike', async () => {
  const { app } = await startTestDevice();
  const bike = await app.bikes.add({ name: 'Commuter', isEbike: true, archived: false });
  const { id } = await app.rides.add(draftOf('2026-06-01T09:00:00Z', hourAt(300), { bikeId: bike.id }));
  await app.bikes.remove(bike.id);
  await app.rides.edit(id, { name: "Robert'); DROP TABLE rides;--", bikeId: null });
  expect(await app.rides.get(id)).toMatchObject({
    bikeId: null,
    isEbike: true,
    name: "Robert'); DROP TABLE rides;--",
  });
});

test('rides land on the day where they were ridden, seen from any zone', async () => {
  const { app } = await startTestDevice({ now: '2026-03-05T06:00:00Z', utcOffsetMin: -480 });
  for (const start of ['2026-03-03T08:00:00+10:00', '2026-03-03T17:30:00+10:00']) {
    await app.rides.add(draftOf(start, ridden([1080, { powerW: 250 }]), { utcOffsetMin: 600 }));
  }
  expect(await app.fitness.dailyLoad()).toEqual({ firstDate: '2026-03-03', tss: [expect.closeTo(60), 0] });
});

test('one outing recorded twice counts once, even across the end of a month', async () => {
  const { app } = await startTestDevice({ now: '2026-06-01T20:00:00Z' });
  const watch = await app.rides.add(draftOf('2026-06-01T00:00:20Z', ridden([3600, { heartRate: 140 }])));
  const phone = await app.rides.add(draftOf('2026-05-31T23:59:40Z', hourAt(200)));
  expect((await app.fitness.dailyLoad()).tss).toEqual([expect.closeTo(64), 0]);
  await app.rides.remove(phone.id);
  expect(await app.fitness.dailyLoad()).toEqual({ firstDate: '2026-06-01', tss: [watch.tss] });
});

test('90 days include today, and a ramp test gives no Critical Power', async () => {
  const { app } = await startTestDevice({ now: '2026-03-31T20:00:00Z' });
  const workout = { name: 'Ramp test', purpose: 'ramp_test', steps: [] };
  await app.rides.add(
    draftOf('2026-01-01T09:00:00Z', ridden([540, { powerW: 220 }], [180, { powerW: 340 }]), { workout }),
  );
  const { recent, criticalPower } = await app.fitness.ability();
  expect([curveValueAt(recent.curve, 180), criticalPower.known]).toEqual([340, false]);
  expect((await app.fitness.ability('2026-04-01')).recent.curve).toEqual([]);
});

test('a ride and what is written alongside it commit together or not at all', async () => {
  const { app } = await startTestDevice();
  const draft = draftOf('2026-06-01T09:00:00Z', hourAt(200));
  await expect(app.rides.add(draft, (tx) => tx.run('INSERT INTO nowhere VALUES (1)'))).rejects.toThrow(
    'errors.writeFailed',
  );
  expect(await app.rides.get(draft.facts.id)).toBeNull();
  expect(await app.rides.add(draft)).toMatchObject({ durationS: 3600 });
  expect(await app.rides.add(draft)).toBeNull();
});

test('a half-minute try-out leaves a newcomer’s session to do, in watts', async () => {
  const { app } = await startTestDevice();
  await app.rides.add(draftOf('2026-06-10T07:00:00Z', ridden([26, { powerW: 150, heartRate: 110 }])));
  expect(await app.coach.briefing('2026-06-10')).toMatchObject({
    ridden: { verdict: 'begun' },
    rider: { guidance: 'power' },
  });
});
