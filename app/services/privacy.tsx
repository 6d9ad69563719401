import type { ReactNode } from 'react';
import { Screen } from '../../components/ui';

export default function PrivacyScreen(): ReactNode {
  return <Screen />;
}
