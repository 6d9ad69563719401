import type { CorePorts } from '../../ports/core';
import type { MapsPorts } from '../../ports/maps';

export function createMapsAdapters(_core: CorePorts): MapsPorts {
  return {};
}
