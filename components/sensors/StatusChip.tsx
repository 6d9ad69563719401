import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { usePalette } from '../../src/hooks/usePalette';
import { RADIUS, SPACE, tint, type Tone } from '../../src/theme';
import { Icon, Row, Text, Touchable, type IconName } from '../ui';
import { PairingSheet, type PairingSheetProps } from './PairingSheet';

export interface ChipLook {
  title: string;
  label?: string;
  icon: IconName | 'spinner';
  /** Left out, the chip is a plain outline. */
  tone?: Tone;
}

/** A small pill inside a full-size target, which opens the pairing sheet. */
export function StatusChip({
  title,
  label = title,
  icon,
  tone,
  ...sheet
}: ChipLook & Omit<PairingSheetProps, 'onClose'>): ReactNode {
  const palette = usePalette();
  const [isPairing, setPairing] = useState(false);
  const colors = tone
    ? { backgroundColor: tint(palette[tone]), borderColor: tint(palette[tone], 0.5) }
    : { borderColor: palette.outline };
  return (
    <>
      <Touchable label={label} onPress={() => setPairing(true)} style={styles.target}>
        <Row style={[styles.pill, colors]}>
          {icon === 'spinner' ? (
            <View aria-hidden>
              <ActivityIndicator size="small" color={palette[tone ?? 'muted']} />
            </View>
          ) : (
            <Icon name={icon} tone={tone ?? 'muted'} size={16} />
          )}
          <Text variant="control" numberOfLines={1}>
            {title}
          </Text>
        </Row>
      </Touchable>
      {isPairing && <PairingSheet {...sheet} onClose={() => setPairing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  target: {
    flexShrink: 1,
    justifyContent: 'center',
    alignItems: 'flex-start',
    maxWidth: 220,
    borderRadius: RADIUS.pill,
  },
  pill: {
    gap: 6,
    minHeight: 34,
    maxWidth: '100%',
    paddingHorizontal: SPACE.gap,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
});
