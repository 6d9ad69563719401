import { decodeFec } from './fec';
import { decodeBikeData } from './ftms';
import { COUNTERS, spinAfter, type Counter, type Spin } from './revolutions';
import {
  decodeCyclingPower,
  decodeHeartRate,
  decodeSpeedCadence,
  type RevolutionCounts,
} from './sensorPackets';
import { CHARACTERISTICS } from './uuids';
import { FIGURES, type Figure } from './vocabulary';

export interface Measurement {
  value: number;
  atMs: number;
  /** When it last showed any movement. */
  movedAtMs: number;
}

/** What one characteristic has told us since connecting. Each figure ages by itself. */
export interface Stream extends Partial<Record<Figure, Measurement>> {
  crank?: Spin;
  wheel?: Spin;
  hasShortPackets?: boolean;
}

export interface StreamKind {
  uuid: string;
  decode(bytes: Uint8Array): Partial<Record<Figure, number>> & RevolutionCounts;
  wheel?: Counter;
}

/** Where one device gives a figure twice, the earlier is trusted more. */
export const STREAM_KINDS: readonly StreamKind[] = [
  {
    uuid: CHARACTERISTICS.heartRate,
    decode(bytes) {
      const { bpm, contact, truncated } = decodeHeartRate(bytes);
      return { heartRateBpm: contact === false ? 0 : bpm, truncated };
    },
  },
  {
    uuid: CHARACTERISTICS.bikeData,
    decode(bytes) {
      const packet = decodeBikeData(bytes);
      return { ...packet, wheelSpeedMs: packet.speedKmh && packet.speedKmh / 3.6 };
    },
  },
  {
    uuid: CHARACTERISTICS.tacxData,
    decode(bytes) {
      const packet = decodeFec(bytes);
      return { ...packet, wheelSpeedMs: packet.speedMps };
    },
  },
  { uuid: CHARACTERISTICS.cyclingPower, decode: decodeCyclingPower, wheel: COUNTERS.powerMeterWheel },
  { uuid: CHARACTERISTICS.speedCadence, decode: decodeSpeedCadence, wheel: COUNTERS.wheel },
];

export function streamAfter(
  stream: Stream,
  kind: StreamKind,
  bytes: Uint8Array,
  { atMs, wheelMm }: { atMs: number; wheelMm: number },
): Stream {
  const packet = kind.decode(bytes);
  const next: Stream = { ...stream, hasShortPackets: stream.hasShortPackets || packet.truncated };
  for (const figure of FIGURES) {
    const value = packet[figure];
    if (value === undefined) continue;
    const movedAtMs = value > 0 ? atMs : (stream[figure]?.movedAtMs ?? -Infinity);
    next[figure] = { value: Math.max(0, value), atMs, movedAtMs };
  }
  if (packet.heartRateBpm === 0) next.heartRateBpm = undefined;

  function measureSpin(figure: Figure, { rpm, turnedAtMs }: Spin, perRpm: number): void {
    if (rpm === null) return;
    const movedAtMs = rpm > 0 ? turnedAtMs : (stream[figure]?.movedAtMs ?? -Infinity);
    next[figure] = { value: rpm * perRpm, atMs, movedAtMs };
  }
  const { crankRevs, crankTime, wheelRevs, wheelTime } = packet;
  if (crankRevs !== undefined && crankTime !== undefined) {
    next.crank = spinAfter(stream.crank, { revs: crankRevs, ticks: crankTime }, COUNTERS.crank, atMs);
    measureSpin('cadenceRpm', next.crank, 1);
  }
  if (kind.wheel && wheelRevs !== undefined && wheelTime !== undefined) {
    next.wheel = spinAfter(stream.wheel, { revs: wheelRevs, ticks: wheelTime }, kind.wheel, atMs);
    measureSpin('wheelSpeedMs', next.wheel, wheelMm / 60_000);
  }
  return next;
}
