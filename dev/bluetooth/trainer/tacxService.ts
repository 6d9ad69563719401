import { u16 } from '../../../src/domain/bluetooth/fields';
import { CHARACTERISTICS } from '../../../src/domain/bluetooth/uuids';
import type { Gatt } from '../peripheral';
import { ergCommand, simulationCommand, viewOf, type Command, type Machine } from './machine';

const PATTERN_NAMES: Record<number, string | undefined> = { 3: 'cobbles', 6: 'off-road', 7: 'gravel' };
const IN_USE = 0x30;

const xorOf = (bytes: Iterable<number>): number => [...bytes].reduce((sum, byte) => sum ^ byte);

function frame(...page: number[]): number[] {
  const bytes = [0xa4, 0x09, 0x4e, 0x05, ...page.map((byte) => byte & 0xff)];
  return [...bytes, xorOf(bytes)];
}

function parse(page: Uint8Array): Command {
  const view = viewOf(page);
  switch (page[0]) {
    case 49:
      return ergCommand(view.getUint16(6, true) / 4);
    case 50:
      return { words: `Wind ${page[6] - 127} km/h drag ${page[5] / 100}` };
    case 51:
      return simulationCommand(view.getUint16(5, true) / 100 - 200, page[7] / 20_000);
    case 55:
      return {
        words: `Rider ${view.getUint16(1, true) / 100} kg bike ${(view.getUint16(4, true) >> 4) / 20} kg`,
      };
    case 252: {
      const [pattern, intensity] = page.subarray(5);
      if (pattern === 0) return { words: 'Road feel off', brake: { roadFeel: null } };
      const words = `Road feel ${PATTERN_NAMES[pattern] ?? pattern} ${intensity}%`;
      return { words, brake: { roadFeel: { pattern, intensity } } };
    }
    default:
      return { words: `Page ${page[0]}` };
  }
}

export function createTacxService(machine: Machine): Gatt {
  function packets(): number[][] {
    const { seconds, distanceM, speedMs, cadenceRpm, powerW } = machine.effort();
    return [
      frame(16, 25, seconds * 4, distanceM, ...u16(speedMs * 1000), 0xff, IN_USE),
      frame(25, seconds, cadenceRpm, 0, 0, ...u16(Math.min(powerW, 0xffe)), IN_USE),
    ];
  }

  function write(bytes: Uint8Array): void {
    const { quirk, fault } = machine.hardware();
    const isCorrupt = quirk === 'strictChecksum' && xorOf(bytes) !== 0;
    const { words, brake }: Command = isCorrupt ? { words: 'Bad checksum' } : parse(bytes.subarray(4, 12));
    machine.logWrite(bytes, words);
    // FE-C has no replies, so a failed write is the only refusal that an app can see.
    if (fault !== 'none') throw new Error('ATT error 80');
    if (brake) machine.setBrake(brake);
  }

  return { [CHARACTERISTICS.tacxData]: { packets }, [CHARACTERISTICS.tacxControl]: { write } };
}
