import { deliverySchema, type Delivery } from '../../domain/records/delivery';
import { createRecordRepository } from '../recordRepository';

export const deliveryRepository = createRecordRepository<Delivery>({
  type: 'delivery',
  table: 'deliveries',
  schema: deliverySchema,
  columns: {
    rideId: 'plain',
    destination: 'plain',
    status: 'plain',
    ownerDeviceId: 'plain',
    remoteId: 'plain',
  },
});
