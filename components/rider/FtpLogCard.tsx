import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FtpEntry } from '../../src/domain/records/rider';
import type { Action } from '../../src/hooks/useAction';
import { useFormat } from '../../src/hooks/usePreferences';
import { Card, ConfirmDialog, IconButton, ListRow } from '../ui';

export function FtpLogCard({
  log,
  remove,
}: {
  log: readonly FtpEntry[];
  remove: Action<[string]>;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [removingId, setRemovingId] = useState<string | null>(null);
  return (
    <Card icon="trending-up" tone="profile" title={t('rider.ftpLog')}>
      {log.map(({ id, date, ftpW, source }) => (
        <ListRow
          key={id}
          title={format.power(ftpW).text}
          detail={`${format.date(date)} · ${t(`rider.ftpSources.${source}`)}`}
        >
          <IconButton
            icon="trash-outline"
            tone="muted"
            label={t('rider.removeFtp', { date: format.date(date) })}
            onPress={() => setRemovingId(id)}
          />
        </ListRow>
      ))}
      {removingId !== null && (
        <ConfirmDialog
          destructive
          title={t('rider.removeFtpTitle')}
          message={t('rider.removeFtpBody')}
          confirmTitle={t('common.delete')}
          busy={remove.busy}
          onConfirm={async () => (await remove.run(removingId)) && setRemovingId(null)}
          onCancel={() => setRemovingId(null)}
        />
      )}
    </Card>
  );
}
