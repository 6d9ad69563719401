import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { WEEKDAYS } from '../../src/domain/coach/days';
import type { EventDates, SeasonEvent } from '../../src/domain/records/season';
import { themedStyles } from '../../src/hooks/usePalette';
import { useFormat } from '../../src/hooks/usePreferences';
import { useToday } from '../../src/hooks/useToday';
import { weekdayName } from '../../src/i18n/coachWords';
import { RADIUS, SPACE, tint } from '../../src/theme';
import { mondayOf, shiftDate, type LocalDate } from '../../src/utils/localDate';
import { Icon, IconButton, Row, Stack, Text, Touchable } from '../ui';
import { EVENT_LOOKS } from './EventRow';

const MARKER_SIZE = 12;

const firstOfMonth = (date: LocalDate): LocalDate => `${date.slice(0, 7)}-01`;

interface MonthGridProps {
  events: readonly SeasonEvent[];
  /** Its month is shown first; today's by default. */
  openAt?: LocalDate;
  selected?: EventDates;
  onPick(date: LocalDate, events: SeasonEvent[]): void;
}

export function MonthGrid({ events, openAt, selected, onPick }: MonthGridProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const today = useToday();
  const [month, setMonth] = useState(firstOfMonth(openAt ?? today));
  const mondays = [0, 7, 14, 21, 28, 35]
    .map((days) => shiftDate(mondayOf(month), days))
    .filter((monday) => firstOfMonth(monday) <= month);

  function cell(date: LocalDate): ReactNode {
    if (firstOfMonth(date) !== month) return <View key={date} style={styles.cell} />;
    const holds = ({ startDate, endDate }: EventDates): boolean =>
      date === startDate || (startDate < date && date <= endDate);
    const own = events.filter(holds);
    const isSelected = selected !== undefined && holds(selected);
    return (
      <Touchable
        key={date}
        label={[format.date(date), ...own.map(({ name }) => name)].join(', ')}
        onPress={() => onPick(date, own)}
        style={[styles.cell, date === today && styles.today, isSelected && styles.selected]}
      >
        <Text
          variant="row"
          tone={isSelected ? 'primary' : date < today ? 'muted' : 'text'}
          maxFontSizeMultiplier={1.5}
        >
          {Number(date.slice(8))}
        </Text>
        {own.length > 0 && (
          <Icon
            name={EVENT_LOOKS[own[0].kind].icon}
            tone={EVENT_LOOKS[own[0].kind].tone}
            size={MARKER_SIZE}
          />
        )}
      </Touchable>
    );
  }

  return (
    <Stack gap="none" style={styles.grid}>
      <Row style={styles.header}>
        <IconButton
          icon="chevron-back"
          label={t('events.previousMonth')}
          onPress={() => setMonth(firstOfMonth(shiftDate(month, -1)))}
        />
        <Text variant="heading" aria-live="polite">
          {format.date(month, 'month')}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t('events.nextMonth')}
          onPress={() => setMonth(firstOfMonth(shiftDate(month, 31)))}
        />
      </Row>
      <Row gap="none" aria-hidden>
        {WEEKDAYS.map((weekday) => (
          <View key={weekday} style={styles.cell}>
            <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.3}>
              {weekdayName(weekday, 'short')}
            </Text>
          </View>
        ))}
      </Row>
      {mondays.map((monday) => (
        <Row key={monday} gap="none">
          {WEEKDAYS.map((weekday) => cell(shiftDate(monday, weekday)))}
        </Row>
      ))}
    </Stack>
  );
}

const useStyles = themedStyles((palette) => ({
  // Seven thumb-sized days need more than the padded width of a small phone.
  grid: { marginHorizontal: -SPACE.sm },
  header: { justifyContent: 'space-between' },
  cell: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  today: { borderColor: palette.outline },
  selected: { borderColor: palette.primary, backgroundColor: tint(palette.primary) },
}));
