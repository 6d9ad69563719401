import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { startServiceStandIns } from '../../dev/deliveries/startServer';
import { draftOf, ridden } from '../../dev/testing/ridden';
import { startTestDevice } from '../../dev/testing/testDevice';

export const addresses = { services: '' };

/** Gives each test of the file stand-in services of its own. */
export function serveStandIns() {
  let server;
  beforeEach(async () => {
    server = await startServiceStandIns(0);
    addresses.services = server.url;
  });
  afterEach(() => server.stop());
}

export async function connectedPhone(...services) {
  const device = await startTestDevice({ addresses });
  await device.app.healthAccess.request();
  for (const service of services) await device.app.connections.connect(service);
  return device;
}

export const STEADY = ridden([60, { powerW: 200, heartRate: 140, cadence: 90 }]);

export async function saveRide({ app }, { samples = STEADY, choices, ...facts } = {}) {
  const draft = draftOf('2026-06-10T06:00:00Z', samples, { id: randomUUID(), distanceM: 500, ...facts });
  return (await app.rides.add(draft, (tx, ride) => app.deliveries.enqueue(tx, ride, choices))).id;
}

export async function statuses({ app }, rideId) {
  const deliveries = await app.deliveries.ofRide(rideId);
  return Object.fromEntries(deliveries.map(({ destination, status }) => [destination, status]));
}

export const account = (device, service, changes?) => device.controls.deliveries.account(service, changes);
export const workoutsOn = (device) => device.controls.deliveries.health.written.getState().workouts;

/** Puts `around(url, send)` in the way of every request that the app makes. */
export function intercept({ corePorts: { network } }, around) {
  const { fetch } = network;
  network.fetch = (url, init) => around(url, () => fetch(url, init), init);
  return () => void (network.fetch = fetch);
}

export function requestLog(device) {
  const paths = [];
  intercept(device, (url, send) => {
    paths.push(new URL(url).pathname.replace(/^\/\w+(\/api)?/, ''));
    return send();
  });
  return paths;
}

/** Lets real requests finish while the app's own clock stands still. */
export async function until({ clock }, holds) {
  while (!(await holds())) await Promise.all([clock.advance(0), sleep(2)]);
}

/**
 * Works the queue, and kills the app at its nth step: a statement, or either side of a request or a health
 * write. False if the work had fewer steps.
 */
export async function killAtStep(device, nth) {
  const { health } = device.controls.deliveries;
  const { write } = health;
  let steps = 0;
  let onKilled;
  const killed = new Promise((resolve) => (onKilled = resolve));
  function step() {
    if (++steps !== nth) return;
    device.kill();
    onKilled();
    return new Promise(() => undefined);
  }
  async function between(act) {
    await step();
    const result = await act();
    await step();
    return result;
  }
  const restore = intercept(device, (_url, send) => between(send));
  health.write = (entry) => between(() => write(entry));
  device.disk.beforeStatement = () => void step();
  await Promise.race([killed, device.app.deliveries.flush()]);
  restore();
  health.write = write;
  device.disk.beforeStatement = undefined;
  return steps >= nth;
}
