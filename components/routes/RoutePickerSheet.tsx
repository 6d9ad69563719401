import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Route } from '../../src/domain/records/route';
import { useRouteImport, useRouteImportState } from '../../src/hooks/routes/useRouteImport';
import { useRoutes } from '../../src/hooks/routes/useRoutes';
import { useDevice } from '../../src/hooks/useDevice';
import { Button, Loaded, Sheet, Text } from '../ui';
import { RouteCard } from './RouteCard';
import { RouteImportStatus } from './RouteImportStatus';

interface RoutePickerSheetProps {
  selectedId?: string | null;
  /** Null for "No route", which is offered while one is selected. `onClose` follows. */
  onPick(route: Route | null): void;
  onClose(): void;
}

/** Chooses one of the rider's routes, or imports one and chooses that. */
export function RoutePickerSheet({ selectedId, onPick, onClose }: RoutePickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const { hasFiles } = useDevice();
  const stored = useRoutes();
  const choose = (route: Route | null): void => {
    onPick(route);
    onClose();
  };
  const { pick } = useRouteImport(choose);
  // What the Routes tab refused earlier has nothing to do with this choice.
  const { dismiss } = useRouteImportState();
  useEffect(dismiss, [dismiss]);
  return (
    <Sheet title={t('routes.choose')} onClose={onClose}>
      {hasFiles && (
        <Button
          variant="outline"
          icon="document"
          title={t('routes.importGpx')}
          busy={pick.busy}
          onPress={pick.run}
        />
      )}
      <RouteImportStatus />
      {selectedId ? (
        <Button variant="neutral" title={t('routes.noRoute')} onPress={() => choose(null)} />
      ) : null}
      <Loaded from={stored}>
        {(routes) =>
          routes.length === 0 ? (
            <Text tone="muted">{t(hasFiles ? 'routes.emptyBody' : 'routes.emptyBodyWithoutFiles')}</Text>
          ) : (
            routes.map((route) => (
              <RouteCard
                key={route.id}
                route={route}
                selected={route.id === selectedId}
                onPress={() => choose(route)}
              />
            ))
          )
        }
      </Loaded>
    </Sheet>
  );
}
