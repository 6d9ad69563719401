import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DeviceKind } from '../../src/domain/records/ride';
import { useGroupActions } from '../../src/hooks/sync/useDevices';
import { useFormat } from '../../src/hooks/usePreferences';
import { useToday } from '../../src/hooks/useToday';
import type { SyncOverview } from '../../src/services/sync/overview';
import { Button, Card, ConfirmDialog, Divider, IconButton, ListRow, NameSheet, type IconName } from '../ui';

const ICONS: Record<DeviceKind, IconName> = {
  phone: 'phone-portrait',
  tablet: 'tablet-landscape',
  desktop: 'laptop',
  tv: 'tv',
  watch: 'watch',
};

type ListedMember = SyncOverview['members'][number];

export function MembersCard({
  members,
  onShowCode,
}: {
  members: ListedMember[];
  onShowCode(): void;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { rename, removeLostDevice } = useGroupActions();
  const [chosen, setChosen] = useState<ListedMember | null>(null);
  const close = (): void => setChosen(null);
  const nameOf = ({ name, kind }: ListedMember): string => name ?? t(`deviceKinds.${kind}`);

  function detailOf({ isThisDevice, linkedOn, seenOn }: ListedMember): string {
    const date = format.date(linkedOn, 'day');
    if (isThisDevice) return t('sync.members.thisDevice', { date });
    if (seenOn >= today) return t('sync.members.seenToday', { date });
    return t('sync.members.seenOn', { seen: format.date(seenOn) });
  }

  return (
    <Card title={t('sync.members.title')} subtitle={t('sync.members.addAnother')}>
      {members.map((member, index) => (
        <Fragment key={member.id}>
          {index > 0 && <Divider />}
          <ListRow
            icon={ICONS[member.kind]}
            tone={member.isThisDevice ? 'primary' : 'muted'}
            title={nameOf(member)}
            detail={detailOf(member)}
          >
            <IconButton
              tone="muted"
              icon={member.isThisDevice ? 'pencil' : 'remove-circle-outline'}
              label={
                member.isThisDevice
                  ? t('sync.members.rename')
                  : t('sync.members.remove', { name: nameOf(member) })
              }
              onPress={() => setChosen(member)}
            />
          </ListRow>
        </Fragment>
      ))}
      <Button icon="key" title={t('sync.showCode')} onPress={onShowCode} />
      {chosen?.isThisDevice && (
        <NameSheet title={t('sync.members.rename')} name={nameOf(chosen)} rename={rename} onClose={close} />
      )}
      {chosen?.isThisDevice === false && (
        <ConfirmDialog
          destructive
          icon="lock-closed"
          title={t('sync.members.removeTitle', { name: nameOf(chosen) })}
          message={t('sync.members.removeBody')}
          confirmTitle={t('sync.members.removeConfirm')}
          busy={removeLostDevice.busy}
          onConfirm={async () => (await removeLostDevice.run()) && close()}
          onCancel={close}
        />
      )}
    </Card>
  );
}
