// The Bluetooth Heart Rate, Cycling Power, Cycling Speed and Cadence, and Battery services.
import { hasBit, numberAt, readFields, type Decoded, type Field } from './fields';

type HeartRatePacket = Decoded<Field<'bpm' | 'energyKj'>[]> & { contact?: boolean; rr1024?: number[] };

export function decodeHeartRate(bytes: Uint8Array): HeartRatePacket {
  // Some trainers relay the bare value, without flags.
  if (bytes.length === 1) return { bpm: bytes[0] };
  const flags = numberAt(bytes, 0, 'u8');
  const isWide = hasBit(flags, 0);
  const fields = [
    { name: 'bpm', width: isWide ? 'u16' : 'u8' },
    { name: 'energyKj', width: 'u16', bit: 3 },
  ] as const;
  const packet: HeartRatePacket = readFields(bytes, 1, fields, flags);
  if (hasBit(flags, 2)) packet.contact = hasBit(flags, 1);
  if (hasBit(flags, 4) && !packet.truncated) {
    packet.rr1024 = [];
    const start = (isWide ? 3 : 2) + (hasBit(flags, 3) ? 2 : 0);
    for (let at = start; at + 2 <= bytes.length; at += 2) packet.rr1024.push(numberAt(bytes, at, 'u16'));
  }
  return packet;
}

const CYCLING_POWER = [
  { name: 'powerW', width: 's16' },
  { bit: 0, name: 'balancePct', width: 'u8', per: 2 },
  { bit: 2, name: 'torqueNm', width: 'u16', per: 32 },
  { bit: 4, name: 'wheelRevs', width: 'u32' },
  { bit: 4, name: 'wheelTime', width: 'u16' },
  { bit: 5, name: 'crankRevs', width: 'u16' },
  { bit: 5, name: 'crankTime', width: 'u16' },
] as const;

export function decodeCyclingPower(bytes: Uint8Array): Decoded<typeof CYCLING_POWER> {
  return readFields(bytes, 2, CYCLING_POWER, numberAt(bytes, 0, 'u16'));
}

const SPEED_CADENCE = [
  { bit: 0, name: 'wheelRevs', width: 'u32' },
  { bit: 0, name: 'wheelTime', width: 'u16' },
  { bit: 1, name: 'crankRevs', width: 'u16' },
  { bit: 1, name: 'crankTime', width: 'u16' },
] as const;

export type RevolutionCounts = Decoded<typeof SPEED_CADENCE>;

export function decodeSpeedCadence(bytes: Uint8Array): RevolutionCounts {
  return readFields(bytes, 1, SPEED_CADENCE, numberAt(bytes, 0, 'u8'));
}

export function decodeBattery(bytes: Uint8Array): Decoded<Field<'percent'>[]> {
  return readFields(bytes, 0, [{ name: 'percent', width: 'u8' }]);
}
