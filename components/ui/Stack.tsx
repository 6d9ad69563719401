import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { usePalette } from '../../src/hooks/usePalette';
import { SPACE } from '../../src/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACE | 'none';
  /** Takes the space that its siblings leave. */
  grow?: boolean;
}

export function Stack({ gap = 'gap', grow, style, ...rest }: StackProps): ReactNode {
  return <View style={[gap !== 'none' && { gap: SPACE[gap] }, grow && styles.grow, style]} {...rest} />;
}

export function Row({ wrap, style, ...rest }: StackProps & { wrap?: boolean }): ReactNode {
  return <Stack style={[styles.row, wrap && styles.wrap, style]} {...rest} />;
}

export function Divider(): ReactNode {
  return <View style={{ height: 1, backgroundColor: usePalette().border }} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
