import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UnitsControl } from '../../components/rider/UnitsControl';
import { Card, Screen, SegmentedControl } from '../../components/ui';
import { useFormat, usePreferences } from '../../src/hooks/usePreferences';
import { THEME_NAMES } from '../../src/theme';

export default function DisplayScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [{ theme }, setPreferences] = usePreferences();
  const themes = THEME_NAMES.map((value) => ({ value, title: t(`profile.themes.${value}`) }));
  const unitNames = {
    distance: format.distance(0).unit,
    height: format.height(0).unit,
    weight: format.weight(0).unit,
  };
  return (
    <Screen>
      <Card icon="contrast" title={t('profile.theme')} subtitle={t('profile.themeHint')}>
        <SegmentedControl
          label={t('profile.theme')}
          choices={themes}
          value={theme}
          onChange={(chosen) => setPreferences({ theme: chosen })}
        />
      </Card>
      <Card
        icon="speedometer"
        tone="speed"
        title={t('rider.units')}
        subtitle={t('profile.unitsHint', unitNames)}
      >
        <UnitsControl />
      </Card>
    </Screen>
  );
}
