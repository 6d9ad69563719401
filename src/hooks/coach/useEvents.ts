import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useId, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import {
  eventLengthDays,
  faultInDates,
  MAX_EVENT_DAYS,
  seasonEventSchema,
  type EventDates,
  type SeasonEvent,
} from '../../domain/records/season';
import { i18n } from '../../i18n';
import { EVENT_TABLES, type EventFields } from '../../services/coach/eventService';
import { shiftDate, type LocalDate } from '../../utils/localDate';
import { nameField } from '../formFields';
import { useAction, type Action } from '../useAction';
import { useApp } from '../useApp';
import { useStored, type Stored } from '../useStored';

const MAX_GOAL_LENGTH = 500;

export function useEvents(): Stored<SeasonEvent[]> {
  return useStored({ key: ['events'], tables: EVENT_TABLES, read: ({ events }) => events.list() });
}

/** Read once, so that nothing changes under the form. Its data is null if there is no such event. */
export function useEventToEdit(id: string | undefined): Stored<SeasonEvent | null> {
  return useStored({
    key: ['eventToEdit', id ?? null, useId()],
    tables: [],
    read: async ({ events }) => (id ? events.get(id) : null),
  });
}

const eventFormSchema = (): z.ZodType<EventFields, EventFields> =>
  seasonEventSchema
    .omit({ id: true })
    .extend({
      name: nameField(),
      goal: z
        .string()
        .trim()
        .max(MAX_GOAL_LENGTH, i18n.t('forms.nameTooLong', { max: MAX_GOAL_LENGTH })),
    })
    .superRefine((dates, context) => {
      const fault = faultInDates(dates);
      if (!fault) return;
      context.addIssue({
        code: 'custom',
        path: ['endDate'],
        message: i18n.t(`events.${fault}`, { max: MAX_EVENT_DAYS }),
      });
    });

function blankEvent(date: LocalDate): EventFields {
  return {
    name: '',
    kind: 'race',
    startDate: date,
    endDate: date,
    priority: 'A',
    goal: '',
    registered: false,
    gpxRouteId: null,
  };
}

export interface EventEditor {
  form: UseFormReturn<EventFields>;
  hasUnsavedChanges: boolean;
  setDate(field: keyof EventDates, date: LocalDate): void;
  save: Action;
  remove: Action;
}

/** Edits that event, or adds one on `date`, which comes from the address bar and so may be anything. */
export function useEventEditor(
  event: SeasonEvent | null,
  date: string | undefined,
  onDone: () => void,
): EventEditor {
  const { events, today } = useApp();
  const [isDone, setDone] = useState(false);
  const form = useForm({
    resolver: zodResolver(eventFormSchema()),
    defaultValues: event ?? blankEvent(z.iso.date().catch(today).parse(date)),
  });
  const { isDirty, dirtyFields } = form.formState;

  // Leaving waits for a render, in which the guard against losing typed text stands down.
  const leave = useEffectEvent(onDone);
  useEffect(() => {
    if (isDone) leave();
  }, [isDone]);

  return {
    form,
    hasUnsavedChanges: isDirty && !isDone,
    setDate(field, picked) {
      if (field === 'startDate') {
        const days = faultInDates(form.getValues()) ? 1 : eventLengthDays(form.getValues());
        form.setValue('endDate', shiftDate(picked, days - 1), { shouldDirty: true });
      }
      form.setValue(field, picked, { shouldDirty: true });
      void form.trigger('endDate');
    },
    save: useAction(() =>
      form.handleSubmit(async (fields) => {
        // Only what was changed is written, so that another device's edit of the rest survives.
        const changes = Object.fromEntries(Object.entries(fields).filter(([field]) => field in dirtyFields));
        await (event ? events.edit(event.id, changes) : events.add(fields));
        setDone(true);
      })(),
    ),
    remove: useAction(async () => {
      if (event) await events.remove(event.id);
      setDone(true);
    }),
  };
}
