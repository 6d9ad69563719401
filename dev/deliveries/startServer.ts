import type { RunningServer } from '../addresses';

export async function startServiceStandIns(_port: number): Promise<RunningServer> {
  return { description: '', stop: async () => undefined };
}
