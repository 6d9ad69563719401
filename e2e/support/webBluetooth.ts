import type { Page } from '@playwright/test';
import { createBluetoothStandIns } from '../../dev/bluetooth';
import { createHardware } from '../../dev/testing/memoryPorts';
import { persistedStoresIn } from '../../src/store/persistedStore';

const TRAINER_ID = 'sim-ftms';
const STEP_MS = 100;

function installInPage() {
  const characteristics = new Map();
  const viewOf = (bytes) => new DataView(Uint8Array.from(bytes).buffer);
  const characteristicFor = (uuid) =>
    Object.assign(new EventTarget(), {
      uuid,
      properties: { write: true },
      readValue: async () => viewOf(await window.toTrainer('read', uuid)),
      writeValueWithResponse: (bytes) => window.toTrainer('write', uuid, [...bytes]),
      startNotifications: () => window.toTrainer('subscribe', uuid),
    });
  window.fromTrainer = (uuid, bytes) =>
    Object.assign(characteristics.get(uuid), { value: viewOf(bytes) }).dispatchEvent(
      new Event('characteristicvaluechanged'),
    );
  const gatt = {
    async connect() {
      for (const uuid of await window.toTrainer('connect'))
        characteristics.set(uuid, characteristicFor(uuid));
      return gatt;
    },
    disconnect: () => void window.toTrainer('disconnect'),
    getPrimaryServices: async () => [{ getCharacteristics: async () => [...characteristics.values()] }],
  };
  async function requestDevice() {
    if (!navigator.userActivation.isActive)
      throw new DOMException('Must be handling a user gesture', 'SecurityError');
    return { id: 'chosen', name: 'Smart Trainer Sim', gatt };
  }
  Object.defineProperty(navigator, 'bluetooth', { value: { requestDevice } });
}

/** Gives the page a `navigator.bluetooth` whose far end is the simulated trainer, which runs in the test. */
export async function supplyWebBluetooth(page: Page) {
  const { clock, corePorts } = createHardware({});
  const persistedStore = persistedStoresIn(corePorts.settings, console.error);
  const { ports, controls } = await createBluetoothStandIns({
    ports: corePorts,
    persistedStore,
    addresses: {},
  });
  await controls.permission.request();

  let link;
  // A page that has closed or reloaded hears nothing.
  const forward = (uuid, bytes) =>
    page.evaluate((packet) => window.fromTrainer(...packet), [uuid, [...bytes]]).catch(() => undefined);
  const calls = {
    connect: async () => (link = await ports.radio.connect(TRAINER_ID, () => undefined)).characteristics,
    disconnect: () => ports.radio.disconnect(TRAINER_ID),
    read: async (uuid) => [...(await link.read(uuid))],
    write: (uuid, bytes) => link.write(uuid, Uint8Array.from(bytes)),
    subscribe: (uuid) => link.subscribe(uuid, (bytes) => forward(uuid, bytes)),
  };
  await page.exposeFunction('toTrainer', (name, ...values) => calls[name](...values));
  await page.addInitScript(installInPage);

  const keepTime = () => page.isClosed() || clock.advance(STEP_MS).then(() => setTimeout(keepTime, STEP_MS));
  keepTime();
  return controls;
}
