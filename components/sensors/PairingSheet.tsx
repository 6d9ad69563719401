import type { ReactNode } from 'react';

export interface PairingSheetProps {
  /** Outdoors, no trainer is offered. */
  place?: 'indoor' | 'outdoor';
  /** Offers a power-free ride where Bluetooth cannot be used. */
  onRidePowerFree?(): void;
  onClose(): void;
}

export function PairingSheet(_props: PairingSheetProps): ReactNode {
  return null;
}
