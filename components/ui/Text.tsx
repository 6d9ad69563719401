import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { usePalette } from '../../src/hooks/usePalette';
import { TYPE, type Tone, type TypeVariant } from '../../src/theme';

export interface TextProps extends NativeTextProps {
  variant?: TypeVariant;
  tone?: Tone;
  centered?: boolean;
  scale?: number;
}

export function Text({
  variant = 'body',
  tone = 'text',
  centered,
  scale = 1,
  style,
  ...rest
}: TextProps): ReactNode {
  const { fontSize, lineHeight } = TYPE[variant];
  const color = usePalette()[tone];
  return (
    <NativeText
      style={[
        styles.base,
        TYPE[variant],
        { color },
        scale !== 1 && { fontSize: fontSize * scale, lineHeight: lineHeight * scale },
        centered && styles.centered,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  base: { fontVariant: ['tabular-nums'], flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
