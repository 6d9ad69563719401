import type { StoreApi } from 'zustand/vanilla';
import { SERVICE_IDS, type Destination } from '../domain/records/delivery';
import { explain } from '../i18n/explain';
import type { Permission, PermissionState } from '../ports/system';
import { createConnectionService, type ConnectionService } from '../services/deliveries/connectionService';
import type { Courier } from '../services/deliveries/courier';
import { createDeliveryService, type DeliveryService } from '../services/deliveries/deliveryService';
import { createHealthCourier } from '../services/deliveries/healthCourier';
import { createLane, type Lane, type LaneNeeds } from '../services/deliveries/lane';
import { createRouteCatalogue, type RouteCatalogue } from '../services/deliveries/routeCatalogue';
import { createUploadCourier } from '../services/deliveries/uploadCourier';
import { createDeliveryProgressStore, type DeliveryProgress } from '../store/deliveryStore';
import type { Core } from './core';
import type { RoutesParts } from './routes';
import type { SyncParts } from './sync';

export interface DeliveriesParts {
  deliveries: DeliveryService;
  deliveryProgress: StoreApi<DeliveryProgress>;
  connections: ConnectionService;
  routeCatalogue: RouteCatalogue;
  /** The health store's permission. Each answer reaches the screens and the queue. */
  healthAccess: Permission;
}

function keepLanesRunning({ db, ports, sync, onStop, onErase }: Core & SyncParts, lanes: Lane[]): void {
  const look = (): void => lanes.forEach((lane) => lane.runWithin(0));
  const wake = (): void => lanes.forEach((lane) => lane.wake());
  const stop = (): Promise<unknown> => Promise.all(lanes.map((lane) => lane.stop()));
  onStop(stop);
  onErase(stop);
  onStop(db.onChange((tables) => (tables.has('connections') ? wake() : tables.has('deliveries') && look())));
  onStop(sync.onSynced(look));
  onStop(ports.network.onChange((isOnline) => isOnline && wake()));
  onStop(ports.device.onForegroundChange((isForeground) => isForeground && wake()));
  look();
}

export function wireDeliveries(app: Core & RoutesParts & SyncParts): DeliveriesParts {
  const { db, deviceId, ports, routes, sync } = app;
  const { clock, random, network, secrets, healthStore, services = {} } = ports;
  const deliveryProgress = createDeliveryProgressStore();
  const connections = createConnectionService({ db, deviceId, secrets, services });
  const lanes = new Map<Destination, Lane>();

  function noteHealthAccess(access: PermissionState = 'undetermined'): PermissionState {
    if (access !== deliveryProgress.getState().healthAccess) lanes.get('health')?.wake();
    deliveryProgress.setState({ healthAccess: access });
    return access;
  }
  const healthAccess: Permission = {
    status: async () => noteHealthAccess(await healthStore?.permission.status()),
    request: async () => noteHealthAccess(await healthStore?.permission.request()),
  };

  const publish: LaneNeeds['publish'] = (destination, progress) =>
    deliveryProgress.setState((state) => ({ [destination]: { ...state[destination], ...progress } }));
  const needs = { db, deviceId, clock, random, network, connections, healthAccess, claim: sync.claim };
  const addLane = (destination: Destination, courier: Courier): void =>
    void lanes.set(destination, createLane(destination, courier, { ...needs, explain, publish }));

  const { route_service: routeService } = services;
  const receivers = {
    ...services,
    route_service: routeService && { ...routeService, ...routeService.rides },
  };
  for (const id of SERVICE_IDS) {
    const receiver = receivers[id];
    if (receiver) addLane(id, createUploadCourier(id, receiver, needs));
  }
  if (healthStore) addLane('health', createHealthCourier(healthStore, needs));

  app.onErase(connections.eraseTokens);
  keepLanesRunning(app, [...lanes.values()]);

  return {
    deliveries: createDeliveryService({ ...needs, lanes }),
    deliveryProgress,
    connections,
    routeCatalogue: createRouteCatalogue({ service: routeService, connections, routes }),
    healthAccess,
  };
}
