export type CoachParams = {
  Events: undefined;
  EventEditor: { eventId?: string; date?: string } | undefined;
  Rehearsal: { routeId: string };
  Availability: undefined;
};
