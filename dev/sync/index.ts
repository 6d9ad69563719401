import type { SyncPorts } from '../../src/ports/sync';
import type { StandInContext, StandIns } from '../core';
import { SWITCHES_PATH, switchesSchema, type Switches } from './switches';

export interface SyncControls {
  /** Changes the dev server's switches for every device, and gives them all. */
  setSwitches(changes: Partial<Switches>): Promise<Switches>;
}

export async function createSyncStandIns({
  addresses,
}: StandInContext): Promise<StandIns<SyncPorts, SyncControls>> {
  return {
    ports: { syncServerUrl: addresses.sync },
    controls: {
      async setSwitches(changes) {
        const query = new URLSearchParams(
          Object.entries(changes).map(([name, value]) => [name, String(value)]),
        );
        // Not through the app's network, which airplane mode may have cut.
        const response = await fetch(`${addresses.sync}${SWITCHES_PATH}?${query}`, { method: 'PUT' });
        return switchesSchema.parse(await response.json());
      },
    },
  };
}
