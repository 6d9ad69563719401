import type { ReactNode } from 'react';
import { useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import { themedStyles } from '../../src/hooks/usePalette';
import { RADIUS, SPACE, type Tone } from '../../src/theme';
import { Icon, IconTile, type IconName } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CardProps {
  title?: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Sits at the end of the header: a pill or a small button. */
  accessory?: ReactNode;
  /** Makes the whole card one button, so it must then hold no other control. */
  onPress?(): unknown;
  label?: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Card({
  title,
  subtitle,
  icon,
  tone,
  accessory,
  onPress,
  label,
  style,
  children,
}: CardProps): ReactNode {
  const styles = useStyles();
  // With large text a pill moves below the title, which it would otherwise crush.
  const isTextLarge = useWindowDimensions().fontScale > 1.2;
  const header = title !== undefined && (
    <Row wrap={isTextLarge}>
      {icon && <IconTile name={icon} tone={tone} />}
      <Stack gap="none" grow style={isTextLarge && styles.roomyTitle}>
        <Text variant="heading" role={onPress ? undefined : 'heading'} aria-level={onPress ? undefined : 2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {accessory}
      {onPress && <Icon name="chevron-forward" tone="outline" />}
    </Row>
  );
  return onPress ? (
    <Touchable label={label} onPress={onPress} style={[styles.card, style]}>
      {header}
      {children}
    </Touchable>
  ) : (
    <View style={[styles.card, style]}>
      {header}
      {children}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  roomyTitle: { minWidth: '55%' },
  card: {
    gap: SPACE.gap,
    padding: SPACE.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
}));
