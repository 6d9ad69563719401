import type { ReactNode } from 'react';
import { SettingsMenu } from '../../components/rider/SettingsMenu';
import { Screen } from '../../components/ui';

/** The menu that ends Profile, one tap from its header. */
export default function SettingsMenuScreen(): ReactNode {
  return (
    <Screen>
      <SettingsMenu />
    </Screen>
  );
}
