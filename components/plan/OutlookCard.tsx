import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PlannedWeek } from '../../src/domain/coach/plannedWeek';
import { themedStyles, usePalette } from '../../src/hooks/usePalette';
import { useFormat } from '../../src/hooks/usePreferences';
import { RADIUS, SPACE, tint } from '../../src/theme';
import { Legend } from '../charts/Legend';
import { EVENT_LOOKS } from '../events/EventRow';
import { Card, Icon, Row, Stack, TermButton, Text, Touchable } from '../ui';
import { LoadBar, loadColors } from './LoadBar';
import { WEEK_TONES } from './WeekTypePill';

const TALLEST_BAR = 128;
const MOST_MARKERS = 4;

interface OutlookCardProps {
  weeks: readonly PlannedWeek[];
  shown: number;
  onShow(index: number): void;
}

export function OutlookCard({ weeks, shown, onShow }: OutlookCardProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const colors = loadColors(usePalette());
  const pointsPerTss =
    TALLEST_BAR / Math.max(1, ...weeks.flatMap(({ plannedTss, doneTss }) => [plannedTss, doneTss]));
  const parts = (['done', 'planned', 'trip'] as const).filter(
    (part) => part !== 'trip' || weeks.some(({ tripTss }) => tripTss > 0),
  );
  return (
    <Card
      icon="bar-chart"
      tone="plan"
      title={t('plan.weeksTitle')}
      subtitle={t('plan.weeksSubtitle')}
      accessory={<TermButton term="tss" />}
    >
      <Row role="radiogroup" aria-label={t('plan.weeksTitle')} gap="none" style={styles.weeks}>
        {weeks.map((week, index) => {
          const words = {
            date: format.date(week.startDate, 'day'),
            type: t(`plan.types.${week.type}`),
            planned: format.number(week.plannedTss),
            done: format.number(week.doneTss),
          };
          return (
            <Touchable
              key={week.startDate}
              role="radio"
              aria-checked={index === shown}
              label={[t('plan.weekLabel', words), ...week.events.map(({ name }) => name)].join(', ')}
              onPress={() => onShow(index)}
              style={[styles.week, index === shown && styles.shown]}
            >
              <Row wrap gap="xs" style={styles.markers}>
                {week.events.slice(0, MOST_MARKERS).map(({ id, kind, priority }) => (
                  <Row key={id} gap="none">
                    <Icon name={EVENT_LOOKS[kind].icon} tone={EVENT_LOOKS[kind].tone} size={16} />
                    {kind === 'race' && (
                      <Text variant="label" tone="plan">
                        {priority}
                      </Text>
                    )}
                  </Row>
                ))}
              </Row>
              <Text variant="heading" centered maxFontSizeMultiplier={1.4}>
                {words.planned}
              </Text>
              <Stack style={styles.bar}>
                <LoadBar
                  pointsPerTss={pointsPerTss}
                  plannedTss={week.targetTss}
                  tripTss={week.tripTss}
                  doneTss={week.doneTss}
                />
              </Stack>
              <Stack gap="none">
                <Text variant="control" tone={WEEK_TONES[week.type]} centered maxFontSizeMultiplier={1.15}>
                  {words.type}
                </Text>
                <Text variant="caption" tone="muted" centered maxFontSizeMultiplier={1.4}>
                  {words.date}
                </Text>
              </Stack>
            </Touchable>
          );
        })}
      </Row>
      <Legend entries={parts.map((part) => ({ title: t(`plan.legend.${part}`), color: colors[part] }))} />
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  weeks: { alignItems: 'stretch', marginHorizontal: -SPACE.xs },
  week: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: SPACE.xs,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  shown: { borderColor: palette.primary, backgroundColor: tint(palette.primary, 0.06) },
  markers: { justifyContent: 'center' },
  bar: { width: '64%', alignSelf: 'center' },
}));
