import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OpenOutletButton } from '../../components/deliveries/OutletCards';
import { ServiceRouteList } from '../../components/deliveries/ServiceRouteList';
import { Button, EmptyState, Loaded, Screen } from '../../components/ui';
import { useOutlets } from '../../src/hooks/deliveries/useOutlets';
import { useDevice } from '../../src/hooks/useDevice';
import type { ScreenProps } from '../../src/types/navigation';

export default function ServiceRoutesScreen({ navigation }: ScreenProps<'ServiceRoutes'>): ReactNode {
  const { t } = useTranslation();
  const { hasFiles } = useDevice();
  const outlets = useOutlets();
  const outlet = outlets.data?.find(({ destination }) => destination === 'route_service');
  if (outlet?.readiness === 'ready') return <ServiceRouteList serviceName={outlet.name} />;
  return (
    <Screen>
      <Loaded from={outlets}>
        {() =>
          outlet && outlet.readiness !== 'absent' ? (
            <EmptyState
              icon="map"
              tone="route"
              title={t('serviceRoutes.connectTitle', { name: outlet.name })}
              message={t(
                outlet.readiness === 'needsSignIn'
                  ? 'serviceRoutes.expiredBody'
                  : 'serviceRoutes.connectBody',
              )}
            >
              <OpenOutletButton outlet={outlet} isMain />
            </EmptyState>
          ) : (
            <EmptyState
              icon="cloud-offline"
              tone="muted"
              title={t('serviceRoutes.absentTitle')}
              message={t(hasFiles ? 'serviceRoutes.absentBody' : 'serviceRoutes.absentBodyWithoutFiles')}
            >
              <Button
                title={t('serviceRoutes.backToRoutes')}
                onPress={() => navigation.popTo('Tabs', { screen: 'Routes' })}
              />
            </EmptyState>
          )
        }
      </Loaded>
    </Screen>
  );
}
