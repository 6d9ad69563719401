import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { SwitchRow } from '../../components/ui';
import type { SectionProps } from '../panel/section';

export function WatchSection({ controls: { companion } }: SectionProps): ReactNode {
  return (
    <SwitchRow
      title="Show the watch beside the app"
      value={useStore(companion.view).isOpen}
      onChange={(isOpen) => companion.view.setState({ isOpen })}
    />
  );
}
