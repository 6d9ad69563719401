import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { maxHrForAge } from '../../src/domain/metrics/zones';
import type { RiderForm } from '../../src/hooks/rider/useRiderForm';
import { useFormat } from '../../src/hooks/usePreferences';
import { readTypedNumber } from '../../src/utils/typedNumber';
import { Button, FormField, Stack, TextField } from '../ui';

const AGES = { min: 8, max: 100 };

export function RiderFields({ form, ftpHint }: { form: RiderForm; ftpHint: string }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [asksAge, setAsksAge] = useState(false);
  const shared = { control: form.control, inputMode: 'decimal' } as const;

  function estimateFromAge(typed: string): void {
    const age = readTypedNumber(typed, t('units.years'));
    if (typeof age !== 'number' || age < AGES.min || age > AGES.max) return;
    form.setValue('maxHr', String(maxHrForAge(age)), { shouldDirty: true, shouldValidate: true });
  }

  return (
    <Stack>
      <FormField {...shared} name="weightKg" label={t('rider.weight')} unit={format.weight(null).unit} />
      <FormField {...shared} name="ftpW" label={t('rider.ftp')} unit={t('units.watts')} hint={ftpHint} />
      <FormField
        {...shared}
        name="maxHr"
        label={t('rider.maxHr')}
        unit={t('units.bpm')}
        hint={t('rider.maxHrHint')}
      />
      {asksAge ? (
        <TextField
          autoFocus
          inputMode="numeric"
          label={t('rider.age')}
          unit={t('units.years')}
          hint={t('rider.ageHint')}
          onChangeText={estimateFromAge}
        />
      ) : (
        <Button variant="link" title={t('rider.unknownMaxHr')} onPress={() => setAsksAge(true)} />
      )}
    </Stack>
  );
}
