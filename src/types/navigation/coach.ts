export type CoachParams = {
  Events: undefined;
  Rehearsal: { routeId: string };
  Availability: undefined;
};
