import { z } from 'zod';

export const bikeSchema = z.object({
  id: z.string(),
  name: z.string(),
  isEbike: z.boolean(),
  archived: z.boolean(),
});
export type Bike = z.infer<typeof bikeSchema>;
