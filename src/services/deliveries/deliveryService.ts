import type { Database, Transaction } from '../../db/database';
import { connectionRepository } from '../../db/repositories/connectionRepository';
import { deliveryRepository, type UnsentRide } from '../../db/repositories/deliveryRepository';
import type { DeliveryChoices } from '../../domain/deliveries/standing';
import { deliveryIdOf, type Delivery, type Destination } from '../../domain/records/delivery';
import type { Ride } from '../../domain/records/ride';
import { Refusal } from '../../utils/refusal';
import type { SyncService } from '../sync/syncService';
import type { Lane } from './lane';
import { settle } from './settle';

export interface DeliveryService {
  /** Queues a ride in the transaction that stores it, so that neither exists without the other. */
  enqueue(
    tx: Transaction,
    ride: Pick<Ride, 'id' | 'origin' | 'durationS'>,
    choices?: DeliveryChoices,
  ): Promise<void>;
  ofRide(rideId: string): Promise<Delivery[]>;
  /** By ride id, for a whole list at once. */
  unsentRides(): Promise<Record<string, UnsentRide['status'] | undefined>>;
  /** Turns a destination on, retries it, or takes it over from another device. */
  send(rideId: string, destination: Destination): Promise<void>;
  turnOff(rideId: string, destination: Destination): Promise<void>;
  /** Tries everything that waits, and resolves once each has been tried. */
  flush(): Promise<void>;
}

interface Needs extends Pick<SyncService, 'claim'> {
  db: Database;
  deviceId: string;
  /** One for each destination that this device has. */
  lanes: ReadonlyMap<Destination, Lane>;
}

export function createDeliveryService({ db, deviceId, lanes, claim }: Needs): DeliveryService {
  async function queue(tx: Transaction, rideId: string, destination: Destination): Promise<void> {
    const id = deliveryIdOf(rideId, destination);
    const ownerDeviceId = lanes.has(destination) ? deviceId : null;
    const pending = { status: 'pending' as const, ownerDeviceId, failure: null };
    if (await deliveryRepository.get(tx, id)) await settle(tx, id, pending);
    else await deliveryRepository.insert(tx, { id, rideId, destination, remoteId: null, ...pending });
  }

  return {
    ofRide: (rideId) => deliveryRepository.ofRide(db, rideId),

    unsentRides: async () =>
      Object.fromEntries(
        (await deliveryRepository.unsentRides(db)).map(({ rideId, status }) => [rideId, status]),
      ),

    async enqueue(tx, { id, origin, durationS }, choices = {}) {
      if (durationS === 0) return;
      const isRecorded = origin === 'recorded';
      for (const { service, autoUpload } of await connectionRepository.list(tx)) {
        if (lanes.has(service) && (choices[service] ?? (isRecorded && autoUpload)))
          await queue(tx, id, service);
      }
      if (choices.health ?? isRecorded) await queue(tx, id, 'health');
    },

    async send(rideId, destination) {
      const id = deliveryIdOf(rideId, destination);
      const delivery = await deliveryRepository.get(db, id);
      if (delivery?.status !== 'pending') await db.write((tx) => queue(tx, rideId, destination));
      else if (delivery.ownerDeviceId !== deviceId && (await claim(id, { takeOver: true })) === 'later') {
        throw new Refusal('deliveries.takeOverLater');
      }
      await lanes.get(destination)?.runNow();
    },

    turnOff: (rideId, destination) =>
      db.write((tx) => settle(tx, deliveryIdOf(rideId, destination), { status: 'off', failure: null })),

    async flush() {
      await Promise.all([...lanes.values()].map((lane) => lane.runNow()));
    },
  };
}
