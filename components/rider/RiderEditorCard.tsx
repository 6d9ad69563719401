import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRiderEditor } from '../../src/hooks/rider/useRiderSettings';
import type { RiderAnswers } from '../../src/services/rider/riderService';
import { Button, Card, UnsavedGuard } from '../ui';
import { RiderFields } from './RiderFields';

export function RiderEditorCard({ current }: { current: RiderAnswers }): ReactNode {
  const { t } = useTranslation();
  const { form, isDirty, save } = useRiderEditor(current);
  return (
    <Card>
      <RiderFields
        form={form}
        ftpHint={t(current.ftpW === null ? 'rider.ftpOptionalHint' : 'rider.ftpEditHint')}
      />
      <Button title={t('common.save')} busy={save.busy} onPress={save.run} />
      <UnsavedGuard when={isDirty} />
    </Card>
  );
}
