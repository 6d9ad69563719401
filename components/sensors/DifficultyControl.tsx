import type { ReactNode } from 'react';

export function DifficultyControl(): ReactNode {
  return null;
}
