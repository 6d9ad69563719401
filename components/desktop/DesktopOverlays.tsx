import type { ReactNode } from 'react';

export function DesktopOverlays(): ReactNode {
  return null;
}
