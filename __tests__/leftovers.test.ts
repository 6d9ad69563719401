import { gpxFileOf, road } from '../dev/routes/roads';
import { connectedPhone, saveRide, serveStandIns, statuses } from './deliveries/support';
import { pass, startRider } from './recording/support';

serveStandIns();

test('a recovered ride whose route is gone records no position', async () => {
  const device = await startRider();
  const route = await device.app.routes.importFile(gpxFileOf('Hill', road([{ lengthM: 3000, gradePct: 4 }])));
  await device.app.recording.start({ kind: 'indoor', routeId: route.id });
  await pass(device, 60);
  await device.app.routes.remove(route.id);
  await device.relaunch(5000);
  device.app.recording.resume();
  await pass(device, 60);
  expect(device.app.recording.snapshot().position).toBeNull();
});

test('a ride with no second in it is not uploaded', async () => {
  const device = await connectedPhone('activity_a');
  await device.app.recording.start({ kind: 'indoor', isPowerFree: true });
  const { id } = await device.app.recording.save({}, (tx, ride) => device.app.deliveries.enqueue(tx, ride));
  for (let poll = 0; poll < 3; poll++) await device.app.deliveries.flush();
  expect(await statuses(device, id)).toEqual({});
});

test('a deleted ride’s upload records go with it', async () => {
  const device = await connectedPhone('activity_a');
  const id = await saveRide(device);
  for (let poll = 0; poll < 3; poll++) await device.app.deliveries.flush();
  await device.app.rides.remove(id);
  expect(await device.app.db.all('SELECT id FROM deliveries')).toEqual([]);
});

test('a sign-in that cannot be stored keeps no token', async () => {
  const { app, disk } = await connectedPhone();
  disk.beforeStatement = (statement) => {
    if (statement === 'COMMIT') throw new Error('database or disk is full');
  };
  await expect(app.connections.connect('activity_a')).rejects.toThrow('errors.writeFailed');
  expect(await app.ports.secrets.get('service.activity_a.access')).toBeNull();
});
