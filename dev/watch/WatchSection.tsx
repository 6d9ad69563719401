import type { ReactNode } from 'react';
import type { SectionProps } from '../panel/section';

export function WatchSection(_props: SectionProps): ReactNode {
  return null;
}
