import { bikeSchema, type Bike } from '../../domain/records/bike';
import type { Reader } from '../database';
import { createRecordRepository } from '../recordRepository';

const bikes = createRecordRepository<Bike>({
  type: 'bike',
  table: 'bikes',
  schema: bikeSchema,
  columns: { name: 'plain', isEbike: 'flag', archived: 'flag' },
});

export interface BikeUse {
  bikeId: string;
  rideCount: number;
  distanceM: number;
}

export const bikeRepository = {
  ...bikes,
  list: (reader: Reader): Promise<Bike[]> => bikes.select(reader, 'ORDER BY archived, name COLLATE NOCASE'),
  usage: (reader: Reader): Promise<BikeUse[]> =>
    reader.all(
      `SELECT bike_id AS bikeId, count(*) AS rideCount, sum(distance_m) AS distanceM
       FROM counted_rides WHERE bike_id IS NOT NULL GROUP BY bike_id`,
    ),
};
