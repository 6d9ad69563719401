export const routes = {
  previewTitle: 'Route',
  emptyTitle: 'No routes yet',
  emptyBody:
    'Bring a route from any planner, then feel its hills and gravel on the trainer or follow it outdoors. FIT and TCX courses work too.',
  emptyBodyWithoutFiles: 'Link a phone or computer in Profile, under Devices, and its routes appear here.',
  importGpx: 'Import GPX',
  importFromService: 'Import from route service',
  importing: 'Importing route',
  imported_one: 'Route imported',
  imported_other: '{{count}} routes imported',
  notImported: '{{fileName}} was not imported.',
  needsTwoPoints: '{{fileName}} needs at least two track or route points. Waypoints alone make no route.',
  dismiss: 'Dismiss',
  figures: '{{distance}} · {{gain}} gain',
  figuresWithoutElevation: '{{distance}} · No elevation',
  choose: 'Choose a route',
  noRoute: 'No route',
  make: 'Make route',
  made: 'Added to Routes',
  viewMade: 'View route',
  profileLabel: 'Elevation profile: {{gain}} of climbing in {{distance}}',
  sources: { gpx: 'Imported from a file', service: 'From your route service', ride: 'Made from a ride' },
  steepest: 'Steepest',
  noElevation: 'No elevation',
  noElevationBody:
    'This route has no heights, so the trainer stays flat. Export it again with elevation to feel its hills.',
  terrain: 'Elevation and surface',
  grades: {
    descent: 'Downhill',
    flat: 'Flat',
    rising: '{{from}}–{{to}}%',
    steep: '{{from}}–{{to}}%',
    wall: '{{from}}%+',
  },
  profileHint: 'Tap the profile to read it. Drag across it to mark a surface.',
  profileHintByRemote: 'Step along the profile to read it.',
  stepBack: 'Back along the route',
  stepOn: 'Further along the route',
  noSurfaces:
    'This route came without surfaces. Mark its gravel, dirt and cobbles to feel them on the trainer.',
  markSurface: 'Mark surface',
  fromM: 'From',
  toM: 'To',
  rangeTooShort: 'End at least {{length}} after the start.',
  undo: 'Undo',
  startIndoor: 'Start indoor',
  startOutdoor: 'Start outdoor',
  rehearse: 'Rehearse',
  rehearseHint: 'Its hardest sections, and how to pace them',
  exportGpx: 'Export GPX',
  renameTitle: 'Rename route',
  deleteTitle: 'Delete {{name}}?',
  deleteBody: 'Rides on this route stay in History. It is also deleted from your linked devices.',
  goneTitle: 'This route has been deleted',
  goneBody: 'Rides on it are still in History.',
  openRoutes: 'Open Routes',
} as const;

export const routeFiles = {
  noTrack: 'No track found',
  notGpx: 'This is not a GPX file. Choose a GPX route, or a FIT or TCX course.',
  tooLarge: 'This file is over {{mb}} MB. Export the route with fewer points, or in parts.',
  impossible:
    'This file has impossible coordinates. Latitude must be a number within ±90°, and longitude within ±180°.',
  tooManySurfaces: 'This route changes surface more than {{limit, number}} times. Split it.',
  tooLong: 'This route is longer than {{km, number}} km. Check it for stray points, or split it.',
} as const;

/** What can be wrong with a file of any kind. */
export const files = {
  empty: 'This file is empty. Export or download it again.',
  cutOff: 'This file is cut off before its end. Export or download it again.',
  damaged: 'This file is damaged and cannot be read. Export or download it again.',
  locked: 'This ZIP file needs a password. Unpack it first, then choose the files inside.',
  unknownPacking:
    'This ZIP file uses a rare kind of compression. Unpack it first, then choose the files inside.',
  tooManyEntries: 'This ZIP file holds more than {{max, number}} files. Split it into smaller ones.',
} as const;
