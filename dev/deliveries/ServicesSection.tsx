import type { ReactNode } from 'react';
import type { SectionProps } from '../panel/section';

export function ServicesSection(_props: SectionProps): ReactNode {
  return null;
}
