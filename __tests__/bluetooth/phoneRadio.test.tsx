import { DeviceEventEmitter, NativeModules, PermissionsAndroid, Platform } from 'react-native';
import { startTestDevice } from '../../dev/testing/testDevice';
import { road } from './bench';

// react-native-ble-plx's own JavaScript runs here, over a native half whose far end is the simulator.
const EVENTS = ['ScanEvent', 'ReadEvent', 'StateChangeEvent', 'RestoreStateEvent', 'DisconnectionEvent'];
NativeModules.BlePlx = Object.fromEntries(EVENTS.map((name) => [name, name]));
const { BleManager } = jest.requireActual('react-native-ble-plx');
const { createRadio } = jest.requireActual('../../src/adapters/bluetooth/radio');

function nativeHalfOver(simulated) {
  const emit = (event, ...payload) => DeviceEventEmitter.emit(event, [null, ...payload]);
  const valued = (bytes) => ({ value: Buffer.from(bytes).toString('base64') });
  const itself = async (id) => ({ id });
  let link;
  return {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createClient: jest.fn(),
    state: jest.fn(async () => 'PoweredOn'),
    stopDeviceScan: async () => undefined,
    connectedDevices: async () => [],
    isDeviceConnected: async () => false,
    requestMTUForDevice: () => Promise.reject(new Error('{"errorCode":206}')),
    discoverAllServicesAndCharacteristicsForDevice: itself,
    servicesForDevice: async () => [{ id: 1 }],
    characteristicsForService: async () =>
      link.characteristics.map((id) => ({ id, uuid: id, isWritableWithResponse: true })),
    readCharacteristic: async (uuid) => valued(await link.read(uuid)),
    writeCharacteristic: (uuid, value) => link.write(uuid, new Uint8Array(Buffer.from(value, 'base64'))),
    cancelDeviceConnection: simulated.disconnect,
    async startDeviceScan() {
      simulated.finder.scan(({ id, name, services }) => {
        for (const part of [{ serviceUUIDs: services }, { localName: name }, { localName: name }])
          emit('ScanEvent', { id, ...part });
      });
    },
    async connectToDevice(id) {
      link = await simulated.connect(id, () => emit('DisconnectionEvent', { id }));
      return { id };
    },
    monitorCharacteristic: (uuid, transaction) =>
      new Promise(() => link.subscribe(uuid, (bytes) => emit('ReadEvent', valued(bytes), transaction))),
  };
}

async function phoneThatAllows(isAllowed: (permission: string) => boolean) {
  const room = await startTestDevice();
  await room.controls.bluetooth.permission.request();
  const native = Object.assign(NativeModules.BlePlx, nativeHalfOver(room.app.ports.radio));
  BleManager.sharedInstance = null;
  if (Platform.OS === 'android') {
    const answers = {};
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
    jest.spyOn(PermissionsAndroid, 'check').mockImplementation(async (name) => answers[name] === 'granted');
    jest.spyOn(PermissionsAndroid, 'requestMultiple').mockImplementation(async (names) => {
      for (const name of names) answers[name] = isAllowed(name) ? 'granted' : 'denied';
      return answers;
    });
  } else if (!isAllowed('BLUETOOTH')) native.state.mockResolvedValue('Unauthorized');
  const radio = createRadio(room.corePorts.settings);
  const { app } = await startTestDevice({ ports: { radio, clock: room.clock } });
  return { app, radio, native, clock: room.clock, simulator: room.controls.bluetooth };
}

test('nothing touches Bluetooth before the rider is asked, and a refusal is remembered', async () => {
  const { radio, native } = await phoneThatAllows(() => false);
  expect(await radio.permission.status()).toBe('undetermined');
  expect(native.createClient).not.toHaveBeenCalled();
  expect(await radio.permission.request()).toBe('denied');
  expect(await radio.permission.status()).toBe('denied');
});

test('only Android needs location to search, and says so', async () => {
  const { radio, clock } = await phoneThatAllows((permission) => !permission.includes('LOCATION'));
  const errors = [];
  const stop = radio.finder.scan(jest.fn(), ({ key }) => errors.push(key));
  await clock.advance(0);
  stop();
  expect(errors).toEqual(Platform.OS === 'android' ? ['bluetooth.pairing.locationDenied'] : []);
});

test('a trainer is found, steered, lost and found again', async () => {
  const { app, radio, clock, simulator } = await phoneThatAllows(() => true);
  simulator.rider.setState({ powerW: 240 });
  await app.sensorPairing.requestAccess();
  const sightings = [];
  const stop = radio.finder.scan((found) => found.id === 'sim-ftms' && sightings.push(found), jest.fn());
  await clock.advance(0);
  stop();
  expect(sightings.map(({ name }) => name)).toEqual([null, 'Smart Trainer Sim']);

  app.sensorPairing.pair(sightings[1]);
  app.sensors.engage('indoor');
  app.trainer.setTarget(road(-2, 'gravel'));
  await clock.advance(1000);
  simulator.switchedOn.setState({ trainer: false });
  await clock.advance(4000);
  expect(app.trainer.status().link).toBe('lost');
  simulator.switchedOn.setState({ trainer: true });
  await clock.advance(3000);
  expect(app.sensors.current().powerW).toBe(240);
  const opening = ['00', '07', '11 00 00 38 FF 50 33'];
  expect(simulator.writes.getState().log.map(({ hex }) => hex)).toEqual([...opening, ...opening]);
});
