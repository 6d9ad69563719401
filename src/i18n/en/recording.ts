export const recording = {
  alreadyRiding: 'Save or discard your current ride before you start another.',
  noRide: 'This ride has already been saved or discarded.',
  writeFailing:
    'This ride cannot be written to storage. Recording goes on, so keep the app open and free some space.',
  slept:
    'Your phone sent no positions while the screen was off, so the track has a gap. Exempt Cobblewatt from battery saving to prevent this.',
  location: {
    denied: 'Cobblewatt needs your precise location to record outdoors. Allow it in settings.',
    switchedOff: 'Location is switched off on this device. Switch it on to record outdoors.',
    unavailable: 'This device cannot provide a position right now.',
  },
  notification: {
    title: 'Recording your ride',
    body: 'Tap to return to Cobblewatt.',
  },
} as const;
