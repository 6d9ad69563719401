import type { ReactNode } from 'react';
import { Screen } from '../../components/ui';

export default function AvailabilityScreen(): ReactNode {
  return <Screen />;
}
