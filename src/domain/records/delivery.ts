import { z } from 'zod';

export const SERVICE_IDS = ['activity_a', 'activity_b', 'route_service'] as const;
export type ServiceId = (typeof SERVICE_IDS)[number];

export const DESTINATIONS = [...SERVICE_IDS, 'health'] as const;
export type Destination = (typeof DESTINATIONS)[number];

/** One ride's way to one destination. A destination with no record is off. */
export const deliverySchema = z.object({
  id: z.string(),
  rideId: z.string(),
  destination: z.enum(DESTINATIONS),
  status: z.enum(['pending', 'done', 'failed', 'off']),
  /** The one device that may deliver it. Null until a capable device claims it. */
  ownerDeviceId: z.string().nullable(),
  remoteId: z.string().nullable(),
  /** Why it failed, in the receiver's words. */
  failure: z.string().nullish(),
});
export type Delivery = z.infer<typeof deliverySchema>;

/** Every device derives the same id, so their records of one delivery merge. */
export const deliveryIdOf = (rideId: string, destination: Destination): string => `${rideId}:${destination}`;

/** A sign-in on this device. It is never synced or backed up. */
export interface Connection {
  service: ServiceId;
  /** Where its tokens are in secure storage. */
  tokenRef: string;
  autoUpload: boolean;
  needsSignIn: boolean;
}
