import type { ReactNode } from 'react';
import { Screen } from '../../components/ui';

export default function WorkoutsScreen(): ReactNode {
  return <Screen />;
}
