import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { WorkoutStep } from '../../src/domain/records/workout';
import { stepSets, type StepSet } from '../../src/domain/workouts/structure';
import { effortOf, isFree, stepHrZone, stepZone, type RiderPlan } from '../../src/domain/workouts/targets';
import { themedStyles } from '../../src/hooks/usePalette';
import { useFormat } from '../../src/hooks/usePreferences';
import { describeTarget } from '../../src/hooks/workouts/describeTarget';
import { stepTitles } from '../../src/hooks/workouts/stepTitles';
import { RADIUS, SPACE, ZONE_COLORS } from '../../src/theme';
import { Card, Row, Stack, Text } from '../ui';
import { ShowMore } from './ShowMore';

interface StepRowProps {
  zone: number;
  title: string;
  detail: string;
  value: string;
  /** Goes below the value. */
  children: ReactNode;
}

export function StepRow({ zone, title, detail, value, children }: StepRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Row accessible>
      <View style={[styles.zone, { backgroundColor: ZONE_COLORS[zone] }]} />
      <Stack gap="none" grow>
        <Text variant="row">{title}</Text>
        <Text variant="caption" tone="muted">
          {detail}
        </Text>
      </Stack>
      <Stack gap="none" style={styles.figures}>
        <Text variant="strong">{value}</Text>
        {children}
      </Stack>
    </Row>
  );
}

export function StepsCard({ plan, maxHr }: { plan: RiderPlan; maxHr: number }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const { ftpW, guidance = 'power' } = plan;
  const { sets, titleOf } = useMemo(
    () => ({ sets: stepSets(plan.steps), titleOf: stepTitles(plan, plan.ftpW) }),
    [plan],
  );

  function row(step: WorkoutStep, title: string, key: number): ReactNode {
    const effort = effortOf(step, ftpW);
    const hasFigures = guidance !== 'effort' && !isFree(step);
    const zone = (guidance === 'power' ? stepZone : stepHrZone)(step, ftpW) + 1;
    const details = [
      hasFigures
        ? t('workouts.zoneEffort', { zone, effort: t(`workouts.efforts.${effort}`) })
        : t(`workouts.feels.${effort}`),
      step.cadenceRpm && format.cadence(step.cadenceRpm).text,
    ];
    return (
      <StepRow
        key={key}
        zone={stepZone(step, ftpW)}
        title={title}
        detail={details.filter(Boolean).join(' · ')}
        value={format.duration(step.durationS)}
      >
        <Text variant="caption">{describeTarget(step, { guidance, ftpW, maxHr }, format)}</Text>
      </StepRow>
    );
  }

  function repeated({ index, steps, repeats, restsOnlyBetween }: StepSet): ReactNode {
    const titleIn = ({ type }: WorkoutStep, position: number): string =>
      t(
        `workouts.steps.${restsOnlyBetween && position === steps.length - 1 ? 'restBetween' : type === 'work' ? 'effort' : type}`,
      );
    return (
      <Stack key={index} style={styles.set}>
        <Text variant="label" tone="primary">
          {t('workouts.steps.repeat', { repeats })}
        </Text>
        {steps.map((step, position) => row(step, titleIn(step, position), position))}
      </Stack>
    );
  }

  return (
    <Card icon="list" title={t('workouts.steps.title')}>
      <ShowMore items={sets} first={20}>
        {(set) => (set.repeats > 1 ? repeated(set) : row(set.steps[0], titleOf(set.index), set.index))}
      </ShowMore>
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  zone: { width: 4, alignSelf: 'stretch', borderRadius: RADIUS.bar },
  figures: { alignItems: 'flex-end', maxWidth: '50%' },
  set: { padding: SPACE.gap, borderWidth: 1, borderColor: palette.border, borderRadius: RADIUS.button },
}));
