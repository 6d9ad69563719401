import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../src/hooks/usePalette';
import { MIN_TARGET, RADIUS, SPACE, type Tone } from '../../src/theme';
import { Icon, IconTile, type IconName } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowWords {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
}

function Words({ title, detail, icon, tone }: RowWords): ReactNode {
  return (
    <>
      {icon && <IconTile name={icon} tone={tone} />}
      <Stack gap="none" grow>
        <Text variant="row">{title}</Text>
        {detail ? (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        ) : null}
      </Stack>
    </>
  );
}

interface ListRowProps extends RowWords {
  /** Makes the row one button with a chevron, as in a menu or a sheet of options. */
  onPress?(): unknown;
  label?: string;
  disabled?: boolean;
  /** Sits at the end of the row. */
  children?: ReactNode;
}

export function ListRow({ onPress, label, disabled, children, ...words }: ListRowProps): ReactNode {
  const styles = useStyles();
  return onPress ? (
    <Touchable label={label} disabled={disabled} onPress={onPress} style={styles.row}>
      <Words {...words} />
      {children}
      <Icon name="chevron-forward" tone="outline" />
    </Touchable>
  ) : (
    <View style={styles.row}>
      <Words {...words} />
      {children}
    </View>
  );
}

interface SwitchRowProps extends RowWords {
  value: boolean;
  onChange(value: boolean): unknown;
  disabled?: boolean;
}

/** The whole row is the switch, which makes one large target for a thumb and one stop for a remote. */
export function SwitchRow({ value, onChange, disabled, ...words }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      label={words.title}
      accessibilityHint={words.detail}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Words {...words} />
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.gap,
    minHeight: MIN_TARGET,
    borderRadius: RADIUS.input,
  },
  track: { width: 50, padding: 3, borderRadius: RADIUS.pill, backgroundColor: palette.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: palette.primary },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.pill, backgroundColor: palette.text },
}));
