import { strToU8, zipSync } from 'fflate';
import { outingOf } from '../dev/routes/outings';
import { rowsOf, tcxRide } from '../dev/routes/rideFiles';
import { seededRandom } from '../dev/seededRandom';
import { fileOf } from '../dev/testing/memoryPorts';
import { killDuring, startTestDevice } from '../dev/testing/testDevice';

const ROWS = rowsOf(outingOf(1, 4000).samples).slice(0, 60);
const DATES = ['2024-04-30', '2024-05-01', '2024-05-02', '2024-05-03'];
const ARCHIVE = fileOf(
  'export.zip',
  zipSync(
    Object.fromEntries(DATES.map((date) => [`${date}.tcx`, strToU8(tcxRide(`${date}T09:00:00Z`, ROWS))])),
  ),
);

const runImport = ({ app }) => app.rideImport.start([ARCHIVE]);

const stored = ({ app }) =>
  Promise.all([
    app.db.all(
      'SELECT local_date, tss, hex(packed) FROM rides LEFT JOIN ride_samples USING (id) ORDER BY start_at',
    ),
    app.db.all('SELECT month, tss_by_day FROM ride_months ORDER BY month'),
  ]);

test('40 kills at random moments of an import lose nothing and double nothing', async () => {
  const unharmed = await startTestDevice();
  let statementCount = 0;
  unharmed.disk.beforeStatement = () => statementCount++;
  await runImport(unharmed);
  unharmed.disk.beforeStatement = undefined;
  const expected = await stored(unharmed);
  expect(expected[0].map(({ local_date }) => local_date)).toEqual(DATES);

  const random = seededRandom(34);
  for (let run = 0; run < 40; run++) {
    const device = await startTestDevice();
    let statementsLeft = Math.floor(random.uniform(0, statementCount));
    await killDuring(
      device,
      () => runImport(device),
      () => statementsLeft-- === 0,
    );
    expect(statementsLeft).toBeLessThan(0);
    await runImport(device);
    expect(await stored(device)).toEqual(expected);
  }
});
