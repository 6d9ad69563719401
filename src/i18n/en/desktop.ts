export const desktop = {
  keys: {
    title: 'Keys',
  },
  drop: {
    title: 'Drop to import',
    routes: 'Routes',
    routeFormats: 'GPX, TCX, FIT',
    rides: 'Rides',
    rideFormats: 'FIT, TCX, GPX, ZIP',
    workouts: 'Workouts',
    workoutFormats: 'ZWO, ERG, MRC',
    askTitle: 'Ride or route?',
    askBody_one: '{{name}} has a track with times, so it could be either.',
    askBody_other: '{{count}} of these files have tracks with times, so they could be either.',
    asRide: 'A ride that I did',
    asRideDetail: 'Goes to History, and counts towards your fitness',
    asRoute: 'A route to ride',
    asRouteDetail: 'Goes to Routes, for the trainer or the road',
    refusedTitle: 'Not imported',
    unknown: 'This is not a route, ride or workout file. For a folder, drop the files inside it.',
  },
  keypad: {
    toggle: 'Keypad for {{field}}',
    decimalPoint: 'Decimal point',
    deleteDigit: 'Delete last digit',
  },
} as const;
