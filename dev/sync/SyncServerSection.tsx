import type { ReactNode } from 'react';
import type { SectionProps } from '../panel/section';

export function SyncServerSection(_props: SectionProps): ReactNode {
  return null;
}
