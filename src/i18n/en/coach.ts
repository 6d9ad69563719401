export { events, rehearsal } from './coach/events';
export { plan, trainingTime } from './coach/plan';
export { reasons } from './coach/reasons';
export { blocks, today } from './coach/today';

export const coach = {
  availabilityTitle: 'Training time',
  eventsTitle: 'Events',
  eventTitle: 'Race or trip',
  rehearsalTitle: 'Race rehearsal',
  tss: '{{tss}} TSS',
  /** date-fns patterns. */
  weekdays: { long: 'EEEE', short: 'EEE' },
} as const;
