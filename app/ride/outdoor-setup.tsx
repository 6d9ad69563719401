import type { ReactNode } from 'react';
import { Screen } from '../../components/ui';

export default function OutdoorSetupScreen(): ReactNode {
  return <Screen />;
}
