import { Refusal } from '../utils/refusal';
import { i18n } from '.';
import type { MessageKey, MessageValues } from './keys';

/** For a key that is chosen at run time, whose placeholders the compiler cannot know. */
export function translate(key: MessageKey, values: MessageValues = {}): string {
  return (i18n.t as (key: MessageKey, values: MessageValues) => string)(key, values);
}

/** What to tell the rider about an error. */
export function explain(error: unknown): string {
  if (error instanceof Refusal) return translate(error.key, error.values);
  return i18n.t('errors.unexpected', { detail: error instanceof Error ? error.message : String(error) });
}
