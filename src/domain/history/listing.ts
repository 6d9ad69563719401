import type { LocalDate } from '../../utils/localDate';
import type { Ride } from '../records/ride';

/** Null lets every value through. */
export type RideFilter = { [Field in 'kind' | 'type' | 'bikeId']: Ride[Field] | null };
export const NO_FILTER: RideFilter = { kind: null, type: null, bikeId: null };

export const LISTED_FIELDS = [
  'id',
  'name',
  'startAt',
  'utcOffsetMin',
  'localDate',
  'kind',
  'type',
  'durationS',
  'distanceM',
  'tss',
  'tssSource',
  'thumbnailSvg',
] as const;

export interface ListedRide extends Pick<Ride, (typeof LISTED_FIELDS)[number]> {
  /** Another device's recording of the same outing counts in its place. */
  isCopy: boolean;
}

export interface RideQuery {
  filter: RideFilter;
  /** Leaves out the days after this one. */
  until: LocalDate | null;
  /** The last ride of the page before. */
  after: Pick<Ride, 'startAt' | 'id'> | null;
}

export const TOTALS = ['distanceM', 'durationS', 'gainM', 'tss'] as const;
export type Total = (typeof TOTALS)[number];
export type RideTotals = Record<Total | 'rideCount', number>;
export const NO_RIDES: RideTotals = { rideCount: 0, distanceM: 0, durationS: 0, gainM: 0, tss: 0 };
