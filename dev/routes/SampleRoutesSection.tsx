import type { ReactNode } from 'react';
import type { SectionProps } from '../panel/section';

export function SampleRoutesSection(_props: SectionProps): ReactNode {
  return null;
}
