import type { ReactNode } from 'react';
import { Screen } from '../../components/ui';

export default function RehearsalScreen(): ReactNode {
  return <Screen />;
}
