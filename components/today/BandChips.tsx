import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { POWER_BANDS, type PowerBand } from '../../src/domain/records/rider';
import { ChipGroup } from '../ui';

export function BandChips(props: {
  label: string;
  value: PowerBand;
  onChange(band: PowerBand): unknown;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipGroup choices={POWER_BANDS.map((value) => ({ value, title: t(`bands.${value}`) }))} {...props} />
  );
}
