import { FitBaseType, FitEncoder, type FitEncoderField } from 'fit-file-parser/encoder';
import { clamp } from '../../utils/numbers';

/** The value just past `highest` is the one that FIT reserves for "no reading". */
const NUMBER_TYPES = {
  enum: { baseType: FitBaseType.Enum, size: 1, lowest: 0, highest: 0xfe },
  uint8: { baseType: FitBaseType.Uint8, size: 1, lowest: 0, highest: 0xfe },
  sint16: { baseType: FitBaseType.Sint16, size: 2, lowest: -0x7fff, highest: 0x7ffe },
  uint16: { baseType: FitBaseType.Uint16, size: 2, lowest: 0, highest: 0xfffe },
  sint32: { baseType: FitBaseType.Sint32, size: 4, lowest: -0x80000000, highest: 0x7ffffffe },
  uint32: { baseType: FitBaseType.Uint32, size: 4, lowest: 0, highest: 0xfffffffe },
} as const;

const FILE_ID_MESSAGE = 0;
const FILE_TYPES = { activity: 4, workout: 5 } as const;
const DEVELOPMENT_MANUFACTURER = 255;
const LOCAL_MESSAGE_SLOTS = 16;
// A string holds 254 bytes, and a character takes up to four.
const MAX_TEXT_CHARACTERS = 63;

export type FitField = FitEncoderField;

/** A field by its profile number, from a value that is already scaled. Null is written as "no reading". */
export function fitNumber(number: number, type: keyof typeof NUMBER_TYPES, value: number | null): FitField {
  const { baseType, size, lowest, highest } = NUMBER_TYPES[type];
  const missing = value === null || Number.isNaN(value);
  return { number, baseType, size, value: missing ? highest + 1 : clamp(Math.round(value), lowest, highest) };
}

export function fitText(number: number, text: string): FitField {
  const value = FitEncoder.string([...text.replaceAll('\0', '')].slice(0, MAX_TEXT_CHARACTERS).join(''));
  return { number, baseType: FitBaseType.String, size: value.length, value };
}

export function fitTime(number: number, epochMs: number): FitField {
  return fitNumber(number, 'uint32', FitEncoder.toFitTimestamp(new Date(epochMs)));
}

export interface FitWriter {
  /** Appends a message, by its global number. */
  write(message: number, fields: FitField[]): void;
  finish(): Uint8Array;
}

/** Starts a file with its `file_id`. The same calls always give the same bytes. */
export function createFitWriter(type: keyof typeof FILE_TYPES, createdAt: number): FitWriter {
  const encoder = new FitEncoder();
  // Each kind of message keeps a slot, so that its definition is written once.
  const slots: number[] = [];
  const write: FitWriter['write'] = (message, fields) => {
    if (!slots.includes(message)) slots.push(message);
    encoder.writeMessage(message, fields, slots.indexOf(message) % LOCAL_MESSAGE_SLOTS);
  };
  write(FILE_ID_MESSAGE, [
    fitNumber(0, 'enum', FILE_TYPES[type]),
    fitNumber(1, 'uint16', DEVELOPMENT_MANUFACTURER),
    fitNumber(2, 'uint16', 0),
    fitTime(4, createdAt),
    fitText(8, 'Cobblewatt'),
  ]);
  return { write, finish: () => encoder.close() };
}
