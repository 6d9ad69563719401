import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ROAD_FEEL_LEVELS } from '../../src/domain/bluetooth/settings';
import { useSensorSettings } from '../../src/hooks/sensors/useSensorSettings';
import { Card, SegmentedControl } from '../ui';
import { DifficultyControl } from './DifficultyControl';
import { Setting } from './Setting';

export function TrainerFeelCard(): ReactNode {
  const { t } = useTranslation();
  const [{ roadFeel }, change] = useSensorSettings();
  return (
    <Card icon="trending-up" tone="route" title={t('bluetooth.feel.title')}>
      <DifficultyControl />
      <Setting title={t('bluetooth.feel.roadFeel')} hint={t('bluetooth.feel.roadFeelHint')}>
        <SegmentedControl
          label={t('bluetooth.feel.roadFeel')}
          choices={ROAD_FEEL_LEVELS.map((value) => ({ value, title: t(`bluetooth.feel.levels.${value}`) }))}
          value={roadFeel}
          onChange={(chosen) => change({ roadFeel: chosen })}
        />
      </Setting>
    </Card>
  );
}
