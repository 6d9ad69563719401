export const maps = {
  title: 'Map',
} as const;
