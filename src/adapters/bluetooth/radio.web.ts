import { SCANNED_SERVICES, SERVICES } from '../../domain/bluetooth/uuids';
import type { Link, Radio } from '../../ports/bluetooth';
import { Refusal } from '../../utils/refusal';
import type { GattServer, WebBluetooth, WebDevice } from './webBluetooth';

const bytesOf = (view: DataView): Uint8Array => new Uint8Array(view.buffer, view.byteOffset, view.byteLength);

async function linkTo(server: GattServer): Promise<Link> {
  const found = [];
  // Overlapping calls fail, and so does asking a service that has no characteristic to show.
  for (const service of await server.getPrimaryServices())
    found.push(...(await service.getCharacteristics().catch(() => [])));
  const byUuid = Object.fromEntries(found.map((each) => [each.uuid, each]));
  return {
    characteristics: Object.keys(byUuid),
    read: async (uuid) => bytesOf(await byUuid[uuid].readValue()),
    write: (uuid, bytes) =>
      byUuid[uuid][byUuid[uuid].properties.write ? 'writeValueWithResponse' : 'writeValueWithoutResponse'](
        bytes,
      ),

    async subscribe(uuid, listener) {
      const characteristic = byUuid[uuid];
      await characteristic.startNotifications();
      characteristic.addEventListener('characteristicvaluechanged', () => {
        if (characteristic.value) listener(bytesOf(characteristic.value));
      });
    },
  };
}

function askForDevice(bluetooth: WebBluetooth): Promise<WebDevice | null> {
  return bluetooth
    .requestDevice({
      filters: SCANNED_SERVICES.map((service) => ({ services: [service] })),
      optionalServices: Object.values(SERVICES),
    })
    .catch((cause: Error) => {
      // A closed chooser and a missing adapter have the same name, and differ only in their message.
      if (cause.name === 'NotFoundError' && /cancel/i.test(cause.message)) return null;
      throw new Refusal('bluetooth.pairing.browserRefused', { detail: cause.message }, { cause });
    });
}

export function createRadio(): Radio | undefined {
  const { bluetooth } = navigator as { bluetooth?: WebBluetooth };
  if (!bluetooth) return undefined;
  const chosen = new Map<string, WebDevice>();

  return {
    // The chooser is the permission, and tells the rider itself when Bluetooth is off.
    permission: { status: async () => 'granted', request: async () => 'granted' },
    onPower(listener) {
      listener(true);
      return () => undefined;
    },

    finder: {
      kind: 'chooser',
      holds: (id) => chosen.has(id),
      async choose() {
        const device = await askForDevice(bluetooth);
        if (!device) return null;
        chosen.set(device.id, device);
        return { id: device.id, name: device.name || null, services: [] };
      },
    },

    async connect(id, onDrop) {
      const device = chosen.get(id);
      if (!device) throw new Error('The device has not been chosen since the page loaded');
      const server = await device.gatt.connect();
      device.ongattserverdisconnected = onDrop;
      return linkTo(server);
    },

    async disconnect(id) {
      const device = chosen.get(id);
      if (!device) return;
      device.ongattserverdisconnected = null;
      device.gatt.disconnect();
    },
  };
}
