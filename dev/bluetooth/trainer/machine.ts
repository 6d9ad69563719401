import type { Wire, World } from '../peripheral';

/** What the rider feels. It outlives a connection, as the worst of real trainers' does. */
export interface Brake {
  /** Null in simulation mode. */
  ergW: number | null;
  gradePct: number;
  crr: number;
  roadFeel: { pattern: number; intensity: number } | null;
}

export const FREE_BRAKE: Brake = { ergW: null, gradePct: 0, crr: 0.004, roadFeel: null };

/** The trainer behind its protocols. */
export interface Machine extends World {
  setBrake(changes: Partial<Brake>): void;
  logWrite(bytes: Uint8Array, words: string): void;
}

/** A write as the trainer understands it. It is parsed apart from the app's codecs, so no slip is mirrored. */
export interface Command {
  words: string;
  brake?: Partial<Brake>;
}

export const viewOf = (bytes: Uint8Array): DataView =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

export const ergCommand = (ergW: number): Command => ({ words: `ERG ${ergW} W`, brake: { ergW } });

export function simulationCommand(exactPct: number, crr: number): Command {
  const gradePct = Math.round(exactPct * 100) / 100 || 0;
  return {
    words: `Simulation grade ${gradePct.toFixed(2)}% Crr ${crr.toFixed(3)}`,
    brake: { ergW: null, gradePct, crr },
  };
}

/** Runs a control point's procedures, refusing one that overlaps another or comes before indications are on. */
export function procedureGate(
  { hardware }: Machine,
  wire: Wire,
  uuid: string,
): (ownDelayMs: number, answer: () => number[] | null) => void {
  let isBusy = false;
  return (ownDelayMs, answer) => {
    const { fault, replyDelayMs } = hardware();
    if (!wire.isSubscribed(uuid)) throw new Error('ATT error FD');
    if (isBusy || fault === 'writeError') throw new Error('ATT error FE');
    if (fault === 'ignored') return;
    isBusy = true;
    wire.after(Math.max(ownDelayMs, replyDelayMs), () => {
      isBusy = false;
      const reply = answer();
      if (reply) wire.notify(uuid, reply);
    });
  };
}
