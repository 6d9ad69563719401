export const deliveries = {
  title: 'Connected services',
  routesTitle: 'Import from route service',
  privacyTitle: 'Privacy',
} as const;
