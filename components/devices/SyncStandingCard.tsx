import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSyncStanding, type SyncCondition } from '../../src/hooks/sync/useDevices';
import { useFormat } from '../../src/hooks/usePreferences';
import { explain } from '../../src/i18n/explain';
import type { SyncOverview } from '../../src/services/sync/overview';
import type { Tone } from '../../src/theme';
import {
  Banner,
  Button,
  Card,
  Divider,
  ProgressBar,
  Stack,
  StatGrid,
  StatTile,
  Text,
  type IconName,
} from '../ui';

const LOOKS: Record<SyncCondition, { icon: IconName; tone: Tone }> = {
  upToDate: { icon: 'cloud-done', tone: 'success' },
  syncing: { icon: 'sync', tone: 'primary' },
  firstSync: { icon: 'cloud-download', tone: 'primary' },
  awaitingJoiner: { icon: 'hourglass', tone: 'primary' },
  question: { icon: 'help-circle', tone: 'primary' },
  waiting: { icon: 'hourglass', tone: 'warning' },
  held: { icon: 'pause', tone: 'warning' },
  failed: { icon: 'cloud-offline', tone: 'warning' },
};

export function SyncStandingCard({ overview }: { overview: SyncOverview }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { condition, error, lastSync, syncNow } = useSyncStanding(overview);
  const { progress, pendingCount } = overview;
  return (
    <Card
      {...LOOKS[condition]}
      title={t(`sync.status.${condition}`)}
      subtitle={t(`sync.status.${condition}Detail`)}
    >
      {condition === 'failed' && <Banner kind="warning" title={explain(error)} />}
      {progress && (
        <Stack gap="xs">
          <ProgressBar share={progress.done / progress.total} label={t('sync.status.firstSync')} />
          <Text variant="caption" tone="muted">
            {t('sync.status.progress', {
              done: format.number(progress.done),
              total: format.number(progress.total),
            })}
          </Text>
        </Stack>
      )}
      <Divider />
      <StatGrid columns={2}>
        <StatTile size="title" label={t('sync.status.lastSync')} value={lastSync ?? t('sync.status.never')} />
        <StatTile size="title" label={t('sync.status.pending')} value={format.number(pendingCount)} />
      </StatGrid>
      <Button
        variant="neutral"
        icon="sync"
        title={t('sync.status.now')}
        busy={syncNow.busy}
        disabled={condition === 'held'}
        onPress={syncNow.run}
      />
    </Card>
  );
}
