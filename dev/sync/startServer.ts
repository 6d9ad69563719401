import type { RunningServer } from '../addresses';

export async function startSyncForDev(_port: number, _databaseUrl?: string): Promise<RunningServer> {
  return { description: '', stop: async () => undefined };
}
