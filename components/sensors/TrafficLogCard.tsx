import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLogExport } from '../../src/hooks/sensors/useSensorSettings';
import { Button, Card, Text } from '../ui';

export function TrafficLogCard(): ReactNode {
  const { t } = useTranslation();
  const { run, busy } = useLogExport();
  return (
    <Card icon="document-text" tone="plan" title={t('bluetooth.log.title')}>
      <Text tone="muted">{t('bluetooth.log.body')}</Text>
      <Button
        variant="neutral"
        icon="share-outline"
        title={t('bluetooth.log.export')}
        busy={busy}
        onPress={run}
      />
    </Card>
  );
}
