import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { nameField } from '../../src/hooks/formFields';
import type { Action } from '../../src/hooks/useAction';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { FormField } from './TextField';

interface NameSheetProps {
  title: string;
  name: string;
  rename: Action<[string]>;
  onClose(): void;
}

/** Renames something. It stays open, with the text kept, if saving fails. */
export function NameSheet({ title, name, rename, onClose }: NameSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(z.object({ name: nameField() })), defaultValues: { name } });
  const save = form.handleSubmit(async (values) => (await rename.run(values.name)) && onClose());
  return (
    <Sheet title={title} onClose={onClose} hasUnsavedChanges={form.formState.isDirty}>
      <FormField
        control={form.control}
        name="name"
        label={t('common.name')}
        autoFocus
        onSubmitEditing={() => save()}
      />
      <Button title={t('common.save')} busy={rename.busy} onPress={save} />
    </Sheet>
  );
}
