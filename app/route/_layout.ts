import type { RouteParams } from '../../src/types/navigation/route';
import type { ScreenGroup } from '../screenGroup';
import RoutePreviewScreen from './preview';

export const ROUTE_SCREENS: ScreenGroup<RouteParams> = {
  RoutePreview: { component: RoutePreviewScreen, path: 'routes/:routeId', title: 'routes.previewTitle' },
};
