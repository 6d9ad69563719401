import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWheelEditor } from '../../src/hooks/sensors/useSensorSettings';
import { Button, Card, ChipGroup, FormField, UnsavedGuard } from '../ui';

const TYRES = [
  { title: '700 × 25', value: 2105 },
  { title: '700 × 28', value: 2136 },
  { title: '700 × 32', value: 2155 },
  { title: '700 × 40', value: 2200 },
  { title: '27.5 × 2.25', value: 2182 },
  { title: '29 × 2.3', value: 2326 },
];

export function WheelSizeCard(): ReactNode {
  const { t } = useTranslation();
  const { wheelMm, form, choose, save } = useWheelEditor();
  const { isDirty } = form.formState;
  return (
    <Card
      icon="speedometer"
      tone="speed"
      title={t('bluetooth.wheel.title')}
      subtitle={t('bluetooth.wheel.subtitle')}
    >
      <ChipGroup label={t('bluetooth.wheel.tyre')} choices={TYRES} value={wheelMm} onChange={choose} />
      <FormField
        control={form.control}
        name="wheelMm"
        inputMode="numeric"
        label={t('bluetooth.wheel.circumference')}
        unit={t('bluetooth.wheel.unit')}
        hint={t('bluetooth.wheel.hint')}
        onSubmitEditing={() => save.run()}
      />
      {isDirty && <Button title={t('bluetooth.wheel.save')} onPress={save.run} />}
      <UnsavedGuard when={isDirty} />
    </Card>
  );
}
