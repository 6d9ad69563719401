export type HistoryParams = {
  RideDetail: { rideId: string };
};
