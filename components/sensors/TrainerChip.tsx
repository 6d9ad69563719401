import type { ReactNode } from 'react';
import type { PairingSheetProps } from './PairingSheet';

/** The trainer's connection at a glance. It opens the pairing sheet. */
export function TrainerChip(_props: Pick<PairingSheetProps, 'onRidePowerFree'>): ReactNode {
  return null;
}
