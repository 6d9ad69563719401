import type { ReactNode } from 'react';
import type { Figure } from '../../src/domain/bluetooth/vocabulary';
import type { PairingSheetProps } from './PairingSheet';

interface SensorChipProps extends Pick<PairingSheetProps, 'place'> {
  figure: Figure;
}

/** One live figure, or the offer to pair its sensor. It opens the pairing sheet. */
export function SensorChip(_props: SensorChipProps): ReactNode {
  return null;
}
