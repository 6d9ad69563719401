import type { Transaction } from '../../db/database';
import { deliveryAttemptRepository } from '../../db/repositories/deliveryAttemptRepository';
import { deliveryRepository } from '../../db/repositories/deliveryRepository';
import type { Delivery, Destination } from '../../domain/records/delivery';

type Changes = Partial<Pick<Delivery, 'status' | 'remoteId' | 'failure' | 'ownerDeviceId'>>;

/** A delivery that is done stays done. */
export async function settle(tx: Transaction, id: string, changes: Changes): Promise<void> {
  const current = await deliveryRepository.get(tx, id);
  if (current && current.status !== 'done') await deliveryRepository.update(tx, id, changes);
  await deliveryAttemptRepository.dropSettled(tx);
}

/** Changes everything that this device was going to send there. */
export async function settleOwn(
  tx: Transaction,
  destination: Destination,
  deviceId: string,
  changes: Changes,
): Promise<void> {
  for (const { id, ownerDeviceId } of await deliveryRepository.waiting(tx, destination, deviceId)) {
    if (ownerDeviceId === deviceId) await settle(tx, id, changes);
  }
}
