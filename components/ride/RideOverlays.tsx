import type { ReactNode } from 'react';

export function RideOverlays(): ReactNode {
  return null;
}
