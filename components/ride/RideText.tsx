import type { ReactNode } from 'react';
import { useRideScale } from '../../src/hooks/ride/useRideScale';
import { TYPE } from '../../src/theme';
import { Text, type TextProps } from '../ui/Text';

// The ride screen does not scroll, and its numbers are already as large as their tiles.
const MAX_FONT_SCALE = 1.3;

/** Text that grows with the screen, to be read from the saddle. */
export function RideText({ variant = 'body', style, ...rest }: TextProps): ReactNode {
  const scale = useRideScale();
  const { fontSize, lineHeight } = TYPE[variant];
  return (
    <Text
      variant={variant}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[{ fontSize: fontSize * scale, lineHeight: lineHeight * scale }, style]}
      {...rest}
    />
  );
}
