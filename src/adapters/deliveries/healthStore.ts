import type { CorePorts } from '../../ports/core';
import type { HealthStore } from '../../ports/deliveries';

/** A browser has none. iOS and Android each have a twin of this file. */
export const createHealthStore = (_core: CorePorts): HealthStore | undefined => undefined;
