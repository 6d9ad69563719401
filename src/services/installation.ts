import type { CorePorts } from '../ports/core';

const DEVICE_ID_KEY = 'deviceId';
const DATABASE_FILE_KEY = 'databaseFile';

export interface Installation {
  deviceId: string;
  databaseFile: string;
}

export async function readInstallation({ settings, random }: CorePorts): Promise<Installation> {
  let deviceId = await settings.get(DEVICE_ID_KEY);
  if (!deviceId) await settings.set(DEVICE_ID_KEY, (deviceId = random.uuid()));
  return { deviceId, databaseFile: (await settings.get(DATABASE_FILE_KEY)) ?? 'cobblewatt.db' };
}
