import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSensorSettings } from '../../src/hooks/sensors/useSensorSettings';
import { useFormat } from '../../src/hooks/usePreferences';
import { SegmentedControl } from '../ui';
import { Setting } from './Setting';

const DIFFICULTIES_PCT = [0, 25, 50, 75, 100];

export function DifficultyControl(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [{ difficultyPct }, change] = useSensorSettings();
  const title = t('bluetooth.feel.difficulty');
  const grade = format.percent(difficultyPct / 10, difficultyPct % 10 === 0 ? 0 : 1).text;
  const hint =
    difficultyPct === 100
      ? t('bluetooth.feel.fullDifficultyHint')
      : t('bluetooth.feel.difficultyHint', { grade });
  return (
    <Setting title={title} hint={hint}>
      <SegmentedControl
        label={title}
        choices={DIFFICULTIES_PCT.map((value) => ({ value, title: format.percent(value).text }))}
        value={difficultyPct}
        onChange={(chosen) => change({ difficultyPct: chosen })}
      />
    </Setting>
  );
}
