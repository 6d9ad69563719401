import { s16, u16 } from '../../src/domain/bluetooth/fields';
import { CHARACTERISTICS, SERVICES } from '../../src/domain/bluetooth/uuids';
import type { Peripheral, World } from './peripheral';
import type { Turns } from './simulatedRider';
import type { SimulatedDevice } from './switches';

const wrapped = (value: number): number[] => u16(Math.floor(value) % 2 ** 16);

export const crankBytes = ({ count, lastAtS }: Turns): number[] => [
  ...wrapped(count),
  ...wrapped(lastAtS * 1024),
];

export const wheelBytes = ({ count, lastAtS }: Turns, ticksPerSecond: number): number[] => [
  ...wrapped(count),
  ...wrapped(count / 2 ** 16),
  ...wrapped(lastAtS * ticksPerSecond),
];

function sensor(
  name: string,
  kind: 'heartRate' | 'cyclingPower' | 'speedCadence',
  batteryPct: number,
  packet: () => number[],
): Peripheral {
  return {
    advertisement: () => ({ id: `sim-${kind}`, name, services: [SERVICES[kind]] }),
    accept: () => ({
      [CHARACTERISTICS[kind]]: { packets: () => [packet()] },
      [CHARACTERISTICS.battery]: { read: () => [batteryPct] },
    }),
  };
}

export function createSimulatedSensors({
  effort,
  hardware,
}: World): Record<Exclude<SimulatedDevice, 'trainer'>, Peripheral> {
  return {
    strap: sensor('Heart Strap Sim', 'heartRate', 85, () => {
      const { heartRateBpm, seconds } = effort();
      if (hardware().quirk !== 'varyingIntervals') return [0x06, heartRateBpm];
      const interval = u16((60 * 1024) / heartRateBpm);
      return [0x16, heartRateBpm, ...interval, ...(seconds % 2 ? interval : [])];
    }),
    powerMeter: sensor('Power Pedals Sim', 'cyclingPower', 60, () => [
      ...u16(0x0020),
      ...s16(effort().powerW * hardware().meterRatio),
      ...crankBytes(effort().crank),
    ]),
    speedCadence: sensor('Speed Cadence Sim', 'speedCadence', 12, () => [
      0x03,
      ...wheelBytes(effort().wheel, 1024),
      ...crankBytes(effort().crank),
    ]),
  };
}
