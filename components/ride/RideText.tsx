import type { ReactNode } from 'react';
import { useRideScale } from '../../src/hooks/ride/useRideScale';
import { Text, type TextProps } from '../ui/Text';

// The figures and buttons must stay in view, and the numbers are already as large as their tiles.
const MAX_FONT_SCALE = 1.3;

/** Text that grows with the screen, to be read from the saddle. */
export function RideText(props: TextProps): ReactNode {
  return <Text scale={useRideScale()} maxFontSizeMultiplier={MAX_FONT_SCALE} {...props} />;
}
