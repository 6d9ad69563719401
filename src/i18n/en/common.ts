export const common = {
  appName: 'Cobblewatt',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  continue: 'Continue',
  delete: 'Delete',
  discard: 'Discard',
  done: 'Done',
  loading: 'Loading',
  name: 'Name',
  openSettings: 'Open settings',
  rename: 'Rename',
  retry: 'Retry',
  save: 'Save',
  skip: 'Skip',
  loadFailed: 'This could not be loaded',
  unsavedTitle: 'Discard your changes?',
  unsavedBody: 'What you typed has not been saved.',
  keepEditing: 'Keep editing',
} as const;

export const tabs = {
  today: 'Today',
  plan: 'Plan',
  routes: 'Routes',
  history: 'History',
  profile: 'Profile',
} as const;

export const units = {
  km: 'km',
  mi: 'mi',
  m: 'm',
  ft: 'ft',
  kmh: 'km/h',
  mph: 'mph',
  kg: 'kg',
  lb: 'lb',
  watts: 'W',
  wattsPerKg: 'W/kg',
  kilojoules: 'kJ',
  bpm: 'bpm',
  rpm: 'rpm',
  years: 'years',
  hours: '{{value}} h',
  minutes: '{{value}} min',
  seconds: '{{value}} s',
} as const;

/** date-fns patterns. */
export const dates = {
  full: 'EEE d MMM yyyy',
  weekday: 'EEE d MMM',
  day: 'd MMM',
  month: 'MMMM yyyy',
  shortMonth: 'MMM yyyy',
  time: 'HH:mm',
} as const;

export const errors = {
  unexpected: 'Something went wrong. Please try again. ({{detail}})',
  writeFailed: 'This could not be saved. Free some storage on this device, then try again.',
  newerData:
    'This data was saved by a newer version of Cobblewatt. Update the app to open it. Nothing was changed.',
  damagedData: 'This data is damaged and cannot be read.',
  databaseUnreadable: 'Your rides could not be opened. Nothing has been deleted.',
  gone: 'This has been deleted.',
  noRider: 'Finish setting up your profile first.',
} as const;

export const forms = {
  required: 'Enter a value.',
  notANumber: 'Enter a number in {{unit}}.',
  ambiguous: 'This could be thousands or a decimal. Leave out the separator, or use fewer decimals.',
  outOfRange: 'Enter a value from {{min}} to {{max}} {{unit}}.',
  nameRequired: 'Enter a name.',
  nameTooLong: 'Use at most {{max}} characters.',
} as const;

export const startup = {
  openElsewhereTitle: 'Cobblewatt is open in another tab',
  openElsewhereBody: 'Carry on there, or close that tab and this one takes over.',
  failedTitle: 'Cobblewatt could not start',
  crashedTitle: 'This screen stopped working',
} as const;
