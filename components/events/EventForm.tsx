import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EVENT_KINDS, EVENT_PRIORITIES, type SeasonEvent } from '../../src/domain/records/season';
import { useEventEditor } from '../../src/hooks/coach/useEvents';
import {
  Button,
  ChipGroup,
  Columns,
  ConfirmDialog,
  FormField,
  Screen,
  SegmentedControl,
  Stack,
  SwitchRow,
  Text,
  UnsavedGuard,
} from '../ui';
import { CourseCard } from './CourseCard';
import { DateFields } from './DateFields';
import { EVENT_LOOKS } from './EventRow';

const EDIT = { shouldDirty: true };

interface EventFormProps {
  /** Null adds one, on `date` if that is given. */
  event: SeasonEvent | null;
  date?: string;
  onDone(): void;
}

export function EventForm({ event, date, onDone }: EventFormProps): ReactNode {
  const { t } = useTranslation();
  const editor = useEventEditor(event, date, onDone);
  const { save, remove } = editor;
  const { control, setValue, getValues } = editor.form;
  const [isDeleting, setDeleting] = useState(false);
  const [kind, priority, registered, routeId] = useWatch({
    control,
    name: ['kind', 'priority', 'registered', 'gpxRouteId'],
  });
  const fields = (
    <>
      <SegmentedControl
        label={t('events.kind')}
        choices={EVENT_KINDS.map((value) => ({
          value,
          title: t(`events.kinds.${value}`),
          icon: EVENT_LOOKS[value].icon,
        }))}
        value={kind}
        onChange={(value) => setValue('kind', value, EDIT)}
      />
      <FormField control={control} name="name" label={t('common.name')} />
      <DateFields editor={editor} />
      <Stack gap="xs">
        <Text variant="control">{t('events.priority')}</Text>
        <ChipGroup
          label={t('events.priority')}
          choices={EVENT_PRIORITIES.map((value) => ({ value, title: value }))}
          value={priority}
          onChange={(value) => setValue('priority', value, EDIT)}
        />
        <Text variant="caption" tone="muted">
          {t(`events.priorityHints.${kind === 'trip' ? kind : priority}`)}
        </Text>
      </Stack>
      <FormField control={control} name="goal" label={t('events.goal')} hint={t('events.goalHint')} />
      <SwitchRow
        title={t('events.registered')}
        value={registered}
        onChange={(value) => setValue('registered', value, EDIT)}
      />
    </>
  );
  return (
    <Screen width="columns" footer={<Button title={t('common.save')} busy={save.busy} onPress={save.run} />}>
      <Columns
        first={fields}
        second={
          <>
            <CourseCard
              routeId={routeId}
              onPick={(route) => {
                setValue('gpxRouteId', route?.id ?? null, EDIT);
                if (route && !getValues('name'))
                  setValue('name', route.name, { ...EDIT, shouldValidate: true });
              }}
            />
            {event && (
              <Button variant="danger" title={t('events.delete')} onPress={() => setDeleting(true)} />
            )}
          </>
        }
      />
      {event && isDeleting && (
        <ConfirmDialog
          destructive
          title={t('events.deleteTitle', { name: event.name })}
          message={t('events.deleteBody')}
          confirmTitle={t('common.delete')}
          busy={remove.busy}
          onConfirm={remove.run}
          onCancel={() => setDeleting(false)}
        />
      )}
      <UnsavedGuard when={editor.hasUnsavedChanges} />
    </Screen>
  );
}
