import type { DeliveriesPorts } from '../../src/ports/deliveries';
import type { StandInContext, StandIns } from '../core';
import { createSwitchedPermission } from '../core/switchedPermission';

export type DeliveriesControls = object;

export async function createDeliveriesStandIns({
  persistedStore,
}: StandInContext): Promise<StandIns<DeliveriesPorts, DeliveriesControls>> {
  return {
    ports: { healthStore: { permission: await createSwitchedPermission(persistedStore, 'healthStore') } },
    controls: {},
  };
}
