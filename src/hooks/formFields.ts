import { z } from 'zod';
import { i18n } from '../i18n';
import { readTypedNumber } from '../utils/typedNumber';

export const MAX_NAME_LENGTH = 120;

interface NumberRule {
  min: number;
  max: number;
  unit: string;
}

/** A number as riders type it, or null for an empty field. */
export function optionalNumberField({ min, max, unit }: NumberRule): z.ZodType<number | null, string> {
  return z.string().transform((typed, context) => {
    const value = readTypedNumber(typed, unit);
    if (value === 'empty') return null;
    if (typeof value === 'number' && value >= min && value <= max) return value;
    context.addIssue(i18n.t(`forms.${typeof value === 'number' ? 'outOfRange' : value}`, { min, max, unit }));
    return z.NEVER;
  });
}

export function numberField(rule: NumberRule): z.ZodType<number, string> {
  return optionalNumberField(rule).pipe(z.number(i18n.t('forms.required')));
}

export function nameField(): z.ZodType<string, string> {
  return z
    .string()
    .trim()
    .min(1, i18n.t('forms.nameRequired'))
    .max(MAX_NAME_LENGTH, i18n.t('forms.nameTooLong', { max: MAX_NAME_LENGTH }));
}
