import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackupProgress, RestoreControls } from '../../components/backup/RestoreControls';
import { Button, Card, ConfirmDialog, Screen, Text } from '../../components/ui';
import { useBackupScreen } from '../../src/hooks/backup/useBackupScreen';
import { useRestore } from '../../src/hooks/backup/useRestore';
import { useDevice } from '../../src/hooks/useDevice';
import { useFormat } from '../../src/hooks/usePreferences';

export default function BackupScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { lastSavedOn, save, eraseAll } = useBackupScreen();
  const restore = useRestore();
  const { work } = restore;
  const [isErasing, setErasing] = useState(false);
  return (
    <Screen>
      {useDevice().hasFiles && (
        <>
          <Card
            icon="archive"
            title={t('backup.saveTitle')}
            subtitle={
              lastSavedOn ? t('backup.lastSaved', { date: format.date(lastSavedOn) }) : t('backup.neverSaved')
            }
          >
            <Text tone="muted">{t('backup.saveBody')}</Text>
            {work?.task === 'saving' ? (
              <BackupProgress {...work} />
            ) : (
              <Button
                icon="share-outline"
                title={t('backup.save')}
                disabled={work !== null}
                onPress={save.run}
              />
            )}
          </Card>
          <Card icon="refresh" tone="route" title={t('backup.accept')}>
            <Text tone="muted">{t('backup.restoreBody')}</Text>
            <RestoreControls restore={restore} variant="outline" />
          </Card>
        </>
      )}
      <Card icon="trash" tone="danger" title={t('backup.eraseTitle')}>
        <Text tone="muted">{t('backup.eraseBody')}</Text>
        <Button
          variant="danger"
          title={t('backup.erase')}
          disabled={work !== null}
          onPress={() => setErasing(true)}
        />
      </Card>
      {isErasing && (
        <ConfirmDialog
          destructive
          title={t('backup.eraseQuestion')}
          message={t('backup.eraseWarning')}
          confirmTitle={t('backup.eraseConfirm')}
          busy={eraseAll.busy}
          onConfirm={eraseAll.run}
          onCancel={() => setErasing(false)}
        />
      )}
    </Screen>
  );
}
