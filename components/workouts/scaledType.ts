import type { TextStyle } from 'react-native';
import { TYPE, type TypeVariant } from '../../src/theme';

/** A type size for a screen that is read from further away. */
export function scaledType(variant: TypeVariant, scale: number): TextStyle {
  return { fontSize: TYPE[variant].fontSize * scale, lineHeight: TYPE[variant].lineHeight * scale };
}
