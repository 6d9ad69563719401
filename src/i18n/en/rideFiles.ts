export const rideFiles = {
  title: 'Import rides',
} as const;
