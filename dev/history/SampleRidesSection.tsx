import type { ReactNode } from 'react';
import type { SectionProps } from '../panel/section';

export function SampleRidesSection(_props: SectionProps): ReactNode {
  return null;
}
