import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSyncServerEditor, useSyncServerUrl } from '../../src/hooks/sync/useSyncServer';
import { Button, FormField, ListRow, Sheet } from '../ui';

function ServerSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { form, save, revert } = useSyncServerEditor(onClose);
  return (
    <Sheet title={t('sync.server.title')} onClose={onClose} hasUnsavedChanges={form.formState.isDirty}>
      <FormField
        control={form.control}
        name="address"
        label={t('sync.server.address')}
        hint={t('sync.server.hint')}
        placeholder={t('sync.server.placeholder')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={save}
      />
      <Button title={t('common.save')} onPress={save} />
      {revert && <Button variant="neutral" title={t('sync.server.useBuiltIn')} onPress={revert} />}
    </Sheet>
  );
}

export function ServerRow(): ReactNode {
  const { t } = useTranslation();
  const url = useSyncServerUrl();
  const [isEditing, setEditing] = useState(false);
  return (
    <>
      <ListRow
        icon="server"
        tone="speed"
        title={t('sync.server.title')}
        detail={url ?? t('sync.server.none')}
        onPress={() => setEditing(true)}
      />
      {isEditing && <ServerSheet onClose={() => setEditing(false)} />}
    </>
  );
}
