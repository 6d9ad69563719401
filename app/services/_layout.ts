import type { ServiceParams } from '../../src/types/navigation/services';
import type { ScreenGroup } from '../screenGroup';
import ServicesScreen from './connections';
import PrivacyScreen from './privacy';
import ServiceRoutesScreen from './routes';

export const SERVICE_SCREENS: ScreenGroup<ServiceParams> = {
  Services: { component: ServicesScreen, path: 'settings/services', title: 'deliveries.title' },
  ServiceRoutes: { component: ServiceRoutesScreen, path: 'services/routes', title: 'deliveries.routesTitle' },
  Privacy: { component: PrivacyScreen, path: 'privacy', title: 'deliveries.privacyTitle' },
};
