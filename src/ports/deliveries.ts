import type { HealthEntry } from '../domain/deliveries/healthEntry';
import type { OutsideServices } from './services';
import type { Permission } from './system';

export interface HealthStore {
  name: string;
  /** Granted once workouts may be written, whatever the rider said to the other kinds of data. */
  permission: Permission;
  /** Writes the kinds of data that are granted. Writing a ride again replaces it. */
  write(entry: HealthEntry): Promise<void>;
  /** Opens the place where denied access can be given. */
  openSettings(): Promise<void>;
}

export interface Entitlement {
  state: 'not_offered' | 'active' | 'expired' | 'cancelled';
  /** What the store sells, if there is a store. */
  product: { id: string; title: string; price: string } | null;
}

/** No feature depends on the answer. */
export interface Entitlements {
  getStatus(): Promise<Entitlement>;
  purchase(productId: string): Promise<'purchased' | 'abandoned' | 'unavailable'>;
  restore(): Promise<'restored' | 'nothingToRestore' | 'unavailable'>;
}

export interface DeliveriesPorts {
  services?: OutsideServices;
  /** Absent in a browser, on a TV and on a watch. */
  healthStore?: HealthStore;
  entitlements?: Entitlements;
}
