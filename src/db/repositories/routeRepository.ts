import { routeSchema, type Route } from '../../domain/records/route';
import type { Reader } from '../database';
import { createRecordRepository } from '../recordRepository';

const routes = createRecordRepository<Route>({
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

export const routeRepository = {
  ...routes,
  list: (reader: Reader): Promise<Route[]> => routes.select(reader, 'ORDER BY created_at DESC, rowid DESC'),
};
