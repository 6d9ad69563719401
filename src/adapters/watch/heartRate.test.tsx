import { setImmediate } from 'node:timers/promises';
import { PermissionsAndroid } from 'react-native';
import { createHardware } from '../../../dev/testing/memoryPorts';
import { heartRateOver } from './heartRate';

function setUp() {
  const calls = [];
  const bridge = {
    addListener: () => ({ remove: () => undefined }),
    startExercise: jest.fn(async () => void calls.push('start')),
    endExercise: async () => void calls.push('end'),
  };
  const check = jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
  const ask = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
  return { calls, bridge, check, ask, sensor: heartRateOver(bridge, createHardware().corePorts.settings) };
}

test('a refusal is asked once and starts no exercise, until it is lifted in mid-ride', async () => {
  const { calls, check, ask, sensor } = setUp();
  expect(await sensor.permission.status()).toBe('undetermined');
  expect([await sensor.permission.request(), await sensor.permission.request()]).toEqual([
    'denied',
    'denied',
  ]);
  expect(ask).toHaveBeenCalledTimes(1);
  sensor.watch(jest.fn(), jest.fn());
  await setImmediate();
  expect(calls).toEqual([]);

  check.mockResolvedValue(true);
  await sensor.permission.status();
  await sensor.permission.status();
  await setImmediate();
  expect(calls).toEqual(['start']);
});

test('End and a quick Resume reach the platform in order, and its failure is passed on', async () => {
  const { calls, bridge, check, sensor } = setUp();
  const onFailure = jest.fn();
  check.mockResolvedValue(true);
  sensor.watch(jest.fn(), onFailure)();
  sensor.watch(jest.fn(), onFailure)();
  await setImmediate();
  expect(calls).toEqual(['start', 'end', 'start', 'end']);

  bridge.startExercise.mockRejectedValue(new Error('No sensor'));
  sensor.watch(jest.fn(), onFailure);
  await setImmediate();
  expect(onFailure).toHaveBeenCalledTimes(1);
});
