import { shallow } from 'zustand/vanilla/shallow';
import { encodeFec, type FecCommand } from '../../../domain/bluetooth/fec';
import type { RoadFeel } from '../../../domain/bluetooth/loads';
import { CHARACTERISTICS } from '../../../domain/bluetooth/uuids';
import { BIKE_MASS_KG, WIND_RESISTANCE } from '../../../domain/physics';
import type { Session } from '../session';
import type { Driver, Outcome, Rig } from './driver';

/** FE-C sends no reply unless asked, so a write that went through counts as done. */
const send = async (session: Session, command: FecCommand): Promise<Outcome> =>
  (await session.write(CHARACTERISTICS.tacxControl, encodeFec(command))) ? 'done' : 'refused';

export function createTacxDriver(session: Session, rig: Rig): Driver {
  let hasWind = false;
  return {
    protocol: 'tacx',
    modes: ['simulation', 'erg'],
    takeControl: () =>
      send(session, {
        op: 'userConfig',
        riderKg: rig.riderKg(),
        bikeKg: BIKE_MASS_KG,
        wheelDiameterMm: rig.wheelMm() / Math.PI,
      }),
    async apply(load) {
      if (load.mode === 'erg') return send(session, { op: 'targetPower', powerW: load.watts });
      hasWind ||=
        (await send(session, { op: 'wind', cwKgM: WIND_RESISTANCE, windKmh: 0, draft: 1 })) === 'done';
      return hasWind ? send(session, { op: 'track', gradePct: load.gradePct, crr: load.crr }) : 'refused';
    },
  };
}

/** The road feel page is Tacx's own, so no other trainer may be sent it. */
export async function isNeo(session: Session, name: string | null): Promise<boolean> {
  if (!session.has(CHARACTERISTICS.tacxControl)) return false;
  const model = await session.read(CHARACTERISTICS.modelNumber);
  return /\bneo/i.test(`${name} ${model && new TextDecoder().decode(model)}`);
}

/** Adds a NEO's vibration to whichever protocol sets its load. */
export function withRoadFeel(driver: Driver, session: Session): Driver {
  let felt: RoadFeel | null = null;
  return {
    ...driver,
    async apply(load) {
      const feel = { pattern: load.pattern, intensity: load.intensity };
      if (!shallow(felt, feel))
        felt = (await send(session, { op: 'roadFeel', ...feel })) === 'done' ? feel : null;
      const outcome = await driver.apply(load);
      return outcome === 'done' && !felt ? 'refused' : outcome;
    },
  };
}
