import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGroupActions } from '../../src/hooks/sync/useDevices';
import type { SyncOverview } from '../../src/services/sync/overview';
import { Card, ConfirmDialog, Divider, ListRow } from '../ui';
import { ServerRow } from './ServerRow';

function LeaveRow({ pendingCount: count }: SyncOverview): ReactNode {
  const { t } = useTranslation();
  const { leave } = useGroupActions();
  const [isAsking, setAsking] = useState(false);
  const message =
    t('sync.members.leaveBody') + (count > 0 ? ` ${t('sync.members.leavePending', { count })}` : '');
  return (
    <>
      <ListRow
        icon="log-out"
        tone="danger"
        title={t('sync.members.leave')}
        label={t('sync.members.leave')}
        detail={t('sync.members.leaveDetail')}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          destructive
          icon="log-out"
          title={t('sync.members.leaveTitle')}
          message={message}
          confirmTitle={t('sync.members.leaveConfirm')}
          busy={leave.busy}
          onConfirm={leave.run}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}

export function GroupSettingsCard({
  overview,
  onEnterCode,
}: {
  overview: SyncOverview | null;
  onEnterCode(): void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <ServerRow />
      {overview && overview.stage !== 'closed' && (
        <>
          <Divider />
          <ListRow
            icon="keypad"
            title={t('sync.enterCode')}
            label={t('sync.enterCode')}
            detail={t('sync.members.joinOtherDetail')}
            onPress={onEnterCode}
          />
        </>
      )}
      {overview && (
        <>
          <Divider />
          <LeaveRow {...overview} />
        </>
      )}
    </Card>
  );
}
