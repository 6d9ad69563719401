import type { ReactNode } from 'react';
import type { SectionProps } from '../panel/section';

export function TrainerSection(_props: SectionProps): ReactNode {
  return null;
}
