import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SyncOverview } from '../../src/services/sync/overview';
import { Banner } from '../ui';

export function GroupNotices({ overview }: { overview: SyncOverview }): ReactNode {
  const { t } = useTranslation();
  const { isReplacingKey, needsUpdate, unreadableCount: count } = overview;
  return (
    <>
      {isReplacingKey && (
        <Banner title={t('sync.notices.replacingTitle')} detail={t('sync.notices.replacingBody')} />
      )}
      {needsUpdate && (
        <Banner kind="warning" title={t('sync.notices.updateTitle')} detail={t('sync.notices.updateBody')} />
      )}
      {count > 0 && (
        <Banner
          kind="warning"
          title={t('sync.notices.unreadableTitle', { count })}
          detail={t('sync.notices.unreadableBody')}
        />
      )}
    </>
  );
}
