// The Bluetooth Fitness Machine Service. Where its editions differ, this follows what trainers send.
import { hasBit, numberAt, readFields, s16, u16, u8, type Decoded, type Field } from './fields';

export const FTMS_RESULT = { success: 1, unsupported: 2, invalid: 3, failed: 4, notPermitted: 5 } as const;
export const FTMS_STATUS = { reset: 0x01, controlLost: 0xff } as const;
const RESPONSE_CODE = 0x80;

const FEATURE_WORDS = [
  { name: 'machineBits', width: 'u32' },
  { name: 'targetBits', width: 'u32' },
] as const;

type Ability = 'cadence' | 'power' | 'resistanceTarget' | 'powerTarget' | 'simulation' | 'spinDown';

export function decodeFeature(bytes: Uint8Array): Decoded<typeof FEATURE_WORDS> & Record<Ability, boolean> {
  const words = readFields(bytes, 0, FEATURE_WORDS);
  const { machineBits = 0, targetBits = 0 } = words;
  return {
    ...words,
    cadence: hasBit(machineBits, 1),
    power: hasBit(machineBits, 14),
    resistanceTarget: hasBit(targetBits, 2),
    powerTarget: hasBit(targetBits, 3),
    simulation: hasBit(targetBits, 13),
    spinDown: hasBit(targetBits, 15),
  };
}

/** A supported range: of power in whole watts, or of resistance in tenths (`per` 10). */
export function decodeRange(bytes: Uint8Array, per = 1): Decoded<Field<'min' | 'max' | 'step'>[]> {
  return readFields(bytes, 0, [
    { name: 'min', width: 's16', per },
    { name: 'max', width: 's16', per },
    { name: 'step', width: 'u16', per },
  ]);
}

const BIKE_DATA = [
  { bit: 0, name: 'speedKmh', width: 'u16', per: 100 },
  { bit: 1, name: 'avgSpeedKmh', width: 'u16', per: 100 },
  { bit: 2, name: 'cadenceRpm', width: 'u16', per: 2 },
  { bit: 3, name: 'avgCadenceRpm', width: 'u16', per: 2 },
  { bit: 4, name: 'distanceM', width: 'u24' },
  { bit: 5, name: 'resistance', width: 's16' },
  { bit: 6, name: 'powerW', width: 's16' },
  { bit: 7, name: 'avgPowerW', width: 's16' },
  { bit: 8, name: 'energyKcal', width: 'u16', none: 0xffff },
  { bit: 8, name: 'kcalPerHour', width: 'u16', none: 0xffff },
  { bit: 8, name: 'kcalPerMin', width: 'u8', none: 0xff },
  { bit: 9, name: 'heartRateBpm', width: 'u8' },
  { bit: 10, name: 'met', width: 'u8', per: 10 },
  { bit: 11, name: 'elapsedS', width: 'u16' },
  { bit: 12, name: 'remainingS', width: 'u16' },
] as const;

export function decodeBikeData(bytes: Uint8Array): Decoded<typeof BIKE_DATA> & { moreData: boolean } {
  const flags = numberAt(bytes, 0, 'u16');
  // Bit 0 works the other way round: it is set when speed is left for a later packet.
  return { moreData: hasBit(flags, 0), ...readFields(bytes, 2, BIKE_DATA, flags ^ 1) };
}

const PLAIN_COMMANDS = {
  requestControl: [0x00],
  reset: [0x01],
  start: [0x07],
  stop: [0x08, 1],
  pause: [0x08, 2],
  spinDownStart: [0x13, 1],
};

export type FtmsCommand =
  | { op: keyof typeof PLAIN_COMMANDS }
  | { op: 'targetResistance'; level: number }
  | { op: 'targetPower'; powerW: number }
  | { op: 'simulation'; windMps: number; gradePct: number; crr: number; cwKgM: number }
  | { op: 'wheelCircumference'; mm: number };

export function encodeFtms(command: FtmsCommand): Uint8Array {
  switch (command.op) {
    case 'targetResistance':
      // Two bytes, by erratum E8991. A Tacx Flux refuses one.
      return Uint8Array.of(0x04, ...s16(command.level * 10));
    case 'targetPower':
      return Uint8Array.of(0x05, ...s16(command.powerW));
    case 'simulation':
      return Uint8Array.of(
        0x11,
        ...s16(command.windMps * 1000),
        ...s16(command.gradePct * 100),
        ...u8(command.crr * 10_000),
        ...u8(command.cwKgM * 100),
      );
    case 'wheelCircumference':
      return Uint8Array.of(0x12, ...u16(command.mm * 10));
    default:
      return Uint8Array.from(PLAIN_COMMANDS[command.op]);
  }
}

const RESPONSE = [
  { name: 'requestOpcode', width: 'u8' },
  { name: 'result', width: 'u8' },
] as const;
const SPIN_DOWN_RESPONSE = [
  ...RESPONSE,
  { name: 'speedLowKmh', width: 'u16', per: 100 },
  { name: 'speedHighKmh', width: 'u16', per: 100 },
] as const;

export function decodeFtmsResponse(bytes: Uint8Array): Decoded<typeof SPIN_DOWN_RESPONSE> {
  if (bytes[0] !== RESPONSE_CODE) return {};
  const startsSpinDown = bytes[1] === PLAIN_COMMANDS.spinDownStart[0] && bytes[2] === FTMS_RESULT.success;
  return readFields(bytes, 1, startsSpinDown ? SPIN_DOWN_RESPONSE : RESPONSE);
}

type StatusField = Field<'opcode' | 'param' | 'powerW' | 'windMps' | 'gradePct' | 'crr' | 'cwKgM' | 'mm'>;

const STATUS_OPERANDS: Record<number, StatusField[] | undefined> = {
  0x02: [{ name: 'param', width: 'u8' }],
  0x08: [{ name: 'powerW', width: 's16' }],
  0x12: [
    { name: 'windMps', width: 's16', per: 1000 },
    { name: 'gradePct', width: 's16', per: 100 },
    { name: 'crr', width: 'u8', per: 10_000 },
    { name: 'cwKgM', width: 'u8', per: 100 },
  ],
  0x13: [{ name: 'mm', width: 'u16', per: 10 }],
  0x14: [{ name: 'param', width: 'u8' }],
};

export function decodeMachineStatus(bytes: Uint8Array): Decoded<StatusField[]> {
  return readFields(bytes, 0, [{ name: 'opcode', width: 'u8' }, ...(STATUS_OPERANDS[bytes[0]] ?? [])]);
}
