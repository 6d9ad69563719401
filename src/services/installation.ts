import type { CorePorts } from '../ports/core';

const DEVICE_ID_KEY = 'deviceId';
const GENERATION_KEY = 'databaseGeneration';

export interface Installation {
  deviceId: string;
  databaseFile: string;
}

const databaseFileOf = (generation: number): string =>
  generation === 0 ? 'cobblewatt.db' : `cobblewatt-${generation}.db`;

const currentGeneration = async ({ settings }: CorePorts): Promise<number> =>
  Number(await settings.get(GENERATION_KEY));

export async function readInstallation(ports: CorePorts): Promise<Installation> {
  let deviceId = await ports.settings.get(DEVICE_ID_KEY);
  if (!deviceId) await ports.settings.set(DEVICE_ID_KEY, (deviceId = ports.random.uuid()));
  return { deviceId, databaseFile: databaseFileOf(await currentGeneration(ports)) };
}

/** The next start makes a new database. The one that would not open stays on the device, untouched. */
export async function setDatabaseAside(ports: CorePorts): Promise<void> {
  await ports.settings.set(GENERATION_KEY, String((await currentGeneration(ports)) + 1));
}

/** Deletes every database, those set aside too, and all settings. The app must have stopped. */
export async function eraseInstallation(ports: CorePorts): Promise<void> {
  for (let generation = await currentGeneration(ports); generation >= 0; generation--) {
    await ports.sql.remove(databaseFileOf(generation));
  }
  await ports.settings.clear();
  ports.files?.discardCopies?.();
}
