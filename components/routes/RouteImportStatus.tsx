import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRouteImportState } from '../../src/hooks/routes/useRouteImport';
import { explain } from '../../src/i18n/explain';
import { Refusal } from '../../src/utils/refusal';
import { Banner, Button, Card, ProgressBar } from '../ui';

/** How far the file that is being read has got, and why any file was refused. */
export function RouteImportStatus(): ReactNode {
  const { t } = useTranslation();
  const { reading, refused, dismiss } = useRouteImportState();
  return (
    <>
      {reading && (
        <Card icon="download" tone="route" title={t('routes.importing')} subtitle={reading.fileName}>
          <ProgressBar share={reading.share} label={t('routes.importing')} tone="route" />
        </Card>
      )}
      {refused.map(({ fileName, error }, index) => {
        const lacksTrack = error instanceof Refusal && error.key === 'routeFiles.noTrack';
        return (
          <Banner
            key={index}
            kind="error"
            title={explain(error)}
            detail={t(lacksTrack ? 'routes.needsTwoPoints' : 'routes.notImported', { fileName })}
          >
            {index === refused.length - 1 && !reading && (
              <Button variant="neutral" title={t('routes.dismiss')} onPress={dismiss} />
            )}
          </Banner>
        );
      })}
    </>
  );
}
