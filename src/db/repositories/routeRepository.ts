import { routeSchema, type Route } from '../../domain/records/route';
import { createRecordRepository } from '../recordRepository';

export const routeRepository = createRecordRepository<Route>({
  type: 'route',
  table: 'routes',
  payloadTable: 'route_points',
  schema: routeSchema,
  columns: {
    name: 'plain',
    source: 'plain',
    externalId: 'plain',
    createdAt: 'plain',
    distanceM: 'plain',
    gainM: 'plain',
    hasElevation: 'flag',
    surfaces: 'json',
    thumbnailSvg: 'plain',
  },
});
