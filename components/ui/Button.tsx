import type { ReactNode } from 'react';
import { ActivityIndicator, View, type StyleProp, type ViewStyle } from 'react-native';
import { themedStyles, usePalette } from '../../src/hooks/usePalette';
import { RADIUS, SPACE, tint, type Tone } from '../../src/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_TONES = {
  primary: 'onFill',
  hero: 'onFill',
  outline: 'primary',
  neutral: 'text',
  danger: 'danger',
  link: 'primary',
} as const satisfies Record<string, Tone>;

// Buttons that share a row have no width to spare.
const MAX_SHARED_FONT_SCALE = 1.15;

export interface ButtonProps {
  title: string;
  onPress(): unknown;
  variant?: keyof typeof LABEL_TONES;
  icon?: IconName;
  /** A fuller accessible name, for a title that repeats down a list. */
  label?: string;
  busy?: boolean;
  disabled?: boolean;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
  /** Enlarges the icon and title, for a screen that is read from afar. */
  scale?: number;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  title,
  onPress,
  variant = 'primary',
  icon,
  label,
  busy,
  disabled,
  grow,
  scale = 1,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const tone = LABEL_TONES[variant];
  const lettering = variant === 'hero' ? 'heading' : 'strong';
  return (
    <Touchable
      label={label ?? title}
      aria-busy={busy}
      disabled={disabled}
      // Disabling a busy button would drop the keyboard's or the remote's focus.
      onPress={() => busy || onPress()}
      style={[styles.button, styles[variant], grow && styles.grow, style]}
    >
      {busy ? (
        <View aria-hidden>
          <ActivityIndicator color={palette[tone]} />
        </View>
      ) : (
        icon && <Icon name={icon} tone={tone} size={(variant === 'hero' ? 24 : 20) * scale} />
      )}
      <Text
        variant={lettering}
        tone={tone}
        scale={scale}
        maxFontSizeMultiplier={grow ? MAX_SHARED_FONT_SCALE : undefined}
        centered
      >
        {title}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): unknown;
  tone?: Tone;
  disabled?: boolean;
}

export function IconButton({ icon, tone = 'text', ...rest }: IconButtonProps): ReactNode {
  return (
    <Touchable style={useStyles().iconOnly} {...rest}>
      <Icon name={icon} tone={tone} size={24} />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.button,
  },
  grow: { flexGrow: 1, flexShrink: 1, flexBasis: 0, paddingHorizontal: SPACE.sm },
  primary: { backgroundColor: palette.primary },
  hero: { backgroundColor: palette.primary, minHeight: 56, borderRadius: RADIUS.card },
  outline: { borderWidth: 1, borderColor: palette.primary },
  neutral: { backgroundColor: tint(palette.text, 0.08) },
  danger: { backgroundColor: tint(palette.danger, 0.12), borderWidth: 1, borderColor: palette.danger },
  link: { alignSelf: 'flex-start', paddingHorizontal: 0 },
  iconOnly: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.button },
}));
