import type { ParseKeys } from 'i18next';

export type MessageKey = ParseKeys;
export type MessageValues = Record<string, string | number>;
