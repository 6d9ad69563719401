import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../src/hooks/usePalette';
import { RADIUS, SPACE, tint } from '../../src/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Choice<Value> {
  value: Value;
  title: string;
  icon?: IconName;
}

interface ChoicesProps<Value> {
  /** The group's accessible name. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange(value: Value): unknown;
}

interface ChipProps {
  title: string;
  icon?: IconName;
  selected?: boolean;
  onPress(): unknown;
  role?: 'button' | 'radio' | 'checkbox';
  shape?: 'chip' | 'segment' | 'snugSegment';
}

export function Chip({
  title,
  icon,
  selected = false,
  onPress,
  role = 'button',
  shape = 'chip',
}: ChipProps): ReactNode {
  const styles = useStyles();
  const tone = selected ? 'primary' : 'muted';
  return (
    <Touchable
      role={role}
      label={title}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={onPress}
      style={[styles.choice, styles[shape], selected && styles.selected]}
    >
      {icon && <Icon name={icon} tone={tone} size={16} />}
      <Text variant="control" tone={tone} centered>
        {title}
      </Text>
    </Touchable>
  );
}

function radios<Value>(
  { choices, value, onChange }: ChoicesProps<Value>,
  shape: ChipProps['shape'],
): ReactNode {
  return choices.map(({ value: own, ...look }) => (
    <Chip
      key={String(own)}
      role="radio"
      shape={shape}
      selected={own === value}
      onPress={() => onChange(own)}
      {...look}
    />
  ));
}

export function ChipGroup<Value>(props: ChoicesProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={props.label} style={useStyles().chips}>
      {radios(props, 'chip')}
    </View>
  );
}

/** Beside other content, pass `snug`: on a phone, growing segments would take the whole row. */
export function SegmentedControl<Value>(props: ChoicesProps<Value> & { snug?: boolean }): ReactNode {
  return (
    <View role="radiogroup" aria-label={props.label} style={useStyles().track}>
      {radios(props, props.snug ? 'snugSegment' : 'segment')}
    </View>
  );
}

const SEGMENT = {
  flexShrink: 1,
  paddingHorizontal: SPACE.sm,
  borderRadius: RADIUS.button - 1,
  borderColor: 'transparent',
};

const useStyles = themedStyles((palette) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  track: {
    flexDirection: 'row',
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderWidth: 1,
    maxWidth: '100%',
  },
  chip: { paddingHorizontal: SPACE.md, borderRadius: SPACE.lg, borderColor: palette.border },
  segment: { ...SEGMENT, flexGrow: 1 },
  snugSegment: SEGMENT,
  selected: { borderColor: palette.primary, backgroundColor: tint(palette.primary) },
}));
