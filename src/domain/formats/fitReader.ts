import FitParser, { FitEncoder, type ParsedFit } from 'fit-file-parser';
import { Refusal } from '../../utils/refusal';
import { blankReading, type Reading } from '../activity/activity';

export interface FitFile {
  messages: ParsedFit;
  /** The file stops short of the length that its header states. */
  isCutOff: boolean;
  failsChecksum: boolean;
}

const DATA_LENGTH_AT = 4;
const SIGNATURE = { at: 8, text: '.FIT' };
const CHECKSUM_BYTES = 2;

export function isFit(bytes: Uint8Array): boolean {
  return String.fromCharCode(...bytes.subarray(SIGNATURE.at, SIGNATURE.at + 4)) === SIGNATURE.text;
}

function decode(buffer: ArrayBuffer): ParsedFit {
  let messages: ParsedFit | undefined;
  try {
    new FitParser().parse(buffer, (_error, parsed) => (messages = parsed));
  } catch (cause) {
    throw new Refusal('files.damaged', {}, { cause });
  }
  if (!messages) throw new Refusal('files.damaged');
  return messages;
}

/** Reads as far as the file goes: a head unit that loses power leaves a ride without its end. */
export function readFit(bytes: Uint8Array): FitFile {
  const view = new DataView(new Uint8Array(bytes).buffer);
  const headerBytes = bytes[0];
  const statedBytes = view.getUint32(DATA_LENGTH_AT, true);
  const dataEnd = headerBytes + statedBytes;
  // The length is written last, so an unfinished file may state 0.
  if (statedBytes === 0 || dataEnd > bytes.length) {
    view.setUint32(DATA_LENGTH_AT, bytes.length - headerBytes, true);
    return { messages: decode(view.buffer), isCutOff: true, failsChecksum: false };
  }
  // Some apps leave the checksum out, or at 0.
  const checksum = dataEnd + CHECKSUM_BYTES <= bytes.length ? view.getUint16(dataEnd, true) : 0;
  const failsChecksum = checksum !== 0 && checksum !== FitEncoder.calculateCRC(bytes.subarray(0, dataEnd));
  return { messages: decode(view.buffer), isCutOff: false, failsChecksum };
}

/** Epoch seconds of a FIT time, or NaN. */
export const secondsOf = (time: unknown): number => (time instanceof Date ? time.getTime() / 1000 : NaN);

// A developer field may take a standard field's name, with a value of any type.
export const figureOf = (value: unknown): number | undefined =>
  typeof value === 'number' ? value : undefined;

export function readingOf(record: NonNullable<ParsedFit['records']>[number]): Reading {
  const reading = blankReading(secondsOf(record.timestamp));
  reading.powerW = figureOf(record.power);
  reading.heartRate = figureOf(record.heart_rate);
  reading.cadence = figureOf(record.cadence);
  reading.speedMs = figureOf(record.enhanced_speed ?? record.speed);
  reading.distanceM = figureOf(record.distance);
  reading.elevationM = figureOf(record.enhanced_altitude ?? record.altitude);
  reading.lat = figureOf(record.position_lat);
  reading.lon = figureOf(record.position_long);
  return reading;
}
