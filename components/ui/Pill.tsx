import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '../../src/hooks/usePalette';
import { RADIUS, tint, type Tone } from '../../src/theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export function Pill({
  title,
  icon,
  tone = 'primary',
}: {
  title: string;
  icon?: IconName;
  tone?: Tone;
}): ReactNode {
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: tint(usePalette()[tone], 0.12) }]}>
      {icon && <Icon name={icon} tone={tone} size={14} />}
      <Text variant="control" tone={tone}>
        {title}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: 10, paddingVertical: 3, borderRadius: RADIUS.input, maxWidth: '100%' },
});
