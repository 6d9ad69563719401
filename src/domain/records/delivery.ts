import { z } from 'zod';

export const DESTINATIONS = ['activity_a', 'activity_b', 'route_service', 'health'] as const;
export type Destination = (typeof DESTINATIONS)[number];

/** One ride's way to one destination. Its id is `<ride id>:<destination>`. */
export const deliverySchema = z.object({
  id: z.string(),
  rideId: z.string(),
  destination: z.enum(DESTINATIONS),
  status: z.enum(['pending', 'done', 'failed', 'off']),
  /** The one device that may deliver it. Null until a capable device claims it. */
  ownerDeviceId: z.string().nullable(),
  remoteId: z.string().nullable(),
});
export type Delivery = z.infer<typeof deliverySchema>;
