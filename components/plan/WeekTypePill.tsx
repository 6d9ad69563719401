import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { WeekType } from '../../src/domain/coach/weeks';
import type { Tone } from '../../src/theme';
import { Pill } from '../ui';

export const WEEK_TONES: Record<WeekType, Tone> = { build: 'primary', recovery: 'route', taper: 'plan' };

export function WeekTypePill({ type }: { type: WeekType }): ReactNode {
  const { t } = useTranslation();
  return <Pill tone={WEEK_TONES[type]} title={t(`plan.types.${type}`)} />;
}
