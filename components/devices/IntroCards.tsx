import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LinkingRole } from '../../src/services/sync/pairing/linkingService';
import { Button, Card, EmptyState, ListRow } from '../ui';

const PROMISES = [
  { name: 'everything', icon: 'bicycle', tone: 'route' },
  { name: 'private', icon: 'lock-closed', tone: 'primary' },
  { name: 'offline', icon: 'cloud-offline', tone: 'cadence' },
  { name: 'notBackup', icon: 'archive', tone: 'plan' },
] as const;

export function UnlinkedCard({
  wasLinked,
  onLink,
}: {
  wasLinked: boolean;
  onLink(role: LinkingRole): void;
}): ReactNode {
  const { t } = useTranslation();
  if (wasLinked) {
    return (
      <EmptyState
        icon="unlink"
        tone="warning"
        title={t('sync.notices.closedTitle')}
        message={t('sync.notices.closedBody')}
      >
        <Button icon="link" title={t('sync.notices.linkAgain')} onPress={() => onLink('joiner')} />
        <Button variant="outline" icon="key" title={t('sync.showCode')} onPress={() => onLink('holder')} />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon="sync" title={t('sync.intro.title')} message={t('sync.intro.body')}>
      <Button icon="key" title={t('sync.showCode')} onPress={() => onLink('holder')} />
      <Button variant="outline" icon="keypad" title={t('sync.enterCode')} onPress={() => onLink('joiner')} />
    </EmptyState>
  );
}

export function HowSyncWorksCard(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t('sync.promises.title')}>
      {PROMISES.map(({ name, ...look }) => (
        <ListRow
          key={name}
          {...look}
          title={t(`sync.promises.${name}`)}
          detail={t(`sync.promises.${name}Detail`)}
        />
      ))}
    </Card>
  );
}
