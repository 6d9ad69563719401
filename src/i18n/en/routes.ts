export const routes = {
  previewTitle: 'Route',
} as const;
