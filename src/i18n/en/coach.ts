export const coach = {
  availabilityTitle: 'Training time',
  eventsTitle: 'Events',
  rehearsalTitle: 'Race rehearsal',
} as const;

export const today = {
  startIndoor: 'Start indoor',
  startOutdoor: 'Start outdoor',
  calibrateTitle: 'Ride anything to calibrate',
  calibrateBody:
    'One ride is enough to start. From then on, each day opens on one session and the reason for it.',
  importTitle: 'Import rides',
  importBody: 'Bring your FIT, TCX or GPX files, and the coach starts from your real fitness.',
} as const;
