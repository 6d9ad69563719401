import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RoutePreview } from '../../components/routes/RoutePreview';
import { Button, EmptyState, Loaded, Screen } from '../../components/ui';
import { useCourse } from '../../src/hooks/routes/useRoutes';
import type { ScreenProps } from '../../src/types/navigation';

export default function RoutePreviewScreen({ route, navigation }: ScreenProps<'RoutePreview'>): ReactNode {
  const { t } = useTranslation();
  const stored = useCourse(route.params.routeId);
  const openRoutes = (): void => navigation.popTo('Tabs', { screen: 'Routes' });
  const leave = (): void => (navigation.canGoBack() ? navigation.goBack() : openRoutes());
  if (stored.data) return <RoutePreview key={route.params.routeId} course={stored.data} onDeleted={leave} />;
  return (
    <Screen>
      <Loaded from={stored}>
        {() => (
          <EmptyState icon="map" tone="muted" title={t('routes.goneTitle')} message={t('routes.goneBody')}>
            <Button title={t('routes.openRoutes')} onPress={openRoutes} />
          </EmptyState>
        )}
      </Loaded>
    </Screen>
  );
}
