import type { Database } from '../../db/database';
import { bikeRepository } from '../../db/repositories/bikeRepository';
import { connectionRepository } from '../../db/repositories/connectionRepository';
import { deliveryAttemptRepository } from '../../db/repositories/deliveryAttemptRepository';
import { deliveryRepository } from '../../db/repositories/deliveryRepository';
import { sportTypeOf } from '../../domain/deliveries/sportType';
import { readinessOf } from '../../domain/deliveries/standing';
import { encodeRideFit } from '../../domain/formats/rideFit';
import type { Delivery, ServiceId } from '../../domain/records/delivery';
import type { CorePorts } from '../../ports/core';
import {
  hasProblem,
  ServiceFailure,
  type Access,
  type ActivityService,
  type RideUpload,
} from '../../ports/services';
import { Refusal } from '../../utils/refusal';
import type { ConnectionService } from './connectionService';
import { readRide, type Courier } from './courier';

interface Needs extends Pick<CorePorts, 'clock' | 'network'> {
  db: Database;
  connections: ConnectionService;
}

export function createUploadCourier(
  id: ServiceId,
  service: ActivityService,
  { db, clock, network, connections }: Needs,
): Courier {
  async function pack(delivery: Delivery, sentFile: Uint8Array | null): Promise<RideUpload> {
    const { ride, samples } = await readRide(db, delivery.rideId);
    await clock.breathe();
    const fit = sentFile ?? encodeRideFit(ride, samples);
    await db.write(async (tx) => {
      // The rider may have said "Don't send" while a slow service was being asked what it has.
      if ((await deliveryRepository.get(tx, delivery.id))?.status !== 'pending')
        throw new Refusal('errors.gone');
      if (!sentFile) await deliveryAttemptRepository.note(tx, delivery, { sentFile: fit });
    });
    return {
      externalId: ride.id,
      name: ride.name,
      sportType: sportTypeOf(ride, samples),
      rideType: ride.type,
      isTrainer: ride.kind === 'indoor',
      bike: ride.bikeId === null ? null : await bikeRepository.get(db, ride.bikeId),
      fit,
    };
  }

  return {
    canDeliver: async () => readinessOf(await connectionRepository.get(db, id)) === 'ready',

    async deliver(delivery, signal) {
      const ask = <Result>(call: (access: Access) => Promise<Result>): Promise<Result> =>
        connections.withToken(id, (token) => call({ token, signal }));
      if (!(await network.isOnline())) throw new ServiceFailure('offline', service.name);

      const { uploadId, sentFile } = await deliveryAttemptRepository.get(db, delivery.id);
      try {
        if (uploadId !== null) return await ask((access) => service.fetch(access, uploadId));
      } catch (error) {
        if (!hasProblem(error, 'notFound')) throw error;
      }

      // Always look first: this device cannot know what a lost reply, or another device, left there.
      const [activityId] = await ask((access) => service.list(access, delivery.rideId));
      if (activityId !== undefined) return { status: 'stored', activityId };

      const upload = await pack(delivery, sentFile);
      const state = await ask((access) => service.upload(access, upload));
      if (state.status === 'processing') {
        await db.write((tx) => deliveryAttemptRepository.note(tx, delivery, { uploadId: state.uploadId }));
      }
      return state;
    },
  };
}
