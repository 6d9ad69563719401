import { CHARACTERISTICS } from '../../../domain/bluetooth/uuids';
import {
  decodeWahooResponse,
  encodeWahoo,
  WAHOO_ACCEPTED,
  type WahooCommand,
} from '../../../domain/bluetooth/wahoo';
import { BIKE_MASS_KG, WIND_RESISTANCE } from '../../../domain/physics';
import type { Session } from '../session';
import { proceduresOn, type Driver, type Outcome, type Rig } from './driver';

/** A busy KICKR answers an ERG target up to 3 s late. */
const ERG_LIMIT_MS = 4000;
const BRIEF_LIMIT_MS = 300;

export function createWahooDriver(session: Session, rig: Rig): Driver {
  const procedure = proceduresOn(session, CHARACTERISTICS.wahooControl, decodeWahooResponse);
  /** Null while the trainer may be out of simulation mode. */
  let simulatedCrr: number | null = null;
  let modeLimitMs: number | undefined;

  async function send(command: WahooCommand, limitMs?: number): Promise<Outcome> {
    const reply = await procedure(encodeWahoo(command), limitMs);
    if (reply === null) return 'unanswered';
    return reply !== 'unsent' && reply.status === WAHOO_ACCEPTED ? 'done' : 'refused';
  }

  async function simulate(gradePct: number, crr: number): Promise<Outcome> {
    if (crr !== simulatedCrr) {
      const totalKg = rig.riderKg() + BIKE_MASS_KG;
      const outcome = await send({ op: 'simMode', totalKg, crr, cwKgM: WIND_RESISTANCE }, modeLimitMs);
      if (outcome === 'refused') return outcome;
      // A SNAP obeys this without ever answering.
      if (outcome === 'unanswered') modeLimitMs = BRIEF_LIMIT_MS;
    }
    return send({ op: 'grade', gradePct });
  }

  return {
    protocol: 'wahoo',
    modes: ['simulation', 'erg'],
    takeControl: async () => ((await send({ op: 'unlock' })) === 'refused' ? 'refused' : 'done'),
    async apply(load) {
      const outcome = await (load.mode === 'erg'
        ? send({ op: 'erg', powerW: load.watts }, ERG_LIMIT_MS)
        : simulate(load.gradePct, load.crr));
      simulatedCrr = load.mode === 'simulation' && outcome === 'done' ? load.crr : null;
      return outcome;
    },
  };
}
