import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { RIDER_LIMITS } from '../../domain/records/rider';
import { i18n } from '../../i18n';
import type { Formatter } from '../../i18n/formatter';
import type { RiderAnswers } from '../../services/rider/riderService';
import { UNITS } from '../../utils/units';
import { numberField, optionalNumberField } from '../formFields';
import { useFormat } from '../usePreferences';

type TypedAnswers = Record<keyof RiderAnswers, string>;
export type RiderForm = UseFormReturn<TypedAnswers, unknown, RiderAnswers>;

function answersSchema(format: Formatter, needsFtp: boolean): z.ZodType<RiderAnswers, TypedAnswers> {
  const { weightKg, ftpW, maxHr } = RIDER_LIMITS;
  return z.object({
    weightKg: numberField({
      min: Math.ceil(format.convert('weight', weightKg.min)),
      max: Math.floor(format.convert('weight', weightKg.max)),
      unit: format.weight(null).unit,
    }).transform((weight) => weight * UNITS[format.units].weight.size),
    ftpW: (needsFtp ? numberField : optionalNumberField)({ ...ftpW, unit: i18n.t('units.watts') }).transform(
      (watts) => watts && Math.round(watts),
    ),
    maxHr: numberField({ ...maxHr, unit: i18n.t('units.bpm') }).transform(Math.round),
  });
}

/** Weight, FTP and max HR, as onboarding asks for them and Profile edits them. */
export function useRiderForm(current?: RiderAnswers): RiderForm {
  const format = useFormat();
  return useForm({
    resolver: zodResolver(answersSchema(format, Boolean(current?.ftpW))),
    defaultValues: {
      weightKg: current ? String(Number(format.convert('weight', current.weightKg).toFixed(1))) : '',
      ftpW: String(current?.ftpW ?? ''),
      maxHr: String(current?.maxHr ?? ''),
    },
  });
}
