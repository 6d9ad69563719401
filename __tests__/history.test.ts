import { gpxFileOf, road } from '../dev/routes/roads';
import { draftOf, ridden } from '../dev/testing/ridden';
import { startTestDevice } from '../dev/testing/testDevice';
import { NO_FILTER } from '../src/domain/history/listing';
import { PAGE_SIZE } from '../src/services/history/historyService';
import { mondayOf, shiftDate } from '../src/utils/localDate';

const EVERYTHING = { filter: NO_FILTER, until: null, after: null };
const minuteAt = (powerW) => ridden([60, { powerW }]);

async function start() {
  const { app } = await startTestDevice();
  const add = (daysAgo, samples, facts = {}) =>
    app.rides.add(draftOf(`${shiftDate(app.today(), -daysAgo)}T06:00:00Z`, samples, facts));
  return { app, add };
}

test('pages list every ride once, newest first, even where rides start at the same instant', async () => {
  const { app, add } = await start();
  for (let index = 0; index < PAGE_SIZE + 9; index++)
    await add(Math.floor(index / 4), minuteAt(200), { id: `r${index}` });
  const first = await app.history.page(EVERYTHING);
  const rides = [...first, ...(await app.history.page({ ...EVERYTHING, after: first.at(-1) }))];
  const starts = rides.map(({ startAt }) => startAt);
  expect(first).toHaveLength(PAGE_SIZE);
  expect(rides).toHaveLength(PAGE_SIZE + 9);
  expect(new Set(rides.map(({ id }) => id)).size).toBe(PAGE_SIZE + 9);
  expect(starts).toEqual([...starts].sort((a, b) => b - a));
});

test('a filter narrows the list and the totals alike', async () => {
  const { app, add } = await start();
  const bike = await app.bikes.add({ name: 'Gravel', isEbike: false, archived: false });
  await add(0, minuteAt(200), { id: 'both', type: 'gravel', bikeId: bike.id, distanceM: 500 });
  await add(1, minuteAt(200), { id: 'type', type: 'gravel', distanceM: 70 });
  await add(2, minuteAt(200), { id: 'bike', bikeId: bike.id, kind: 'indoor', distanceM: 9 });
  const found = async (chosen) => {
    const filter = { ...NO_FILTER, ...chosen };
    const [before, now] = await app.history.totals(filter, 'month', [1, 0]);
    return [
      (await app.history.page({ ...EVERYTHING, filter })).map(({ id }) => id),
      before.distanceM + now.distanceM,
    ];
  };
  expect(await found({ type: 'gravel' })).toEqual([['both', 'type'], 570]);
  expect(await found({ bikeId: bike.id })).toEqual([['both', 'bike'], 509]);
  expect(await found({ bikeId: bike.id, kind: 'outdoor' })).toEqual([['both'], 500]);
  expect(await found({ type: 'mtb' })).toEqual([[], 0]);
});

test('a ride belongs to the week of its own local date', async () => {
  const { app } = await start();
  const monday = mondayOf(app.today());
  const sunday = shiftDate(monday, -1);
  await app.rides.add(
    draftOf(`${monday}T00:30:00+13:00`, minuteAt(200), { utcOffsetMin: 780, distanceM: 1 }),
  );
  await app.rides.add(
    draftOf(`${sunday}T23:30:00-10:00`, minuteAt(200), { utcOffsetMin: -600, distanceM: 2 }),
  );
  expect(await app.history.totals(NO_FILTER, 'week', [2, 1, 0])).toMatchObject([
    { rideCount: 0 },
    { to: sunday, distanceM: 2 },
    { from: monday, distanceM: 1 },
  ]);
  expect(await app.history.page({ ...EVERYTHING, until: sunday })).toMatchObject([{ distanceM: 2 }]);
});

test('a second device’s copy is listed and flagged, and counts only once the first is deleted', async () => {
  const { app, add } = await start();
  await add(0, minuteAt(200), { id: 'phone', distanceM: 500 });
  await add(0, ridden([60, { heartRate: 150 }]), { id: 'watch', device: 'watch', distanceM: 490 });
  expect(await app.history.page(EVERYTHING)).toMatchObject([
    { id: 'watch', isCopy: true },
    { id: 'phone', isCopy: false },
  ]);
  expect((await app.history.detail('watch')).countedInsteadId).toBe('phone');
  expect(await app.history.totals(NO_FILTER, 'year', [0])).toMatchObject([{ rideCount: 1, distanceM: 500 }]);
  await app.rides.remove('phone');
  expect(await app.history.detail('phone')).toBeNull();
  expect(await app.history.totals(NO_FILTER, 'year', [0])).toMatchObject([{ rideCount: 1, distanceM: 490 }]);
});

test('best flags follow newer rides, exclusion and a change to e-bike', async () => {
  const { app, add } = await start();
  await add(90, minuteAt(500), { id: 'expired' });
  await add(2, minuteAt(300), { id: 'steady' });
  await add(1, minuteAt(400), { id: 'strong' });
  const flags = () =>
    Promise.all(
      ['expired', 'steady', 'strong'].map(async (id) => (await app.history.detail(id)).peaks[1].best),
    );
  expect(await flags()).toEqual(['former', null, 'current']);
  await app.rides.edit('strong', { excludedFromBests: true });
  expect(await flags()).toEqual(['former', 'current', null]);
  await app.rides.edit('steady', { type: 'ebike' });
  expect(await flags()).toEqual(['former', null, null]);
});

test('a ride names its route and bike only while they exist', async () => {
  const { app, add } = await start();
  await app.routes.importFile(gpxFileOf('Lane', road([{ lengthM: 500 }])));
  const [route] = await app.routes.list();
  const bike = await app.bikes.add({ name: 'Steel', isEbike: false, archived: false });
  await add(0, minuteAt(200), { id: 'ride', routeId: route.id, bikeId: bike.id });
  expect(await app.history.detail('ride')).toMatchObject({ route: { name: 'Lane' }, bikeName: 'Steel' });
  await app.routes.remove(route.id);
  await app.bikes.remove(bike.id);
  expect(await app.history.detail('ride')).toMatchObject({ route: null, bikeName: null });
});
