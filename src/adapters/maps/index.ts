import type { CorePorts } from '../../ports/core';
import type { MapsPorts } from '../../ports/maps';
import { GoogleSatelliteView, MAP_KEY } from './GoogleSatelliteView';

/** Without a key Google's view must never mount: Android would crash, and a browser would call Google. */
export function createMapsAdapters(_core: CorePorts): MapsPorts {
  return MAP_KEY ? { SatelliteView: GoogleSatelliteView } : {};
}
