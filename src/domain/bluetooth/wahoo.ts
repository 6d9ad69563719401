// The KICKR's own control characteristic. Wahoo has not published it: this is community knowledge.
import { readFields, u16, type Decoded } from './fields';

export const WAHOO_ACCEPTED = 1;
/** Open-source clients disagree: most use this, some 1,000. Only a KICKR can settle it. */
const CRR_SCALE = 10_000;
const CW_SCALE = 1000;
const ZERO = 32_768;

export type WahooCommand =
  | { op: 'unlock' }
  | { op: 'erg'; powerW: number }
  | { op: 'simMode'; totalKg: number; crr: number; cwKgM: number }
  | { op: 'crr'; crr: number }
  | { op: 'cw'; cwKgM: number }
  | { op: 'grade'; gradePct: number }
  | { op: 'wind'; windMps: number }
  | { op: 'wheelCircumference'; mm: number };

export function encodeWahoo(command: WahooCommand): Uint8Array {
  switch (command.op) {
    case 'unlock':
      return Uint8Array.of(0x20, 0xee, 0xfc);
    case 'erg':
      return Uint8Array.of(0x42, ...u16(command.powerW));
    case 'simMode':
      return Uint8Array.of(
        0x43,
        ...u16(command.totalKg * 100),
        ...u16(command.crr * CRR_SCALE),
        ...u16(command.cwKgM * CW_SCALE),
      );
    case 'crr':
      return Uint8Array.of(0x44, ...u16(command.crr * CRR_SCALE));
    case 'cw':
      return Uint8Array.of(0x45, ...u16(command.cwKgM * CW_SCALE));
    case 'grade':
      return Uint8Array.of(0x46, ...u16((1 + command.gradePct / 100) * ZERO));
    case 'wind':
      return Uint8Array.of(0x47, ...u16(ZERO + command.windMps * 1000));
    case 'wheelCircumference':
      return Uint8Array.of(0x48, ...u16(command.mm * 10));
  }
}

const RESPONSE = [
  { name: 'status', width: 'u8' },
  { name: 'requestOpcode', width: 'u8' },
] as const;
const ECHO = [{ name: 'echo', width: 'u16' }] as const;

export function decodeWahooResponse(bytes: Uint8Array): Decoded<typeof RESPONSE> & Decoded<typeof ECHO> {
  return { ...readFields(bytes, 0, RESPONSE), ...(bytes.length >= 6 && readFields(bytes, 4, ECHO)) };
}
