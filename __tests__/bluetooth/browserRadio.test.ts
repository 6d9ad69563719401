import { startTestDevice } from '../../dev/testing/testDevice';
import { createRadio } from '../../src/adapters/bluetooth/radio.web';
import { road } from './bench';

/** A Web Bluetooth device whose far end is the simulator. Its values are views into larger buffers. */
function webDevice(simulated, simulatedId, id) {
  const viewOf = (bytes) => new DataView(Uint8Array.of(0xee, ...bytes, 0xee).buffer, 1, bytes.length);
  const characteristicOn = (link) => (uuid) => {
    const characteristic = Object.assign(new EventTarget(), {
      uuid,
      properties: { write: true },
      readValue: async () => viewOf(await link.read(uuid)),
      writeValueWithResponse: (bytes) => link.write(uuid, bytes),
      startNotifications: () =>
        link.subscribe(uuid, (bytes) => {
          characteristic.value = viewOf(bytes);
          characteristic.dispatchEvent(new Event('characteristicvaluechanged'));
        }),
    });
    return characteristic;
  };
  const device = {
    id,
    name: 'Smart Trainer Sim',
    gatt: {
      disconnect: () => void simulated.disconnect(simulatedId),
      async connect() {
        const link = await simulated.connect(simulatedId, () => device.ongattserverdisconnected?.());
        const services = [
          { getCharacteristics: () => Promise.reject(new DOMException('None found', 'NotFoundError')) },
          { getCharacteristics: async () => link.characteristics.map(characteristicOn(link)) },
        ];
        return { getPrimaryServices: async () => services };
      },
    },
  };
  return device;
}

function radioIn(bluetooth) {
  Object.defineProperty(globalThis, 'navigator', { value: { bluetooth }, configurable: true });
  return createRadio();
}

test('a browser without Web Bluetooth has no radio', () => {
  expect(radioIn(undefined)).toBeUndefined();
});

test('closing the chooser is no error, but a missing adapter is', async () => {
  const choose = (message) =>
    radioIn({
      requestDevice: () => Promise.reject(new DOMException(message, 'NotFoundError')),
    }).finder.choose();
  expect(await choose('User cancelled the requestDevice() chooser.')).toBeNull();
  await expect(choose('Bluetooth adapter not available.')).rejects.toMatchObject({
    key: 'bluetooth.pairing.browserRefused',
  });
});

test('a chosen trainer is steered, reconnects by itself, and after a reload waits to be chosen again', async () => {
  const { app: room, clock, controls } = await startTestDevice();
  const { rider, brake, dropLink, permission } = controls.bluetooth;
  await permission.request();
  rider.setState({ powerW: 230 });
  let choices = 0;
  const bluetooth = {
    requestDevice: async () => webDevice(room.ports.radio, 'sim-ftms', `chosen-${++choices}`),
  };
  const ports = { clock, radio: radioIn(bluetooth) };
  const browser = await startTestDevice({ ports });
  const choose = async () => browser.app.sensorPairing.pair(await ports.radio.finder.choose());

  await choose();
  browser.app.sensors.engage('indoor');
  await clock.advance(1000);
  dropLink('trainer');
  browser.app.trainer.setTarget(road(4));
  await clock.advance(4000);
  expect([browser.app.sensors.current().powerW, brake.getState().gradePct]).toEqual([230, 4]);

  await browser.app.stop();
  ports.radio = radioIn(bluetooth);
  await browser.relaunch();
  browser.app.sensors.engage('indoor');
  await clock.advance(1000);
  const devices = () => browser.app.liveSensors.getState().devices;
  expect(devices()).toMatchObject([{ role: 'trainer', link: 'idle', needsChoosing: true }]);
  await choose();
  await clock.advance(1000);
  expect(devices()).toMatchObject([{ id: 'chosen-2', link: 'connected' }]);
});
