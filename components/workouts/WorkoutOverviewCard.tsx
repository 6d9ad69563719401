import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { plannedDurationS, plannedNp, plannedTss } from '../../src/domain/workouts';
import type { RiderPlan } from '../../src/domain/workouts/targets';
import { useFormat } from '../../src/hooks/usePreferences';
import { Card, Row, StatTile, Text } from '../ui';
import { PURPOSE_LOOKS } from './purposeLooks';
import { WorkoutProfile } from './WorkoutProfile';

export function WorkoutOverviewCard({
  plan,
  children,
}: {
  plan: RiderPlan;
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { name, purpose, ftpW, guidance = 'power' } = plan;
  const kind = t(`workouts.purposes.${purpose}`);
  return (
    <Card
      {...PURPOSE_LOOKS[purpose]}
      title={name}
      subtitle={
        guidance === 'power' ? t('workouts.detail.atFtp', { kind, ftp: format.power(ftpW).text }) : kind
      }
    >
      <WorkoutProfile plan={plan} ftpW={ftpW} height={140} detailed />
      <Row gap="xl" wrap style={styles.figures}>
        <StatTile
          size="title"
          label={t('figures.duration')}
          value={format.duration(plannedDurationS(plan))}
        />
        <StatTile size="title" term="tss" value={format.number(plannedTss(plan, ftpW))} />
        {guidance === 'power' && (
          <StatTile size="title" term="if" value={format.number(plannedNp(plan, ftpW) / ftpW, 2)} />
        )}
      </Row>
      {purpose !== 'custom' && <Text tone="muted">{t(`workouts.aims.${purpose}`)}</Text>}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ figures: { alignItems: 'flex-start', rowGap: 0 } });
