import type { ReactNode } from 'react';
import type { SectionProps } from '../panel/section';

export function GpsSection(_props: SectionProps): ReactNode {
  return null;
}
