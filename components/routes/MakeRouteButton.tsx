import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Samples } from '../../src/domain/samples';
import { useMakeRoute } from '../../src/hooks/routes/useMakeRoute';
import { Button } from '../ui';

interface MakeRouteButtonProps {
  name: string;
  samples: Samples;
  grow?: boolean;
}

/** Turns a ride's track into a route, then offers to open it. A ride without positions shows nothing. */
export function MakeRouteButton({ name, samples, grow }: MakeRouteButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasTrack, routeId, make } = useMakeRoute(name, samples);
  if (!hasTrack) return null;
  return (
    <Button
      variant="outline"
      grow={grow}
      icon={routeId ? 'checkmark-circle' : 'map'}
      title={t(routeId ? 'routes.viewMade' : 'routes.make')}
      busy={make.busy}
      onPress={() => (routeId ? navigation.navigate('RoutePreview', { routeId }) : make.run())}
    />
  );
}
