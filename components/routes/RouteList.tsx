import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import type { Route } from '../../src/domain/records/route';
import type { Action } from '../../src/hooks/useAction';
import { useDevice } from '../../src/hooks/useDevice';
import { Button, EmptyState, Stack, usePageStyle } from '../ui';
import { RouteCard } from './RouteCard';
import { RouteImportStatus } from './RouteImportStatus';

interface RouteListProps {
  routes: Route[];
  selectedId?: string;
  pick: Action;
  onOpen(routeId: string): void;
}

export function RouteList({ routes, selectedId, pick, onOpen }: RouteListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasFiles } = useDevice();
  const importButtons = hasFiles && (
    <Stack gap="sm">
      <Button icon="document" title={t('routes.importGpx')} busy={pick.busy} onPress={pick.run} />
      <Button
        variant="outline"
        icon="cloud-download"
        title={t('routes.importFromService')}
        onPress={() => navigation.navigate('ServiceRoutes')}
      />
    </Stack>
  );
  return (
    <FlatList
      data={routes}
      extraData={selectedId}
      contentContainerStyle={usePageStyle()}
      renderItem={({ item }) => (
        <RouteCard route={item} selected={item.id === selectedId} onPress={() => onOpen(item.id)} />
      )}
      ListHeaderComponent={
        <Stack gap="md">
          <RouteImportStatus />
          {routes.length > 0 ? (
            importButtons
          ) : (
            <EmptyState
              icon="map"
              tone="route"
              title={t('routes.emptyTitle')}
              message={t(hasFiles ? 'routes.emptyBody' : 'routes.emptyBodyWithoutFiles')}
            >
              {importButtons}
            </EmptyState>
          )}
        </Stack>
      }
    />
  );
}
