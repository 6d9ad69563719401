import type { Database, Reader } from '../../db/database';
import { bikeRepository } from '../../db/repositories/bikeRepository';
import { historyRepository } from '../../db/repositories/historyRepository';
import { rideRepository } from '../../db/repositories/rideRepository';
import { routeRepository } from '../../db/repositories/routeRepository';
import {
  NO_RIDES,
  type ListedRide,
  type RideFilter,
  type RideQuery,
  type RideTotals,
} from '../../domain/history/listing';
import { peaksOf, type RidePeak } from '../../domain/history/peaks';
import { periodBefore, type DateRange, type Period } from '../../domain/history/periods';
import type { Ride } from '../../domain/records/ride';
import type { LocalDate } from '../../utils/localDate';
import { readAbility } from '../rider/fitnessService';

export const PAGE_SIZE = 30;

export type PeriodTotals = DateRange & RideTotals & { stepsBack: number };

export interface RideDetail {
  ride: Ride;
  bikeName: string | null;
  /** Null once the route is deleted. */
  route: { id: string; name: string } | null;
  /** The other recording of this outing that counts in its place. */
  countedInsteadId: string | null;
  peaks: RidePeak[];
}

export interface HistoryService {
  /** A page shorter than `PAGE_SIZE` is the last. */
  page(query: RideQuery): Promise<ListedRide[]>;
  /** One for each of `steps`, which count periods back from today's, oldest first. */
  totals(filter: RideFilter, period: Period, steps: readonly number[]): Promise<PeriodTotals[]>;
  /** The day of the oldest ride, or null without any. */
  firstDay(): Promise<LocalDate | null>;
  detail(rideId: string): Promise<RideDetail | null>;
}

async function readDetail(reader: Reader, rideId: string, today: LocalDate): Promise<RideDetail | null> {
  const ride = await rideRepository.get(reader, rideId);
  if (!ride) return null;
  const bike = ride.bikeId === null ? null : await bikeRepository.get(reader, ride.bikeId);
  const now = await readAbility(reader, today);
  const then = ride.localDate === today ? now : await readAbility(reader, ride.localDate);
  return {
    ride,
    bikeName: bike?.name ?? null,
    route: ride.routeId === null ? null : await routeRepository.get(reader, ride.routeId),
    countedInsteadId: await rideRepository.countedInstead(reader, rideId),
    peaks: peaksOf(ride, now.recent, then.recent),
  };
}

export function createHistoryService({ db, today }: { db: Database; today(): LocalDate }): HistoryService {
  return {
    page: (query) => db.read((reader) => historyRepository.page(reader, query, PAGE_SIZE)),
    firstDay: () => historyRepository.firstDay(db),
    detail: (rideId) => db.read((reader) => readDetail(reader, rideId, today())),

    async totals(filter, period, steps) {
      const day = today();
      const ranges = steps.map((stepsBack) => ({ stepsBack, ...periodBefore(period, day, stepsBack) }));
      const whole = { from: ranges[0].from, to: ranges[ranges.length - 1].to };
      const ridden = await historyRepository.totals(db, filter, period, whole);
      return ranges.map((range) => ({
        ...range,
        ...(ridden.find(({ firstDay }) => firstDay === range.from) ?? NO_RIDES),
      }));
    },
  };
}
