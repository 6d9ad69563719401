import { createInProcessStandIn } from '../../dev/sync/standIn';
import { linkDevices, startSyncDevice, syncAll } from '../../dev/sync/testGroup';
import {
  account,
  addresses,
  killAtStep,
  requestLog,
  saveRide,
  serveStandIns,
  statuses,
  until,
  workoutsOn,
} from './support';

serveStandIns();

/** Linked devices, each with health access where it has a store, and all signed in to one account. */
async function household(service, ...kinds) {
  const server = createInProcessStandIn();
  const devices = await Promise.all(kinds.map((kind) => startSyncDevice(server, { kind, addresses })));
  await linkDevices(...devices);
  await syncAll(...devices);
  for (const { app } of devices) {
    await app.healthAccess.request();
    if (service) await app.connections.connect(service);
  }
  return devices;
}

async function workOff(...devices) {
  for (let round = 0; round < 2; round++) {
    await syncAll(...devices);
    await Promise.all(devices.map(({ app }) => app.deliveries.flush()));
  }
  await syncAll(...devices);
}

const healthEntries = (id, ...phones) => phones.flatMap(workoutsOn).filter(({ rideId }) => rideId === id);

test('a kill at each step of an upload, with two phones, ends with one activity and one health entry', async () => {
  const [phone, other] = await household('activity_a', 'phone', 'phone');
  let step = 0;
  for (let wasKilled = true; wasKilled;) {
    const id = await saveRide(phone);
    await syncAll(phone, other);
    wasKilled = await killAtStep(phone, ++step);
    await workOff(other);
    await phone.relaunch();
    await workOff(phone, other);

    const { activities, received } = await account(phone, 'activity_a');
    // The stand-in would merge a repeat, so the files that reached it are counted too.
    expect([step, activities.length, received.length]).toEqual([step, step, step]);
    expect(healthEntries(id, phone, other)).toHaveLength(1);
    for (const device of [phone, other])
      expect(await statuses(device, id)).toEqual({ activity_a: 'done', health: 'done' });
  }
  expect(step).toBeGreaterThan(20);
});

test('a kill at each step of claiming a desktop ride leaves it in one phone’s health store', async () => {
  const [desktop, phone, other] = await household(null, 'desktop', 'phone', 'phone');
  let step = 0;
  for (let wasKilled = true; wasKilled;) {
    const id = await saveRide(desktop, { kind: 'indoor', device: 'desktop' });
    await syncAll(desktop, phone);
    wasKilled = await killAtStep(phone, ++step);
    await workOff(other);
    await phone.relaunch();
    await workOff(phone, desktop);
    expect(healthEntries(id, phone, other)).toHaveLength(1);
    expect(await statuses(desktop, id)).toEqual({ health: 'done' });
  }
  for (const device of [phone, other]) expect(workoutsOn(device).length).toBeGreaterThan(3);
});

test('a TV’s ride waits for a phone, and of two that race for it one writes it', async () => {
  const [tv, ...phones] = await household(null, 'tv', 'phone', 'phone');
  const id = await saveRide(tv, { kind: 'indoor', device: 'tv' });
  await workOff(tv);
  expect(await tv.app.deliveries.ofRide(id)).toMatchObject([{ status: 'pending', ownerDeviceId: null }]);
  await workOff(tv, ...phones);
  expect(healthEntries(id, ...phones)).toMatchObject([{ isIndoor: true }]);
  expect(await statuses(tv, id)).toEqual({ health: 'done' });
});

test('a phone writes a synced desktop ride without being asked', async () => {
  const [desktop, phone] = await household(null, 'desktop', 'phone');
  const id = await saveRide(desktop, { device: 'desktop' });
  await syncAll(desktop, phone);
  await until(phone, () => workoutsOn(phone).length > 0);
  expect(workoutsOn(phone)).toMatchObject([{ rideId: id }]);
});

test('an upload whose reply is lost makes one activity, is done on both devices, and is not tried again', async () => {
  const [phone, other] = await household('activity_b', 'phone', 'phone');
  await account(phone, 'activity_b', { fault: 'lost_reply' });
  const id = await saveRide(phone);
  await phone.app.deliveries.flush();
  await syncAll(phone, other);
  expect((await statuses(other, id)).activity_b).toBe('pending');

  await workOff(phone, other);
  for (const device of [phone, other]) {
    expect((await statuses(device, id)).activity_b).toBe('done');
    const requests = requestLog(device);
    await device.app.deliveries.flush();
    expect(requests).toEqual([]);
  }
  expect((await account(other, 'activity_b')).received).toHaveLength(1);
});

test('"Send from this device" takes over from a phone that is away, which then sends nothing', async () => {
  const [away, phone] = await household('activity_b', 'phone', 'phone');
  const id = await saveRide(away);
  await syncAll(away, phone);
  await workOff(phone);
  expect(await statuses(phone, id)).toEqual({ activity_b: 'pending', health: 'pending' });

  phone.controls.airplaneMode.setState({ isOn: true });
  await expect(phone.app.deliveries.send(id, 'health')).rejects.toThrow('deliveries.takeOverLater');
  phone.controls.airplaneMode.setState({ isOn: false });
  await phone.app.deliveries.send(id, 'health');
  await phone.app.deliveries.send(id, 'activity_b');

  await workOff(phone, away);
  expect(await statuses(away, id)).toEqual({ activity_b: 'done', health: 'done' });
  expect([workoutsOn(phone).length, workoutsOn(away).length]).toEqual([1, 0]);
  expect((await account(phone, 'activity_b')).received).toHaveLength(1);
});
