import { useStore } from 'zustand';
import { createFormatter, type Formatter } from '../i18n/formatter';
import type { Preferences } from '../store/preferencesStore';
import { useApp } from './useApp';

const FORMATTERS = { metric: createFormatter('metric'), imperial: createFormatter('imperial') };

export function usePreferences(): [Preferences, (changes: Partial<Preferences>) => void] {
  const { preferences } = useApp();
  return [useStore(preferences), preferences.setState];
}

export function useFormat(): Formatter {
  return FORMATTERS[useStore(useApp().preferences, ({ units }) => units)];
}
