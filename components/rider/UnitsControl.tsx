import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '../../src/hooks/usePreferences';
import { UNIT_SYSTEMS } from '../../src/utils/units';
import { SegmentedControl } from '../ui';

export function UnitsControl(): ReactNode {
  const { t } = useTranslation();
  const [{ units }, setPreferences] = usePreferences();
  const choices = UNIT_SYSTEMS.map((value) => ({ value, title: t(`rider.${value}`) }));
  return (
    <SegmentedControl
      label={t('rider.units')}
      choices={choices}
      value={units}
      onChange={(chosen) => setPreferences({ units: chosen })}
    />
  );
}
