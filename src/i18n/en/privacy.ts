export const privacy = {
  headline: 'Your rides stay with you',
  summary:
    'Cobblewatt has no account, no analytics, no crash reports and no ads. The developer collects nothing about you. Data leaves this device only in the ways below.',
  manage: 'Manage',
  when: 'When',
  what: 'What',
  control: 'Your control',
  states: { on: 'In use', off: 'Not in use', absent: 'Not available', manual: 'When you ask' },
  topics: {
    services: {
      title: 'Route and activity services',
      when: 'After you connect a service: when you browse its routes, and when you save or send a ride with its switch on.',
      what: 'The ride’s name, type, bike and id, and a FIT file. The file holds the whole track, including where you started and ended, with times, elevation, speed, power, heart rate, cadence, laps, training load and your FTP. The service also sees your network address.',
      control:
        'Disconnecting erases your sign-in from this device. Deleting a ride here does not delete it at the service.',
    },
    health: {
      title: 'Health store',
      when: 'After you allow access: for each ride that you record, here or on a linked desktop, TV or watch. An imported ride is written only if you send it.',
      what: 'A cycling workout with its distance, energy, heart rate, power and cadence, and outdoors its route. Cobblewatt reads nothing that other apps wrote.',
      control:
        'The health store’s own settings decide which kinds of data are written, which apps read them and whether they are backed up. Delete workouts there.',
    },
    sync: {
      title: 'Sync between your devices',
      when: 'From the moment you start linking a device: after a change, when the app opens or reconnects, and now and then while it is open.',
      what: 'Your profile, bikes, routes, workouts, rides, events, blocks and device names, encrypted with a key that only your devices hold. The server sees sizes, times and your network address. Sign-ins to services never sync.',
      control: 'Leave the group in Devices to stop. You can also use a server of your own.',
    },
    watch: {
      title: 'Watch and phone',
      when: 'If you use the watch app: whenever the watch and your phone are in contact.',
      what: 'Rides go from the watch to the phone, and the settings that the watch needs go back. Wear OS carries them, over Bluetooth or encrypted through Google’s servers.',
      control:
        'A ride leaves the watch once the phone has stored it. It then follows your automatic uploads.',
    },
    maps: {
      title: 'Google Maps',
      when: 'While a satellite map is on screen, in a build that includes Google Maps. The grid map asks nobody.',
      what: 'Google receives the area that you look at, which during an outdoor ride is where you are. It also collects your network address, details of your device and reports of its own crashes.',
      control: 'Your track is drawn on this device and is not sent. Google’s privacy policy covers the rest.',
    },
    files: {
      title: 'Backups and exports',
      when: 'When you make a backup, or export a ride, route, workout or Bluetooth log. An iPhone or iPad also includes the app’s data in its own device backup, if you have that turned on.',
      what: 'A backup holds all your rides, routes and profile, and is not encrypted. It holds no sign-ins and no sync key.',
      control: 'You choose where each file goes. “Erase all data” removes everything from this device.',
    },
  },
} as const;
