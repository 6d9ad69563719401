import type { ReactNode } from 'react';
import { SettingsMenu } from '../../components/rider/SettingsMenu';
import { Screen } from '../../components/ui';

export default function RiderProfileScreen(): ReactNode {
  return (
    <Screen>
      <SettingsMenu />
    </Screen>
  );
}
