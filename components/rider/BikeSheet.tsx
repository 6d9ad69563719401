import { useState, type ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Bike } from '../../src/domain/records/bike';
import { useBikeEditor } from '../../src/hooks/rider/useBikes';
import { Button, ConfirmDialog, FormField, Sheet, SwitchRow } from '../ui';

export function BikeSheet({ bike, onClose }: { bike?: Bike; onClose(added?: Bike): void }): ReactNode {
  const { t } = useTranslation();
  const { form, save, remove } = useBikeEditor(bike, onClose);
  const [isDeleting, setDeleting] = useState(false);
  const toggle = (name: 'isEbike' | 'archived', title: string, detail: string): ReactNode => (
    <Controller
      control={form.control}
      name={name}
      render={({ field }) => (
        <SwitchRow title={title} detail={detail} value={field.value} onChange={field.onChange} />
      )}
    />
  );
  return (
    <Sheet
      title={t(bike ? 'bikes.edit' : 'bikes.add')}
      onClose={() => onClose()}
      hasUnsavedChanges={form.formState.isDirty}
    >
      <FormField
        control={form.control}
        name="name"
        label={t('common.name')}
        onSubmitEditing={() => save.run()}
      />
      {toggle('isEbike', t('bikes.ebike'), t('bikes.ebikeHint'))}
      {bike && toggle('archived', t('bikes.archived'), t('bikes.archivedHint'))}
      <Button title={t('common.save')} busy={save.busy} onPress={save.run} />
      {bike && <Button variant="danger" title={t('bikes.delete')} onPress={() => setDeleting(true)} />}
      {bike && isDeleting && (
        <ConfirmDialog
          destructive
          title={t('bikes.deleteTitle', { name: bike.name })}
          message={t('bikes.deleteBody')}
          confirmTitle={t('common.delete')}
          busy={remove.busy}
          onConfirm={remove.run}
          onCancel={() => setDeleting(false)}
        />
      )}
    </Sheet>
  );
}
