import { s16, u16 } from '../../../src/domain/bluetooth/fields';
import type { Quirk } from '../quirks';
import type { Effort } from '../simulatedRider';

/** One second of FTMS Indoor Bike Data, laid out as that quirk's trainer does. */
export function bikeDataPackets(effort: Effort, quirk: Quirk | null): number[][] {
  const speed = u16(effort.speedMs * 360);
  const cadence = u16(effort.cadenceRpm * 2);
  const power = s16(effort.powerW);
  const distance = [...u16(effort.distanceM & 0xffff), effort.distanceM >> 16];
  const elapsed = u16(effort.seconds);
  const packet = (flags: number, ...fields: number[][]): number[] => [...u16(flags), ...fields.flat()];
  switch (quirk) {
    case 'speedAlone':
      return [packet(0x0045, cadence, power), packet(0x0000, speed)];
    case 'alternatingPower':
      return [effort.seconds % 2 ? packet(0x0004, speed, cadence) : packet(0x0041, power)];
    case 'shortPackets':
      return [
        packet(0x0b74, speed, cadence, distance, s16(100), power, [0, 0, 0, 0, 0], [0], elapsed).slice(0, 20),
      ];
    case 'extraBytes':
      return [packet(0x2044, speed, cadence, power, [1, 2, 3, 4])];
    case 'distanceFirst':
      return [packet(0x0854, speed, cadence, distance, power, elapsed)];
    case 'zeroHeartRate':
      return [packet(0x0244, speed, cadence, power, [0])];
    case 'noCadence':
      return [packet(0x0040, speed, power)];
    default:
      return [packet(0x0044, speed, cadence, power)];
  }
}
