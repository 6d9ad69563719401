import { useState, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useEvents, type EventEditor } from '../../src/hooks/coach/useEvents';
import { themedStyles } from '../../src/hooks/usePalette';
import { useFormat } from '../../src/hooks/usePreferences';
import { RADIUS, SPACE } from '../../src/theme';
import { Row, Sheet, Stack, Text, Touchable } from '../ui';
import { MonthGrid } from './MonthGrid';

const FIELDS = ['startDate', 'endDate'] as const;

export function DateFields({ editor: { form, setDate } }: { editor: EventEditor }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const events = useEvents().data ?? [];
  const [picking, setPicking] = useState<(typeof FIELDS)[number] | null>(null);
  const [startDate, endDate] = useWatch({ control: form.control, name: FIELDS });
  const dates = { startDate, endDate };
  const error = useFormState({ control: form.control }).errors.endDate?.message;
  return (
    <Stack gap="xs">
      <Row>
        {FIELDS.map((field) => (
          <Stack key={field} gap="xs" grow>
            <Text variant="control">{t(`events.${field}`)}</Text>
            <Touchable
              label={`${t(`events.${field}`)}, ${format.date(dates[field])}`}
              onPress={() => setPicking(field)}
              style={[styles.field, field === 'endDate' && Boolean(error) && styles.invalid]}
            >
              <Text variant="row">{format.date(dates[field])}</Text>
            </Touchable>
          </Stack>
        ))}
      </Row>
      {error ? (
        <Text variant="caption" tone="danger" role="alert">
          {error}
        </Text>
      ) : null}
      {picking && (
        <Sheet title={t(`events.${picking}`)} onClose={() => setPicking(null)}>
          <MonthGrid
            events={events}
            openAt={dates[picking]}
            selected={dates}
            onPick={(date) => {
              setDate(picking, date);
              setPicking(null);
            }}
          />
        </Sheet>
      )}
    </Stack>
  );
}

const useStyles = themedStyles((palette) => ({
  field: { padding: SPACE.gap, borderRadius: RADIUS.input, borderWidth: 1, borderColor: palette.outline },
  invalid: { borderColor: palette.danger },
}));
