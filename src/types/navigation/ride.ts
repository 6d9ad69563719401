export type RideParams = {
  IndoorSetup: { routeId?: string; workoutId?: string; fromM?: string; toM?: string } | undefined;
  OutdoorSetup: { routeId?: string; workoutId?: string } | undefined;
  IndoorRide: undefined;
  OutdoorRide: undefined;
  RideSummary: undefined;
};
