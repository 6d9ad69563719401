import type { CorePorts } from '../../ports/core';
import type { DeliveriesPorts } from '../../ports/deliveries';

export function createDeliveriesAdapters(_core: CorePorts): DeliveriesPorts {
  return {};
}
