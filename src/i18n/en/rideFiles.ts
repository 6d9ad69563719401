export const rideFiles = {
  title: 'Import rides',
  export: 'Export',
  exportTitle: 'Export ride',
  fit: 'Export FIT',
  fitHint: 'For training services: power, heart rate, laps and pauses.',
  gpx: 'Export GPX',
  gpxHint: 'For maps and route planners.',
  gpxNeedsTrack: 'GPX needs a track, and this ride has none.',
} as const;
