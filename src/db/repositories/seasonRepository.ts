import { blockSchema, seasonEventSchema, type Block, type SeasonEvent } from '../../domain/records/season';
import { createRecordRepository } from '../recordRepository';

export const eventRepository = createRecordRepository<SeasonEvent>({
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

export const blockRepository = createRecordRepository<Block>({
  type: 'block',
  table: 'blocks',
  schema: blockSchema,
  columns: { weakness: 'plain', startDate: 'plain', weeks: 'plain', status: 'plain' },
});
