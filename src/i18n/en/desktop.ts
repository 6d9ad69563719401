export const desktop = {
  title: 'Desktop',
} as const;
