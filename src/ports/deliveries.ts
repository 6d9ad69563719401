import type { Permission } from './system';

export interface DeliveriesPorts {
  healthStore?: { permission: Permission };
}
