import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Ride } from '../../src/domain/records/ride';
import { useRideEditor } from '../../src/hooks/history/useRideDetail';
import { BikePicker, RideTypePicker } from '../rider/RidePickers';
import { Button, FormField, Sheet } from '../ui';

export function EditRideSheet({ ride, onClose }: { ride: Ride; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { form, save } = useRideEditor(ride, onClose);
  return (
    <Sheet title={t('rideDetail.edit')} onClose={onClose} hasUnsavedChanges={form.formState.isDirty}>
      <FormField
        control={form.control}
        name="name"
        label={t('common.name')}
        onSubmitEditing={() => save.run()}
      />
      <Controller
        control={form.control}
        name="type"
        render={({ field }) => <RideTypePicker value={field.value} onChange={field.onChange} />}
      />
      <Controller
        control={form.control}
        name="bikeId"
        render={({ field }) => <BikePicker value={field.value} onChange={field.onChange} />}
      />
      <Button title={t('common.save')} busy={save.busy} onPress={save.run} />
    </Sheet>
  );
}
