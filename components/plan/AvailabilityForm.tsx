import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { WEEKDAYS } from '../../src/domain/coach/days';
import type { Availability } from '../../src/domain/coach/trainingTime';
import { useAvailability } from '../../src/hooks/coach/useAvailability';
import { useFormat } from '../../src/hooks/usePreferences';
import { weekdayName } from '../../src/i18n/coachWords';
import { Banner, Button, Card, FormField, StatGrid, UnsavedGuard } from '../ui';

export function AvailabilityForm({
  current,
  estimatedHours,
}: {
  current: Availability;
  estimatedHours: number;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { form, isDirty, daysError, save } = useAvailability(current);
  return (
    <>
      <Card
        icon="time"
        tone="plan"
        title={t('trainingTime.weeklyTitle')}
        subtitle={t('trainingTime.weeklyBody')}
      >
        <FormField
          control={form.control}
          name="weeklyHours"
          inputMode="decimal"
          label={t('trainingTime.weeklyHours')}
          unit={t('trainingTime.hoursUnit')}
          placeholder={String(estimatedHours)}
          hint={t('trainingTime.weeklyHint', { hours: format.duration(estimatedHours * 3600) })}
        />
      </Card>
      <Card icon="calendar" title={t('trainingTime.daysTitle')} subtitle={t('trainingTime.daysBody')}>
        <StatGrid columns={2}>
          {WEEKDAYS.map((weekday) => (
            <FormField
              key={weekday}
              control={form.control}
              name={`minutes.${weekday}`}
              inputMode="numeric"
              label={weekdayName(weekday, 'long')}
              unit={t('trainingTime.minutesUnit')}
              placeholder={t('trainingTime.noLimit')}
            />
          ))}
        </StatGrid>
        {daysError ? <Banner kind="error" title={daysError} /> : null}
      </Card>
      <Button title={t('common.save')} busy={save.busy} onPress={save.run} />
      <UnsavedGuard when={isDirty} />
    </>
  );
}
