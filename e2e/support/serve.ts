import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PORT_OFFSETS } from '../../dev/addresses';
import { startNeighbours } from '../../dev/servers';
import { exportWeb, serveFolder } from '../../dev/webExport';
import { APP_PORT } from './addresses';

/** Playwright's global setup: both web builds and the stand-in servers. */
export default async function serve() {
  // Served from outside the checkout, the production build can lean on no file of ours.
  const production = mkdtempSync(join(tmpdir(), 'cobblewatt-'));
  cpSync(await exportWeb('production'), production, { recursive: true });
  const sites = [
    await serveFolder(await exportWeb('dev'), APP_PORT),
    await serveFolder(production, APP_PORT + PORT_OFFSETS.production),
  ];
  const neighbours = await startNeighbours(APP_PORT);
  return async () => {
    for (const site of sites) site.close().closeAllConnections();
    await Promise.all(neighbours.map((server) => server.stop()));
    rmSync(production, { recursive: true });
  };
}
