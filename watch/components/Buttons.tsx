import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Stack, Text, Touchable, type IconName } from '../../components/ui';
import type { TouchableProps } from '../../components/ui/Touchable';
import { usePalette } from '../../src/hooks/usePalette';
import { MIN_TARGET, RADIUS, SPACE, tint, type Tone } from '../../src/theme';
import { FaceText, useFaceScale } from './Face';

interface WristButtonProps extends TouchableProps {
  icon: IconName;
  title: string;
  tone?: Tone;
  /** The screen's main action. */
  filled?: boolean;
}

function useFill(tone: Tone, filled?: boolean): { backgroundColor: string; ink: Tone } {
  const color = usePalette()[tone];
  return filled ? { backgroundColor: color, ink: 'onFill' } : { backgroundColor: tint(color), ink: tone };
}

/** Three fit across the middle of the face. */
export function RoundButton({ icon, title, tone = 'text', filled, ...rest }: WristButtonProps): ReactNode {
  const scale = useFaceScale();
  const { backgroundColor, ink } = useFill(tone, filled);
  const size = (filled ? 60 : MIN_TARGET) * scale;
  return (
    <Touchable label={title} style={[styles.centred, { width: 60 * scale }]} {...rest}>
      <View style={[styles.centred, { height: 62 * scale }]}>
        <View style={[styles.centred, styles.disc, { width: size, height: size, backgroundColor }]}>
          <Icon name={icon} tone={ink} size={size / 2} />
        </View>
      </View>
      <FaceText variant="control" scale={0.8} maxFontSizeMultiplier={1.1} numberOfLines={1}>
        {title}
      </FaceText>
    </Touchable>
  );
}

/** A row of a list. */
export function PillButton({
  icon,
  title,
  detail,
  tone = 'primary',
  ...rest
}: Omit<WristButtonProps, 'filled'> & { detail?: string }): ReactNode {
  const palette = usePalette();
  const isChosen = rest['aria-checked'] === true;
  const look = {
    backgroundColor: isChosen ? tint(palette.primary) : tint(palette.text, 0.12),
    borderColor: isChosen ? palette.primary : palette.border,
  };
  return (
    <Touchable label={detail ? `${title}, ${detail}` : title} style={[styles.pill, look]} {...rest}>
      <Icon name={icon} tone={tone} size={22} />
      <Stack gap="none" grow>
        <Text variant={detail ? 'control' : 'row'} numberOfLines={2}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {detail}
          </Text>
        ) : null}
      </Stack>
    </Touchable>
  );
}

/** Fills the bottom of the circle, where a thumb finds it without aiming. `side` is for one of a pair. */
export function EdgeButton({
  icon,
  title,
  tone = 'text',
  filled,
  side,
  ...rest
}: WristButtonProps & { side?: 'left' | 'right' }): ReactNode {
  const scale = useFaceScale();
  const { backgroundColor, ink } = useFill(tone, filled);
  const box = { height: MIN_TARGET * scale, paddingHorizontal: 22 * scale, paddingBottom: 10 * scale };
  return (
    <Touchable label={title} style={[styles.edge, side && styles[side], box, { backgroundColor }]} {...rest}>
      <Icon name={icon} tone={ink} size={(side ? 22 : 17) * scale} />
      {!side && (
        <FaceText variant="strong" scale={0.9} tone={ink} numberOfLines={1}>
          {title}
        </FaceText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  disc: { borderRadius: RADIUS.pill },
  pill: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.gap,
    paddingVertical: SPACE.xs,
    borderWidth: 1,
    borderRadius: MIN_TARGET / 2,
  },
  edge: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACE.xs },
  left: { flex: 1, justifyContent: 'flex-end' },
  right: { flex: 1, justifyContent: 'flex-start' },
});
