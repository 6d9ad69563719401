import type { ReactNode } from 'react';
import { Screen } from '../../ui';
import { Button, type ButtonProps } from '../../ui/Button';

interface SetupPageProps {
  start: Pick<ButtonProps, 'title' | 'busy' | 'disabled' | 'onPress'>;
  children: ReactNode;
}

/** The choices before a ride, with Start always in view below them. */
export function SetupPage({ start, children }: SetupPageProps): ReactNode {
  return (
    <Screen width="columns" footer={<Button variant="hero" icon="play" {...start} />}>
      {children}
    </Screen>
  );
}
