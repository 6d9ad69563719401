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
  let silentEntries = 0;
  /** A SNAP enters simulation without ever answering. One silence alone may be a lost command. */
  const entersSilently = (): boolean => silentEntries > 1;

  async function send(command: WahooCommand, limitMs?: number): Promise<Outcome> {
    const reply = await procedure(encodeWahoo(command), limitMs);
    if (reply === null) return 'unanswered';
    return reply !== 'unsent' && reply.status === WAHOO_ACCEPTED ? 'done' : 'refused';
  }

  async function simulate(gradePct: number, crr: number): Promise<Outcome> {
    if (crr === simulatedCrr) return send({ op: 'grade', gradePct });
    const entered = await send(
      { op: 'simMode', totalKg: rig.riderKg() + BIKE_MASS_KG, crr, cwKgM: WIND_RESISTANCE },
      entersSilently() ? BRIEF_LIMIT_MS : undefined,
    );
    if (entered === 'refused') return entered;
    const graded = await send({ op: 'grade', gradePct });
    if (graded !== 'done') return graded;
    silentEntries = entered === 'done' ? 0 : silentEntries + 1;
    return entersSilently() ? 'done' : entered;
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
