import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RECOVERY_BELOW_FORM } from '../../src/domain/coach/advice';
import { HARD_FROM_FORM } from '../../src/domain/coach/dayRoles';
import { formOf, type Load } from '../../src/domain/metrics/trainingLoad';
import { Card } from '../ui';
import { LoadTiles } from './LoadTiles';

const FORM_STATES = [
  { from: -Infinity, name: 'spent', icon: 'battery-dead', tone: 'danger' },
  { from: RECOVERY_BELOW_FORM, name: 'tired', icon: 'battery-half', tone: 'warning' },
  { from: HARD_FROM_FORM, name: 'working', icon: 'battery-half', tone: 'primary' },
  { from: -10, name: 'balanced', icon: 'battery-full', tone: 'primary' },
  { from: 5, name: 'fresh', icon: 'battery-full', tone: 'success' },
] as const;

export function FormCard({ load }: { load: Load }): ReactNode {
  const { t } = useTranslation();
  const { name, icon, tone } = FORM_STATES.findLast(({ from }) => formOf(load) >= from) ?? FORM_STATES[0];
  return (
    <Card icon={icon} tone={tone} title={t(`today.formTitles.${name}`)} subtitle={t('today.formSubtitle')}>
      <LoadTiles load={load} />
    </Card>
  );
}
