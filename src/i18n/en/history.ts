export const history = {
  detailTitle: 'Ride',
} as const;
