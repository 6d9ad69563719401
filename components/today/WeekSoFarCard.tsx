import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Briefing } from '../../src/domain/coach/briefing';
import { CALIBRATION_DAYS } from '../../src/domain/metrics/trainingLoad';
import { useFormat } from '../../src/hooks/usePreferences';
import { weekdayName } from '../../src/i18n/coachWords';
import { LoadBar } from '../plan/LoadBar';
import { WeekTypePill } from '../plan/WeekTypePill';
import { Card, ProgressBar, Row, Stack, Text } from '../ui';

const TALLEST_BAR = 56;

export function WeekSoFarCard({
  briefing: { week, date: today, calibrationDay },
}: {
  briefing: Briefing;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const loads = week.days.map(({ session, doneTss }) => session?.tss ?? doneTss);
  const progress = t('today.weekProgress', {
    done: format.number(week.doneTss),
    planned: format.number(week.plannedTss),
  });
  return (
    <Card
      icon="calendar"
      tone="plan"
      title={t('today.weekTitle')}
      subtitle={progress}
      accessory={<WeekTypePill type={week.type} />}
      label={`${t('today.weekTitle')}, ${t(`plan.types.${week.type}`)}, ${progress}`}
      onPress={() => navigation.navigate('Tabs', { screen: 'Plan' })}
    >
      <ProgressBar share={week.doneTss / week.plannedTss} label={progress} />
      <Row gap="sm" style={styles.days}>
        {week.days.map(({ date, session, doneTss }, weekday) => (
          <Stack key={date} gap="xs" grow>
            <Text
              variant="caption"
              tone={doneTss > 0 ? 'text' : 'muted'}
              centered
              maxFontSizeMultiplier={1.2}
            >
              {loads[weekday] > 0 ? format.number(loads[weekday]) : ''}
            </Text>
            <LoadBar
              pointsPerTss={TALLEST_BAR / Math.max(1, ...loads)}
              plannedTss={session?.tss ?? 0}
              doneTss={doneTss}
            />
            <Text
              variant="caption"
              tone={date === today ? 'primary' : 'muted'}
              centered
              maxFontSizeMultiplier={1.2}
            >
              {weekdayName(weekday, 'short')}
            </Text>
          </Stack>
        ))}
      </Row>
      {calibrationDay !== null && (
        <Text variant="caption" tone="muted">
          {t('today.calibrating', { day: calibrationDay, days: CALIBRATION_DAYS })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ days: { alignItems: 'flex-end' } });
