import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import type { Route, Surface, SurfaceSpan } from '../../domain/records/route';
import { roundMetres } from '../../domain/route/points';
import type { Section } from '../../domain/route/profile';
import { MIN_SEGMENT_M } from '../../domain/route/surfaces';
import { i18n } from '../../i18n';
import type { Formatter } from '../../i18n/formatter';
import { numberField } from '../formFields';
import { useAction, type Action } from '../useAction';
import { useApp } from '../useApp';
import { useFormat } from '../usePreferences';

type TypedRange = Record<keyof Section, string>;

export interface SurfaceMarker {
  isOpen: boolean;
  form: UseFormReturn<TypedRange, unknown, Section>;
  /** What the fields say, while they make sense. */
  selection: Section | null;
  /** Opens the form on that range. */
  select(section: Section): void;
  close(): void;
  mark: Action<[Surface]>;
  /** Null until something has been marked. */
  undo: Action | null;
}

function rangeSchema(distanceM: number, format: Formatter): z.ZodType<Section, TypedRange> {
  const perMetre = format.convert('distance', 1);
  // The length as it is shown, rounded up, must be accepted as the end.
  const max = Math.ceil(distanceM * perMetre * 10) / 10;
  const place = numberField({ min: 0, max, unit: format.distance(0).unit }).transform((typed) =>
    Math.min(distanceM, typed / perMetre),
  );
  return z
    .object({ fromM: place, toM: place })
    .refine(({ fromM, toM }) => roundMetres(toM - fromM) >= Math.min(MIN_SEGMENT_M, distanceM), {
      path: ['toM'],
      error: i18n.t('routes.rangeTooShort', { length: format.height(MIN_SEGMENT_M).text }),
    });
}

export function useSurfaceMarker({ id, distanceM, surfaces }: Route): SurfaceMarker {
  const { routes } = useApp();
  const format = useFormat();
  const schema = useMemo(() => rangeSchema(distanceM, format), [distanceM, format]);
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { fromM: '', toM: '' } });
  const typed = useWatch({ control: form.control });
  const [isOpen, setOpen] = useState(false);
  const [earlier, setEarlier] = useState<SurfaceSpan[][]>([]);
  const asTyped = (metres: number): string => format.convert('distance', metres).toFixed(2);
  const undo = useAction(async () => {
    await routes.restoreSurfaces(id, earlier[0]);
    setEarlier(earlier.slice(1));
  });
  return {
    isOpen,
    form,
    selection: isOpen ? (schema.safeParse(typed).data ?? null) : null,
    select({ fromM, toM }) {
      form.reset({ fromM: asTyped(fromM), toM: asTyped(toM) });
      setOpen(true);
    },
    close: () => setOpen(false),
    mark: useAction((surface: Surface) =>
      form.handleSubmit(async ({ fromM, toM }) => {
        await routes.markSurface(id, { startM: fromM, endM: toM, surface });
        setEarlier([surfaces, ...earlier]);
        setOpen(false);
      })(),
    ),
    undo: earlier.length > 0 ? undo : null,
  };
}
