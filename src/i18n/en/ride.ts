export * from './rideReport';

export const ride = {
  indoorTitle: 'Indoor ride',
  outdoorTitle: 'Outdoor ride',
  summaryTitle: 'Ride summary',
} as const;
