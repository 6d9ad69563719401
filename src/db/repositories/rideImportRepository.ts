import { areSameOuting } from '../../domain/metrics/overlap';
import type { Ride } from '../../domain/records/ride';
import { localDateAt, shiftDate } from '../../utils/localDate';
import type { Reader } from '../database';
import { rideRepository } from './rideRepository';

type Outing = Pick<Ride, 'startAt' | 'elapsedS'>;

export const rideImportRepository = {
  /** Stored rides of the same outing, in whatever time zone they were dated. */
  async recordingsOf(reader: Reader, outing: Outing): Promise<(Outing & { id: string })[]> {
    const utcDate = localDateAt(outing.startAt, 0);
    const nearby = await rideRepository.selectFields(
      reader,
      ['id', 'startAt', 'elapsedS'],
      'WHERE local_date BETWEEN ? AND ?',
      [shiftDate(utcDate, -2), shiftDate(utcDate, 2)],
    );
    return nearby.filter((ride) => areSameOuting(ride, outing));
  },
};
