// ANT+ FE-C pages, as Tacx trainers carry them over Bluetooth.
import { clamp } from '../../utils/numbers';
import type { Surface } from '../records/route';
import { numberAt, readFields, u16, u8, type Decoded, type Field } from './fields';

/** Sync, length, acknowledged data, channel. */
const HEADER = [0xa4, 0x09, 0x4f, 0x05];
const PAGE_SIZE = 8;
const CHECKSUM_AT = HEADER.length + PAGE_SIZE;
const UNUSED = 0xff;
const NO_POWER = 0xfff;

export const ROAD_FEEL_PATTERNS: Record<Surface, number> = {
  paved: 0,
  unknown: 0,
  cobbles: 3,
  dirt: 6,
  gravel: 7,
};

export type FecCommand =
  | { op: 'basicResistance'; percent: number }
  | { op: 'targetPower'; powerW: number }
  | { op: 'wind'; cwKgM: number; windKmh: number; draft: number }
  | { op: 'track'; gradePct: number; crr: number }
  | { op: 'userConfig'; riderKg: number; bikeKg: number; wheelDiameterMm: number; gearRatio?: number }
  | { op: 'requestPage'; page: number }
  | { op: 'roadFeel'; pattern: number; intensity: number };

/** A page whose content sits at its end. */
const page = (number: number, ...content: number[]): number[] => [
  number,
  ...new Array<number>(PAGE_SIZE - 1 - content.length).fill(UNUSED),
  ...content,
];

function pageFor(command: FecCommand): number[] {
  switch (command.op) {
    case 'basicResistance':
      return page(48, ...u8(Math.min(command.percent, 100) * 2));
    case 'targetPower':
      return page(49, ...u16(Math.min(command.powerW, 4000) * 4));
    case 'wind':
      return page(
        50,
        ...u8(Math.min(command.cwKgM, 1.86) * 100),
        ...u8(Math.min(command.windKmh, 127) + 127),
        ...u8(Math.min(command.draft, 1) * 100),
      );
    case 'track':
      return page(
        51,
        ...u16((clamp(command.gradePct, -200, 200) + 200) * 100),
        ...u8(Math.min(command.crr, 0.0127) * 20_000),
      );
    case 'userConfig': {
      const wheelMm = Math.round(command.wheelDiameterMm);
      const bikeSteps = clamp(Math.round(command.bikeKg * 20), 0, 1000);
      return page(
        55,
        ...u16(command.riderKg * 100),
        UNUSED,
        ...u16((bikeSteps << 4) | (wheelMm % 10)),
        ...u8(Math.floor(wheelMm / 10)),
        ...u8((command.gearRatio ?? 0) / 0.03),
      );
    }
    case 'requestPage':
      return page(70, 0x80, command.page, 0x01);
    case 'roadFeel':
      return page(252, 0, 0, 0, 0, command.pattern, ...u8(command.intensity), 0);
  }
}

const checksumOf = (bytes: Iterable<number>): number => [...bytes].reduce((sum, byte) => sum ^ byte, 0);

export function encodeFec(command: FecCommand): Uint8Array {
  const frame = [...HEADER, ...pageFor(command)];
  return Uint8Array.of(...frame, checksumOf(frame));
}

const GENERAL_PAGE = [
  { name: 'equipmentType', width: 'u8' },
  { name: 'elapsedS', width: 'u8', per: 4 },
  { name: 'distanceM', width: 'u8' },
  { name: 'speedMps', width: 'u16', per: 1000, none: 0xffff },
  { name: 'heartRateBpm', width: 'u8', none: UNUSED },
] as const;
const TRAINER_PAGE = [
  { name: 'eventCount', width: 'u8' },
  { name: 'cadenceRpm', width: 'u8', none: UNUSED },
] as const;
const COMMAND_STATUS_PAGE = [
  { name: 'lastCommand', width: 'u8', none: UNUSED },
  { name: 'sequence', width: 'u8' },
  { name: 'commandStatus', width: 'u8', none: UNUSED },
] as const;

type PageValues = Decoded<
  [
    ...typeof GENERAL_PAGE,
    ...typeof TRAINER_PAGE,
    ...typeof COMMAND_STATUS_PAGE,
    Field<'page' | 'state' | 'powerW' | 'accumulatedPowerW' | 'trainerStatus' | 'targetLimit'>,
  ]
>;

function decodePage(bytes: Uint8Array): PageValues {
  const state = (bytes[7] >> 4) & 0b111;
  switch (bytes[0]) {
    case 16:
      return { ...readFields(bytes, 1, GENERAL_PAGE), state };
    case 25: {
      const powerW = numberAt(bytes, 5, 'u16') & NO_POWER;
      return {
        ...readFields(bytes, 1, TRAINER_PAGE),
        ...(powerW !== NO_POWER && { accumulatedPowerW: numberAt(bytes, 3, 'u16'), powerW }),
        trainerStatus: bytes[6] >> 4,
        targetLimit: bytes[7] & 0b11,
        state,
      };
    }
    case 71:
      return readFields(bytes, 1, COMMAND_STATUS_PAGE);
    default:
      return {};
  }
}

/** A frame with a bad checksum is still read, since devices disagree on how it is summed. */
export function decodeFec(bytes: Uint8Array): PageValues & { checksumOk?: boolean } {
  if (bytes.length <= CHECKSUM_AT) return { truncated: true };
  return {
    checksumOk: checksumOf(bytes.subarray(0, CHECKSUM_AT)) === bytes[CHECKSUM_AT],
    page: bytes[HEADER.length],
    ...decodePage(bytes.subarray(HEADER.length, CHECKSUM_AT)),
  };
}
