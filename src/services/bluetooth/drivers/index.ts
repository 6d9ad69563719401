import { CHARACTERISTICS } from '../../../domain/bluetooth/uuids';
import type { Session } from '../session';
import type { Driver, Rig } from './driver';
import { openFtmsDriver } from './ftmsDriver';
import { createTacxDriver, isNeo, withRoadFeel } from './tacxDriver';
import { createWahooDriver } from './wahooDriver';

export interface Protocols {
  /** Best first; each is the fallback of the one before. */
  drivers: Driver[];
  hasRoadFeel: boolean;
}

/** FTMS comes first, unless it cannot simulate and the maker's own protocol is there. */
export async function discoverProtocols(session: Session, name: string | null, rig: Rig): Promise<Protocols> {
  const drivers: Driver[] = [];
  if (session.has(CHARACTERISTICS.tacxControl)) drivers.push(createTacxDriver(session, rig));
  if (session.has(CHARACTERISTICS.wahooControl)) drivers.push(createWahooDriver(session, rig));
  if (session.has(CHARACTERISTICS.controlPoint)) {
    const ftms = await openFtmsDriver(session);
    if (ftms.modes.includes('simulation') || drivers.length === 0) drivers.unshift(ftms);
  }
  const hasRoadFeel = await isNeo(session, name);
  return { hasRoadFeel, drivers: hasRoadFeel ? drivers.map((each) => withRoadFeel(each, session)) : drivers };
}
