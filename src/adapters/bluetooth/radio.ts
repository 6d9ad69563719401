import { base64 } from '@scure/base';
import { Platform } from 'react-native';
import { BleManager, State, type Device, type Subscription } from 'react-native-ble-plx';
import type { Link, Radio } from '../../ports/bluetooth';
import type { KeyValueStore } from '../../ports/system';
import { createSerialQueue } from '../../utils/serialQueue';
import { createPhonePermission } from './phonePermission';
import { createPhoneScanner } from './phoneScanner';

/** Android's default of 23 would cut long packets short. iOS negotiates by itself. */
const ANDROID_MTU = 185;
/** Android dials one device at a time, so one that is absent must soon let the next have its turn. */
const ANDROID_TURN_MS = 5000;

async function linkTo(device: Device): Promise<Link> {
  if (Platform.OS === 'android') await device.requestMTU(ANDROID_MTU).catch(() => undefined);
  await device.discoverAllServicesAndCharacteristics();
  const services = await device.services();
  const found = await Promise.all(services.map((service) => service.characteristics()));
  const byUuid = Object.fromEntries(found.flat().map((each) => [each.uuid.toLowerCase(), each]));
  return {
    characteristics: Object.keys(byUuid),
    read: async (uuid) => base64.decode((await byUuid[uuid].read()).value ?? ''),

    async write(uuid, bytes) {
      const way = byUuid[uuid].isWritableWithResponse ? 'writeWithResponse' : 'writeWithoutResponse';
      await byUuid[uuid][way](base64.encode(bytes));
    },

    async subscribe(uuid, listener, onFailure) {
      // The library ends a monitor by itself when the connection goes.
      byUuid[uuid].monitor(
        (error, changed) => (error ? onFailure(error) : listener(base64.decode(changed?.value ?? ''))),
        undefined,
        // Offered both, Android would take notifications, but a control point answers by indication.
        byUuid[uuid].isWritableWithResponse ? 'indication' : 'notification',
      );
    },
  };
}

export function createRadio(settings: KeyValueStore): Radio | undefined {
  let created: BleManager | undefined;
  // Creating the manager is what makes iOS ask for permission, so it waits until it is needed.
  const manager = (): BleManager =>
    (created ??= new BleManager({
      restoreStateIdentifier: 'cobblewatt',
      restoreStateFunction: () => undefined,
    }));
  const attempts = new Map<string, { dropWatch?: Subscription }>();
  const inTurn = createSerialQueue();

  function dial(id: string, isStillWanted: () => boolean): Promise<Device> {
    if (Platform.OS !== 'android') return manager().connectToDevice(id, {});
    return inTurn(async () => {
      if (!isStillWanted()) throw new Error('The connection was called off');
      // Android's cache may hold the services of a trainer that had not finished starting.
      return manager().connectToDevice(id, { timeout: ANDROID_TURN_MS, refreshGatt: 'OnConnected' });
    });
  }

  return {
    permission: createPhonePermission(manager, settings),
    finder: createPhoneScanner(manager),

    onPower(listener) {
      const watch = manager().onStateChange((state) => {
        if (state !== State.Unknown) listener(state === State.PoweredOn);
      }, true);
      return () => watch.remove();
    },

    async connect(id, onDrop) {
      const attempt: { dropWatch?: Subscription } = {};
      attempts.set(id, attempt);
      const device = await dial(id, () => attempts.get(id) === attempt);
      // No sooner: Android reports a failed attempt as a disconnection too.
      attempt.dropWatch = device.onDisconnected(onDrop);
      return linkTo(device);
    },

    async disconnect(id) {
      attempts.get(id)?.dropWatch?.remove();
      attempts.delete(id);
      await manager().cancelDeviceConnection(id);
    },
  };
}
