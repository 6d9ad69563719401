import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RIDE_TYPES, type RideType } from '../../src/domain/records/ride';
import { useBikes } from '../../src/hooks/rider/useBikes';
import { Button, ChipGroup, Stack, Text } from '../ui';
import { BikeSheet } from './BikeSheet';

interface PickerProps<Value> {
  value: Value;
  onChange(value: Value): unknown;
}

export function RideTypePicker(props: PickerProps<RideType>): ReactNode {
  const { t } = useTranslation();
  const choices = RIDE_TYPES.map((value) => ({ value, title: t(`rideTypes.${value}`) }));
  return (
    <Stack gap="sm">
      <Text variant="control">{t('bikes.rideType')}</Text>
      <ChipGroup label={t('bikes.rideType')} choices={choices} {...props} />
    </Stack>
  );
}

export function BikePicker({ value, onChange }: PickerProps<string | null>): ReactNode {
  const { t } = useTranslation();
  const [isAdding, setAdding] = useState(false);
  const offered = (useBikes().data ?? []).filter((bike) => !bike.archived || bike.id === value);
  const choices = [
    { value: null, title: t('bikes.noBike') },
    ...offered.map((bike) => ({ value: bike.id, title: bike.name })),
  ];
  const chosen = offered.some((bike) => bike.id === value) ? value : null;
  return (
    <Stack gap="none">
      <Stack gap="sm">
        <Text variant="control">{t('bikes.bike')}</Text>
        <ChipGroup label={t('bikes.bike')} choices={choices} value={chosen} onChange={onChange} />
      </Stack>
      <Button variant="link" icon="add" title={t('bikes.add')} onPress={() => setAdding(true)} />
      {isAdding && (
        <BikeSheet
          onClose={(added) => {
            setAdding(false);
            if (added) onChange(added.id);
          }}
        />
      )}
    </Stack>
  );
}
