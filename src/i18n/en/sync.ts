export const sync = {
  title: 'Devices',
} as const;
