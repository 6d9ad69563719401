import { startSyncForDev } from './startServer';
import { newBearer, wireClient } from './wireClient';

test('the stand-in’s switches reach one group, or all', async () => {
  const { url, description, stop } = await startSyncForDev(0);
  const bearer = newBearer();
  const flip = (query, headers = {}) => fetch(`${url}/switches?${query}`, { method: 'PUT', headers });
  try {
    expect(description).toContain('the stand-in');
    await flip('fault=rate_limited', { authorization: bearer });
    expect(await wireClient(url, bearer).changes()).toMatchObject({ status: 429, retryAfter: '30' });
    expect((await wireClient(url).changes()).status).toBe(200);

    await flip('fault=offline');
    await expect(wireClient(url).changes()).rejects.toThrow('fetch failed');

    await flip('fault=none&delayMs=60');
    const startedAt = performance.now();
    expect((await wireClient(url).changes()).status).toBe(200);
    expect(performance.now() - startedAt).toBeGreaterThan(50);
  } finally {
    await stop();
  }
});
