import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Restore } from '../../src/hooks/backup/useRestore';
import { useFormat } from '../../src/hooks/usePreferences';
import type { BackupWork } from '../../src/services/backup/safekeeping';
import { Banner, Button, ConfirmDialog, ProgressBar, Stack, Text } from '../ui';

export function BackupProgress({ task, share }: BackupWork): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack gap="sm">
      <Text variant="control">{t(`backup.tasks.${task}`)}</Text>
      <ProgressBar share={share} label={t(`backup.tasks.${task}`)} />
    </Stack>
  );
}

export function RestoreControls({
  restore,
  variant,
}: {
  restore: Restore;
  variant: 'outline' | 'neutral';
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { work, interruptedFile, choose, offer, accept, decline } = restore;
  if (work && work.task !== 'saving') return <BackupProgress {...work} />;
  return (
    <>
      {interruptedFile !== null && (
        <Banner
          kind="warning"
          title={t('backup.interruptedTitle')}
          detail={t('backup.interruptedBody', { name: interruptedFile })}
        />
      )}
      <Button
        variant={variant}
        icon="folder-open"
        title={t('backup.restore')}
        disabled={work !== null}
        onPress={choose.run}
      />
      {offer && (
        <ConfirmDialog
          icon="archive"
          title={t('backup.offerTitle', { date: format.date(offer.savedOn) })}
          message={t('backup.offerBody', { contents: offer.contents })}
          confirmTitle={t('backup.accept')}
          onConfirm={accept.run}
          onCancel={decline}
        />
      )}
    </>
  );
}
