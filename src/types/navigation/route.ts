export type RouteParams = {
  RoutePreview: { routeId: string };
};
