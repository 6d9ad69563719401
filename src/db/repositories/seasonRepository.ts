import { blockSchema, seasonEventSchema, type Block, type SeasonEvent } from '../../domain/records/season';
import type { Reader } from '../database';
import { createRecordRepository } from '../recordRepository';

const events = createRecordRepository<SeasonEvent>({
  type: 'event',
  table: 'events',
  schema: seasonEventSchema,
  columns: {
    name: 'plain',
    kind: 'plain',
    startDate: 'plain',
    endDate: 'plain',
    priority: 'plain',
    goal: 'plain',
    registered: 'flag',
    gpxRouteId: { references: 'routes' },
  },
});

export const eventRepository = {
  ...events,
  list: (reader: Reader): Promise<SeasonEvent[]> =>
    events.select(reader, 'ORDER BY start_date, priority, id'),
};

export const blockRepository = createRecordRepository<Block>({
  type: 'block',
  table: 'blocks',
  schema: blockSchema,
  columns: {
    weakness: 'plain',
    startDate: 'plain',
    ordinal: 'plain',
    weeks: 'plain',
    status: 'plain',
    endDate: 'plain',
    pickedByRider: 'flag',
    beforeW: 'plain',
  },
});
