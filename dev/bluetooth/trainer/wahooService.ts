import { s16, u16 } from '../../../src/domain/bluetooth/fields';
import { CHARACTERISTICS } from '../../../src/domain/bluetooth/uuids';
import type { Gatt, Wire } from '../peripheral';
import { crankBytes, wheelBytes } from '../simulatedSensors';
import { ergCommand, procedureGate, simulationCommand, viewOf, type Command, type Machine } from './machine';

const OPCODE = { unlock: 0x20, erg: 0x42, simMode: 0x43, grade: 0x46 };
/** A KICKR's failure codes are not known; anything but 1 is one. */
const REFUSED = 0x40;

export function createCyclingPowerService({ effort, hardware }: Machine): Gatt {
  const turnsBefore = Math.floor(effort().wheel.count);
  let { crank } = effort();
  function packets(): number[][] {
    const { quirk } = hardware();
    const { powerW, wheel } = effort();
    const count = wheel.count - (quirk === 'wheelCountResets' ? turnsBefore : 0);
    if (quirk !== 'frozenCrank') crank = effort().crank;
    return [[...u16(0x0030), ...s16(powerW), ...wheelBytes({ ...wheel, count }, 2048), ...crankBytes(crank)]];
  }
  return { [CHARACTERISTICS.cyclingPower]: { packets } };
}

export function createWahooService(machine: Machine, wire: Wire): Gatt {
  const run = procedureGate(machine, wire, CHARACTERISTICS.wahooControl);
  let isUnlocked = false;
  /** Null outside simulation mode, where a grade does nothing. */
  let crr: number | null = null;
  const operand = (bytes: Uint8Array, index: number): number => viewOf(bytes).getUint16(1 + 2 * index, true);
  const crrIn = (bytes: Uint8Array): number => operand(bytes, 1) / 10_000;

  function parse(bytes: Uint8Array): Command {
    switch (bytes[0]) {
      case OPCODE.unlock:
        return { words: 'Unlock' };
      case OPCODE.erg:
        return ergCommand(operand(bytes, 0));
      case OPCODE.simMode:
        return { words: `Enter simulation ${operand(bytes, 0) / 100} kg Crr ${crrIn(bytes).toFixed(3)}` };
      case OPCODE.grade:
        return crr === null
          ? { words: 'Grade outside simulation' }
          : simulationCommand((operand(bytes, 0) / 32_768 - 1) * 100, crr);
      default:
        return { words: 'Unknown command' };
    }
  }

  function write(bytes: Uint8Array): void {
    const { quirk, fault } = machine.hardware();
    const [opcode] = bytes;
    const { words, brake } = parse(bytes);
    machine.logWrite(bytes, words);
    run(quirk === 'lateErgReplies' && opcode === OPCODE.erg ? 3000 : 0, () => {
      if (fault !== 'none') return [REFUSED, opcode];
      isUnlocked ||= opcode === OPCODE.unlock && operand(bytes, 0) === 0xfcee;
      if (!isUnlocked) return [REFUSED, opcode];
      if (opcode === OPCODE.unlock) return [0x01, opcode, 0x02];
      if (opcode === OPCODE.simMode) crr = crrIn(bytes);
      if (opcode === OPCODE.erg) crr = null;
      if (brake) machine.setBrake(brake);
      return quirk === 'unansweredSimMode' && opcode === OPCODE.simMode ? null : [0x01, opcode, 0x01, 0x00];
    });
  }

  return { ...createCyclingPowerService(machine), [CHARACTERISTICS.wahooControl]: { write } };
}
