import { u16 } from '../../../src/domain/bluetooth/fields';
import { FTMS_RESULT } from '../../../src/domain/bluetooth/ftms';
import { CHARACTERISTICS } from '../../../src/domain/bluetooth/uuids';
import type { Gatt, Wire } from '../peripheral';
import type { HardwareSwitches } from '../switches';
import { bikeDataPackets } from './bikeData';
import { ergCommand, procedureGate, simulationCommand, viewOf, type Command, type Machine } from './machine';

const OPCODE = { requestControl: 0, reset: 1, resistance: 4, power: 5, start: 7, stop: 8, simulation: 0x11 };
const MAX_GRADE_PCT = 25;

function parse(bytes: Uint8Array): Command | null {
  switch (bytes[0]) {
    case OPCODE.requestControl:
      return { words: 'Request control' };
    case OPCODE.reset:
      return { words: 'Reset' };
    case OPCODE.resistance:
      return { words: 'Resistance level' };
    case OPCODE.power:
      return ergCommand(viewOf(bytes).getInt16(1, true));
    case OPCODE.start:
      return { words: 'Start' };
    case OPCODE.stop:
      return { words: 'Stop' };
    case OPCODE.simulation:
      return simulationCommand(viewOf(bytes).getInt16(3, true) / 100, bytes[5] / 10_000);
    default:
      return null;
  }
}

function featureBytes({ quirk, ftmsSimulation }: HardwareSwitches): number[] {
  if (quirk === 'zeroFeatures') return new Array<number>(8).fill(0);
  const machineBits = quirk === 'falseFeatures' ? 0x4003 : 0x4002;
  return [...u16(machineBits), 0, 0, ...u16(ftmsSimulation === 'unlisted' ? 0x000c : 0x200c), 0, 0];
}

export interface FtmsService {
  gatt: Gatt;
  /** Ends the app's control, announcing it with that status code if one is given. */
  endControl(status?: number): void;
}

export function createFtmsService(machine: Machine, wire: Wire): FtmsService {
  const { hardware } = machine;
  const run = procedureGate(machine, wire, CHARACTERISTICS.controlPoint);
  const obeyed = new Set<number>();
  let hasControl = false;

  function verdictOn(bytes: Uint8Array, command: Command | null): number {
    const { fault, quirk, ftmsSimulation } = hardware();
    const [opcode] = bytes;
    const isSimulation = opcode === OPCODE.simulation;
    if (fault === 'heldElsewhere' || (!hasControl && opcode !== OPCODE.requestControl))
      return FTMS_RESULT.notPermitted;
    if (fault === 'refused' || (isSimulation && ftmsSimulation === 'fails')) return FTMS_RESULT.failed;
    if (!command || (isSimulation && ['unlisted', 'rejected'].includes(ftmsSimulation)))
      return FTMS_RESULT.unsupported;
    const isTooShort = quirk === 'wideResistance' && opcode === OPCODE.resistance && bytes.length < 3;
    const isTooSteep = Math.abs(command.brake?.gradePct ?? 0) > MAX_GRADE_PCT;
    return isTooShort || isTooSteep ? FTMS_RESULT.invalid : FTMS_RESULT.success;
  }

  function obey(bytes: Uint8Array, { brake }: Command): void {
    const { quirk } = hardware();
    const [opcode, ...operand] = bytes;
    const announce = (...status: number[]): void => wire.notify(CHARACTERISTICS.machineStatus, status);
    obeyed.add(opcode);
    hasControl = opcode !== OPCODE.reset;
    if (brake) machine.setBrake(brake);
    if (opcode === OPCODE.power) announce(0x08, ...(quirk === 'bareStatus' ? [] : operand));
    if (opcode !== OPCODE.simulation) return;
    announce(0x12, ...operand);
    if (quirk === 'needsDrag' && !bytes[6]) machine.setBrake({ gradePct: 0 });
  }

  function write(bytes: Uint8Array): void {
    const command = parse(bytes);
    const handshakeQuirk = bytes[0] === OPCODE.requestControl ? hardware().quirk : null;
    machine.logWrite(bytes, command?.words ?? 'Unknown command');
    run(handshakeQuirk === 'slowGrant' ? 1500 : 0, () => {
      if (handshakeQuirk === 'neverGrants') return null;
      const result = verdictOn(bytes, command);
      if (command && result === FTMS_RESULT.success) obey(bytes, command);
      return [0x80, bytes[0], result];
    });
  }

  function packets(): number[][] {
    const { quirk } = hardware();
    const isSilent =
      quirk === 'deadLink' ||
      (quirk === 'silentUntilStarted' && !obeyed.has(OPCODE.start)) ||
      (quirk === 'mutedByControl' && obeyed.has(OPCODE.requestControl));
    return isSilent ? [] : bikeDataPackets(machine.effort(), quirk);
  }

  return {
    gatt: {
      [CHARACTERISTICS.feature]: { read: () => featureBytes(hardware()) },
      [CHARACTERISTICS.powerRange]: { read: () => [...u16(0), ...u16(2000), ...u16(1)] },
      [CHARACTERISTICS.bikeData]: { packets },
      [CHARACTERISTICS.controlPoint]: { write },
      [CHARACTERISTICS.machineStatus]: {},
    },
    endControl(status) {
      hasControl = false;
      if (status !== undefined) wire.notify(CHARACTERISTICS.machineStatus, [status]);
    },
  };
}
