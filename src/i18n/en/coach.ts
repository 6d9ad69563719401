export const coach = {
  availabilityTitle: 'Training time',
  eventsTitle: 'Events',
  rehearsalTitle: 'Race rehearsal',
} as const;
