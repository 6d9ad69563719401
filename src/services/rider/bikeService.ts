import type { Database } from '../../db/database';
import { bikeRepository } from '../../db/repositories/bikeRepository';
import type { Bike } from '../../domain/records/bike';
import type { Random } from '../../ports/system';

export interface RiddenBike extends Bike {
  rideCount: number;
  distanceM: number;
}

export interface BikeService {
  /** Archived bikes come last. */
  list(): Promise<Bike[]>;
  listWithDistance(): Promise<RiddenBike[]>;
  add(bike: Omit<Bike, 'id'>): Promise<Bike>;
  edit(id: string, changes: Partial<Omit<Bike, 'id'>>): Promise<void>;
  remove(id: string): Promise<void>;
}

export function createBikeService({ db, random }: { db: Database; random: Random }): BikeService {
  return {
    list: () => bikeRepository.list(db),
    edit: (id, changes) => db.write((tx) => bikeRepository.update(tx, id, changes)),
    remove: (id) => db.write((tx) => bikeRepository.remove(tx, id)),

    async listWithDistance() {
      const [bikes, usage] = await Promise.all([bikeRepository.list(db), bikeRepository.usage(db)]);
      return bikes.map((bike) => {
        const { rideCount = 0, distanceM = 0 } = usage.find(({ bikeId }) => bikeId === bike.id) ?? {};
        return { ...bike, rideCount, distanceM };
      });
    },

    async add(fields) {
      const bike = { ...fields, id: random.uuid() };
      await db.write((tx) => bikeRepository.insert(tx, bike));
      return bike;
    },
  };
}
