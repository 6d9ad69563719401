import { useState, type ReactNode } from 'react';
import { Platform, Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { themedStyles } from '../../src/hooks/usePalette';
import { MIN_TARGET } from '../../src/theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** The accessible name, where the text inside does not say it. */
  label?: string;
  onPress(): unknown;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of everything that can be pressed: a thumb's size, with pressed, disabled and focused looks. */
export function Touchable({
  label,
  role = 'button',
  style,
  disabled,
  onPress,
  ...rest
}: TouchableProps): ReactNode {
  const styles = useStyles();
  const [showsRing, setShowsRing] = useState(false);
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      // A browser also focuses what a mouse clicks, which needs no ring.
      onFocus={({ target }) =>
        setShowsRing(Platform.OS !== 'web' || (target as unknown as Element).matches(':focus-visible'))
      }
      onBlur={() => setShowsRing(false)}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
        showsRing && styles.ring,
      ]}
      {...rest}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  target: { minHeight: MIN_TARGET, minWidth: MIN_TARGET },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
  ring: { outlineStyle: 'solid', outlineWidth: 3, outlineOffset: 1, outlineColor: palette.text },
}));
