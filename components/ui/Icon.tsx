import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../src/hooks/usePalette';
import { RADIUS, tint, type Tone } from '../../src/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

/** Decoration: whatever holds an icon also says it in words. */
export function Icon({ name, tone = 'text', size = 20 }: IconProps): ReactNode {
  return <Ionicons name={name} size={size} color={usePalette()[tone]} aria-hidden />;
}

export function IconTile({
  name,
  tone = 'primary',
  size = 40,
  round,
}: IconProps & { round?: boolean }): ReactNode {
  const backgroundColor = tint(usePalette()[tone]);
  const borderRadius = round ? RADIUS.pill : RADIUS.button;
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor }]}>
      <Icon name={name} tone={tone} size={Math.round(size * 0.56)} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
