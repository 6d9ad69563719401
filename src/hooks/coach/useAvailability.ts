import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { WEEKDAYS } from '../../domain/coach/days';
import {
  MIN_RIDING_DAYS,
  SHORTEST_RIDE_MIN,
  WEEKLY_HOURS,
  type Availability,
} from '../../domain/coach/trainingTime';
import { i18n } from '../../i18n';
import { optionalNumberField } from '../formFields';
import { useAction, type Action } from '../useAction';
import { useApp } from '../useApp';

interface Answers<Value> {
  weeklyHours: Value;
  minutes: Value[];
}

const MINUTES_IN_DAY = 24 * 60;

const availabilitySchema = (): z.ZodType<Answers<number | null>, Answers<string>> =>
  z.object({
    weeklyHours: optionalNumberField({ ...WEEKLY_HOURS, unit: i18n.t('trainingTime.hoursUnit') }),
    minutes: z
      .array(
        optionalNumberField({ min: 0, max: MINUTES_IN_DAY, unit: i18n.t('trainingTime.minutesUnit') }).refine(
          (minutes) => !minutes || minutes >= SHORTEST_RIDE_MIN,
          i18n.t('trainingTime.tooShort', { min: SHORTEST_RIDE_MIN }),
        ),
      )
      .refine((days) => days.filter((minutes) => minutes !== 0).length >= MIN_RIDING_DAYS, {
        message: i18n.t('trainingTime.tooFewDays', { min: MIN_RIDING_DAYS }),
      }),
  });

interface AvailabilityEditor {
  form: UseFormReturn<Answers<string>, unknown, Answers<number | null>>;
  isDirty: boolean;
  /** What is wrong with the seven days together. */
  daysError: string | undefined;
  save: Action;
}

export function useAvailability({ weeklyHours, weekdayMinutes }: Availability): AvailabilityEditor {
  const { rider, notify } = useApp();
  const form = useForm({
    resolver: zodResolver(availabilitySchema()),
    defaultValues: {
      weeklyHours: String(weeklyHours ?? ''),
      minutes: WEEKDAYS.map((weekday) => String(weekdayMinutes?.[weekday] ?? '')),
    },
  });
  const { isDirty, errors } = form.formState;
  const save = useAction(() =>
    form.handleSubmit(async (answers) => {
      await rider.edit({
        weeklyHours: answers.weeklyHours,
        weekdayMinutes: answers.minutes.every((minutes) => minutes === null) ? null : answers.minutes,
      });
      form.reset(form.getValues());
      notify({ kind: 'success', title: i18n.t('trainingTime.saved') });
    })(),
  );
  return { form, isDirty, save, daysError: errors.minutes?.root?.message ?? errors.minutes?.message };
}
