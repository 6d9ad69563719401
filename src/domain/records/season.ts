import { z } from 'zod';
import { daysBetween } from '../../utils/localDate';
import { POWER_BANDS } from './rider';

export const EVENT_KINDS = ['race', 'trip'] as const;
export const EVENT_PRIORITIES = ['A', 'B', 'C'] as const;
export const MAX_EVENT_DAYS = 31;

/** A race or a Training Trip. */
export const seasonEventSchema = z.object({
  id: z.string(),
  name: z.string(),
  kind: z.enum(EVENT_KINDS),
  startDate: z.iso.date(),
  endDate: z.iso.date(),
  priority: z.enum(EVENT_PRIORITIES),
  goal: z.string(),
  registered: z.boolean(),
  gpxRouteId: z.string().nullable(),
});
export type SeasonEvent = z.infer<typeof seasonEventSchema>;
export type EventDates = Pick<SeasonEvent, 'startDate' | 'endDate'>;

export const eventLengthDays = ({ startDate, endDate }: EventDates): number =>
  daysBetween(startDate, endDate) + 1;

export function faultInDates(dates: EventDates): 'endsBeforeStart' | 'tooLong' | null {
  const days = eventLengthDays(dates);
  return days < 1 ? 'endsBeforeStart' : days > MAX_EVENT_DAYS ? 'tooLong' : null;
}

export const blockSchema = z.object({
  id: z.string(),
  weakness: z.enum(POWER_BANDS),
  startDate: z.iso.date(),
  /** Tells apart the blocks that began on one day. */
  ordinal: z.number().int().nonnegative(),
  weeks: z.number().int().positive(),
  status: z.enum(['active', 'done', 'abandoned']),
  /** Its last day; null while it is active. */
  endDate: z.iso.date().nullable(),
  pickedByRider: z.boolean(),
  /** The rider's best at the weakness's duration as the block began. */
  beforeW: z.number().nullable(),
});
export type Block = z.infer<typeof blockSchema>;
