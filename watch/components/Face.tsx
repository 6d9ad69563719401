import { createContext, use, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/ui';
import type { TextProps } from '../../components/ui/Text';
import { themedStyles } from '../../src/hooks/usePalette';

/** The smallest Wear OS screen, in points. Layouts are drawn for it, and grow with the face. */
export const SMALLEST_FACE = 192;

const ScaleContext = createContext(1);

export const useFaceScale = (): number => use(ScaleContext);

export function Face({ children }: { children: ReactNode }): ReactNode {
  const [scale, setScale] = useState(1);
  return (
    <View
      style={useStyles().face}
      onLayout={({ nativeEvent: { layout } }) =>
        setScale(Math.max(1, Math.min(layout.width, layout.height) / SMALLEST_FACE))
      }
    >
      <ScaleContext value={scale}>{children}</ScaleContext>
    </View>
  );
}

export function FaceText({ scale = 1, ...rest }: TextProps): ReactNode {
  return <Text centered maxFontSizeMultiplier={1.3} scale={scale * useFaceScale()} {...rest} />;
}

const useStyles = themedStyles((palette) => ({
  face: { flex: 1, overflow: 'hidden', backgroundColor: palette.background },
}));
