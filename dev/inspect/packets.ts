import { readFileSync } from 'node:fs';
import { hex } from '@scure/base';
import { z } from 'zod';
import { decodeFec, encodeFec } from '../../src/domain/bluetooth/fec';
import {
  decodeBikeData,
  decodeFeature,
  decodeFtmsResponse,
  decodeMachineStatus,
  decodeRange,
  encodeFtms,
} from '../../src/domain/bluetooth/ftms';
import { COUNTERS, rpmBetween } from '../../src/domain/bluetooth/revolutions';
import {
  decodeBattery,
  decodeCyclingPower,
  decodeHeartRate,
  decodeSpeedCadence,
  type RevolutionCounts,
} from '../../src/domain/bluetooth/sensorPackets';
import { decodeWahooResponse, encodeWahoo } from '../../src/domain/bluetooth/wahoo';
import type { Inspector } from './inspector';

type Decoder = (...packets: Uint8Array[]) => object;

function cadenceBy(decode: (bytes: Uint8Array) => RevolutionCounts): Decoder {
  return (...packets) => {
    const [earlier, later] = packets
      .map(decode)
      .map(({ crankRevs = 0, crankTime = 0 }) => ({ revs: crankRevs, ticks: crankTime }));
    const cadenceRpm = rpmBetween(earlier, later, COUNTERS.crank);
    return cadenceRpm === null ? {} : { cadenceRpm };
  };
}

const DECODERS: Record<string, Decoder | undefined> = {
  'ftms.feature': decodeFeature,
  'ftms.powerRange': (bytes) => decodeRange(bytes),
  'ftms.resistanceRange': (bytes) => decodeRange(bytes, 10),
  'ftms.bikeData': decodeBikeData,
  'ftms.response': decodeFtmsResponse,
  'ftms.status': decodeMachineStatus,
  'wahoo.response': decodeWahooResponse,
  'fec.frame': decodeFec,
  'hr.measurement': decodeHeartRate,
  'cps.measurement': decodeCyclingPower,
  'cps.cadence': cadenceBy(decodeCyclingPower),
  'csc.measurement': decodeSpeedCadence,
  'csc.cadence': cadenceBy(decodeSpeedCadence),
  'battery.level': decodeBattery,
};

const ENCODERS: Record<string, ((command: never) => Uint8Array) | undefined> = {
  'ftms.command': encodeFtms,
  'wahoo.command': encodeWahoo,
  'fec.command': encodeFec,
};

const vectorSchema = z.object({
  id: z.string(),
  codec: z.string(),
  direction: z.enum(['decode', 'encode']),
  hex: z.array(z.string()).nullish(),
  value: z.record(z.string(), z.unknown()).nullish(),
});
export type Vector = z.infer<typeof vectorSchema>;

export function vectorsIn(path: string): Vector[] {
  const { data, error } = z
    .array(vectorSchema)
    .safeParse(JSON.parse(new TextDecoder().decode(readFileSync(path))));
  if (error) throw new Error(`This is not a list of packets.\n${z.prettifyError(error)}`);
  return data;
}

/** The value that a vector's packets hold, or the packets for its value. */
export function resultOf({ id, codec, direction, hex: packets, value }: Vector): object {
  const [decode, encode] = [DECODERS[codec], ENCODERS[codec]];
  if (direction === 'decode' && decode && packets)
    return decode(...packets.map((packet) => hex.decode(packet.replace(/\s/g, ''))));
  if (direction === 'encode' && encode && value) return [hex.encode(encode(value as never))];
  throw new Error(`${id}: cannot ${direction} this with "${codec}"`);
}

export const inspect: Inspector = async (path) =>
  Object.fromEntries(vectorsIn(path).map((vector) => [vector.id, resultOf(vector)]));
