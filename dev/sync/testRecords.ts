import type { Bike } from '../../src/domain/records/bike';
import type { Ride } from '../../src/domain/records/ride';
import { shiftDate } from '../../src/utils/localDate';
import { draftOf, ridden } from '../testing/ridden';
import type { TestDevice } from '../testing/testDevice';

/** A ride on the nth day of a past year, with the id `ride-n`. */
export function addRide({ app }: TestDevice, nth: number, seconds = 40): Promise<Ride | null> {
  const samples = ridden([seconds, { powerW: 150 + (nth % 100), lat: 47.123456, lon: 8.654321 }]);
  return app.rides.add(
    draftOf(`${shiftDate('2024-01-01', nth)}T08:00:00Z`, samples, { id: `ride-${nth}`, name: `Ride ${nth}` }),
  );
}

export const addBike = ({ app }: TestDevice, name: string): Promise<Bike> =>
  app.bikes.add({ name, isEbike: false, archived: false });

export const bikeNames = async ({ app }: TestDevice): Promise<string[]> =>
  (await app.bikes.list()).map(({ name }) => name);
