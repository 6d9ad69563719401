import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useFocusRing } from '../../src/hooks/desktop/useFocusRing';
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
  const { ring, ...focus } = useFocusRing();
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      {...focus}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
        ring,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET, minWidth: MIN_TARGET },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
