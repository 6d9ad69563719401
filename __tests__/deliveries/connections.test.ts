import { authorizeWithTestLogin } from '../../dev/deliveries/scriptedSignIn';
import { servicesAt } from '../../dev/deliveries/services';
import { createHardware } from '../../dev/testing/memoryPorts';
import { everythingIncluded } from '../../src/adapters/deliveries/entitlements';
import { createHttpServices } from '../../src/adapters/deliveries/httpServices';
import { createTokenVault, tokenRefOf } from '../../src/services/deliveries/tokenVault';
import {
  account,
  addresses,
  connectedPhone,
  intercept,
  requestLog,
  saveRide,
  serveStandIns,
  statuses,
  until,
} from './support';

serveStandIns();

const tokensOn = (device, service) => createTokenVault(device.corePorts.secrets).read(tokenRefOf(service));

describe('signing in', () => {
  test('tokens are in secure storage, and the database holds only their key', async () => {
    const device = await connectedPhone('activity_a');
    expect(await tokensOn(device, 'activity_a')).toEqual({
      access: expect.stringMatching(/^access-/),
      refresh: expect.stringMatching(/^refresh-/),
    });
    expect(await device.app.db.all('SELECT * FROM connections')).toEqual([
      { service: 'activity_a', token_ref: 'service.activity_a', auto_upload: 1, needs_sign_in: 0 },
    ]);
  });

  test('calls that meet a 401 together share one refresh, and the rotated token works next time', async () => {
    const device = await connectedPhone('route_service');
    const requests = requestLog(device);
    for (const refreshes of [1, 2]) {
      await device.controls.deliveries.expireTokens();
      await Promise.all([null, '2', null].map((page) => device.app.routeCatalogue.page(page)));
      expect(requests.filter((path) => path === '/token')).toHaveLength(refreshes);
    }
  });

  test('after one refresh a 401 asks for a sign-in, and the ride waits for it', async () => {
    const device = await connectedPhone('activity_b');
    await account(device, 'activity_b', { fault: 'unauthorized' });
    const requests = requestLog(device);
    const id = await saveRide(device);
    await device.app.deliveries.flush();
    await device.app.deliveries.flush();
    expect(requests).toEqual(['/activities', '/token']);
    expect(await device.app.connections.list()).toMatchObject([{ needsSignIn: true }]);
    expect((await statuses(device, id)).activity_b).toBe('pending');

    await device.app.connections.connect('activity_b');
    await until(device, async () => (await statuses(device, id)).activity_b === 'done');
  });

  test('an outage during a refresh does not sign the rider out', async () => {
    const device = await connectedPhone('route_service');
    await device.controls.deliveries.expireTokens();
    const mend = intercept(device, async (url, send) =>
      url.endsWith('/token') ? new Response('', { status: 502 }) : send(),
    );
    await expect(device.app.routeCatalogue.page(null)).rejects.toThrow('serviceProblems.unavailable');
    mend();
    expect((await device.app.routeCatalogue.page(null)).items).not.toEqual([]);
  });

  test('disconnecting erases the tokens, and what was waiting is not sent to the next account', async () => {
    const device = await connectedPhone('activity_b');
    const id = await saveRide(device);
    await device.app.connections.disconnect('activity_b');
    for (const kind of ['access', 'refresh'])
      expect(await device.corePorts.secrets.get(`service.activity_b.${kind}`)).toBeNull();
    await device.app.connections.connect('activity_b');
    await device.app.deliveries.flush();
    expect((await statuses(device, id)).activity_b).toBe('off');
  });

  test('erasing all data erases the tokens', async () => {
    const device = await connectedPhone('activity_a', 'route_service');
    await device.app.prepareErase();
    for (const service of ['activity_a', 'route_service']) expect(await tokensOn(device, service)).toBeNull();
  });

  test('a code is worthless without its PKCE verifier', async () => {
    const { corePorts } = createHardware();
    const { activity_a: service } = servicesAt(addresses.services, corePorts, async (settings) => ({
      ...(await authorizeWithTestLogin(corePorts.random)(settings)),
      codeVerifier: 'another',
    }));
    await expect(service.signIn()).rejects.toThrow('serviceProblems.unauthorized');
  });

  test('an address without TLS is never contacted, and a service without a name is absent', async () => {
    const [fetch, authorize] = [jest.fn(), jest.fn()];
    const ports = { ...createHardware().corePorts, network: { fetch } };
    const { activity_a: service } = servicesAt('http://service.invalid', ports, authorize);
    await expect(service.signIn()).rejects.toThrow('serviceProblems.misconfigured');
    await expect(service.list({ token: 'secret' }, 'ride')).rejects.toThrow('serviceProblems.misconfigured');
    expect([...fetch.mock.calls, ...authorize.mock.calls]).toEqual([]);

    const unnamed = { name: '' };
    expect(
      createHttpServices(
        { activity_a: unnamed, activity_b: unnamed, route_service: unnamed },
        ports,
        authorize,
      ),
    ).toEqual({});
  });
});

describe('the route service', () => {
  test('routes come in pages, keep their surfaces, and a second import adds none', async () => {
    const { app } = await connectedPhone('route_service');
    const first = await app.routeCatalogue.page(null);
    const last = await app.routeCatalogue.page(first.nextPage);
    expect([first.items.length, last.items.length, last.nextPage]).toEqual([4, 2, null]);

    const picked = [first.items[0], last.items[1]];
    const [{ added }] = await Promise.all([
      app.routeCatalogue.importAll(picked),
      app.routeCatalogue.importAll(picked),
    ]);
    expect(await app.routes.list()).toHaveLength(2);
    expect(added[0]).toMatchObject({ name: 'Millstone Classic', source: 'service', externalId: 'route-1' });
    expect(added[0].surfaces.slice(0, 4).map(({ surface }) => surface)).toEqual([
      'paved',
      'cobbles',
      'gravel',
      'dirt',
    ]);

    await app.routes.remove(added[0].id);
    expect((await app.routeCatalogue.importAll(picked)).added).toHaveLength(1);
  });

  test('a bad route does not stop the rest, and a service that is down does', async () => {
    const device = await connectedPhone('route_service');
    const { items } = await device.app.routeCatalogue.page(null);
    intercept(device, async (url, send) => {
      if (url.endsWith('route-1')) return Response.json({ gpx: '<gpx></gpx>' });
      return url.endsWith('route-3') ? new Response('', { status: 503 }) : send();
    });
    const { added, refused } = await device.app.routeCatalogue.importAll(items);
    expect(added).toMatchObject([{ externalId: 'route-2' }]);
    expect(refused.map(({ route }) => route.id)).toEqual(['route-1', 'route-3']);
  });
});

describe('entitlements', () => {
  test('production offers nothing, and pretends no purchase', async () => {
    expect(await everythingIncluded.getStatus()).toEqual({ state: 'not_offered', product: null });
    expect(await everythingIncluded.purchase('anything')).toBe('unavailable');
    expect(await everythingIncluded.restore()).toBe('unavailable');
  });

  test.each(['active', 'expired', 'cancelled'])('a subscription that is %s locks no ride', async (state) => {
    const device = await connectedPhone('activity_b');
    const { app, clock, controls } = device;
    controls.deliveries.subscription.setState({ state });
    expect(await app.ports.entitlements.getStatus()).toMatchObject({ state });
    await app.recording.start({ kind: 'indoor', type: 'road', bikeId: null });
    await clock.advance(10_000);
    await app.recording.end();
    const { id } = await app.recording.save({ name: 'Spin' }, app.deliveries.enqueue);
    await app.deliveries.flush();
    expect(await statuses(device, id)).toEqual({ activity_b: 'done', health: 'done' });
  });
});
