import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { usePalette } from '../../src/hooks/usePalette';
import { RADIUS, tint, type Tone } from '../../src/theme';
import { Icon, type IconName } from './Icon';

// A thumbnail can arrive in a backup. Richer SVG could load an image, and a malformed path crashes Android.
const ONE_PATH = /^<svg[^<>(]*><path d="(M\d+ \d+( \d+ \d+|[VH]\d+)*Z?)+"[^<>(]*\/><\/svg>$/;

interface ThumbnailProps {
  svg: string | null;
  /** Shown where there is nothing to draw. */
  icon: IconName;
  tone: Tone;
}

export function Thumbnail({ svg, icon, tone }: ThumbnailProps): ReactNode {
  const color = usePalette()[tone];
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: tint(color, 0.1) }]}>
      {svg && ONE_PATH.test(svg) ? (
        <SvgXml xml={svg} width="100%" height="100%" color={color} />
      ) : (
        <Icon name={icon} tone={tone} size={26} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 84,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
  },
});
