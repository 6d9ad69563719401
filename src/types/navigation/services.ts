export type ServiceParams = {
  Services: undefined;
  ServiceRoutes: undefined;
  Privacy: undefined;
};
