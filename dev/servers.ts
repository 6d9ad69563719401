import { PORT_OFFSETS, type RunningServer } from './addresses';
import { startServiceStandIns } from './deliveries/startServer';
import { startSyncForDev } from './sync/startServer';

/** The servers that the dev entry talks to, on loopback beside the app's port. */
export function startNeighbours(appPort: number, databaseUrl?: string): Promise<RunningServer[]> {
  return Promise.all([
    startServiceStandIns(appPort + PORT_OFFSETS.services),
    startSyncForDev(appPort + PORT_OFFSETS.sync, databaseUrl),
  ]);
}
