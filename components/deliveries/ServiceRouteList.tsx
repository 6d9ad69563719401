import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServiceRoutes, type ServiceRoutes } from '../../src/hooks/deliveries/useServiceRoutes';
import { explain } from '../../src/i18n/explain';
import {
  Banner,
  Button,
  EmptyState,
  ErrorState,
  LoadingState,
  ProgressBar,
  Row,
  Screen,
  Stack,
  Text,
} from '../ui';
import { ServiceRouteCard } from './ServiceRouteCard';

function ImportBar({ pickedCount: count, importPicked, importedShare, refused }: ServiceRoutes): ReactNode {
  const { t } = useTranslation();
  const last = refused.at(-1);
  return (
    <>
      {last && (
        <Banner
          kind="error"
          title={t('serviceRoutes.refused', { name: last.route.name, count: refused.length })}
          detail={explain(last.error)}
        />
      )}
      {importPicked.busy && <ProgressBar share={importedShare} label={t('serviceRoutes.importing')} />}
      <Button
        icon="cloud-download"
        title={count > 0 ? t('serviceRoutes.import', { count }) : t('serviceRoutes.pick')}
        disabled={count === 0}
        busy={importPicked.busy}
        onPress={importPicked.run}
      />
    </>
  );
}

export function ServiceRouteList({ serviceName: name }: { serviceName: string }): ReactNode {
  const { t } = useTranslation();
  const offered = useServiceRoutes();
  const { routes, error, reload, more } = offered;
  if (!routes)
    return <Screen>{error ? <ErrorState error={error} onRetry={reload} /> : <LoadingState />}</Screen>;
  if (routes.length === 0 && !more) {
    return (
      <Screen>
        <EmptyState
          icon="map"
          tone="route"
          title={t('serviceRoutes.emptyTitle', { name })}
          message={t('serviceRoutes.emptyBody')}
        >
          <Button icon="refresh" title={t('serviceRoutes.refresh')} onPress={reload} />
        </EmptyState>
      </Screen>
    );
  }

  const canPickMore = routes.some(({ isImported, isPicked }) => !isImported && !isPicked);
  return (
    <Screen footer={<ImportBar {...offered} />}>
      <Row>
        <Stack grow>
          <Text variant="heading" role="heading" aria-level={2}>
            {t('serviceRoutes.heading', { name })}
          </Text>
        </Stack>
        {(canPickMore || offered.pickedCount > 0) && (
          <Button
            variant="link"
            title={t(canPickMore ? 'serviceRoutes.selectAll' : 'serviceRoutes.selectNone')}
            onPress={() => offered.pickAll(canPickMore)}
          />
        )}
      </Row>
      <Stack>
        {routes.map(({ route, isImported, isPicked }) => (
          <ServiceRouteCard
            key={route.id}
            route={route}
            isImported={isImported}
            isPicked={isPicked}
            onToggle={offered.toggle}
          />
        ))}
      </Stack>
      {error ? <Banner kind="error" title={explain(error)} /> : null}
      {more && (
        <Button variant="neutral" title={t('serviceRoutes.more')} busy={more.busy} onPress={more.load} />
      )}
    </Screen>
  );
}
