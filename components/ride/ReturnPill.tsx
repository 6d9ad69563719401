import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLiveRide } from '../../src/hooks/recording/useLiveRide';
import { useLayout } from '../../src/hooks/useLayout';
import { themedStyles } from '../../src/hooks/usePalette';
import { useFormat } from '../../src/hooks/usePreferences';
import { RADIUS, SPACE, TAB_BAR_HEIGHT } from '../../src/theme';
import { Icon, Text, Touchable } from '../ui';

const ICONS = { riding: 'bicycle', paused: 'pause', ended: 'checkmark-circle' } as const;

interface ReturnPillProps {
  /** A tab scrolls clear of a floating pill. Another page may have a fixed footer, so there it takes a strip of its own. */
  floats: boolean;
  onPress(): void;
}

export function ReturnPill({ floats, onPress }: ReturnPillProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const { bottom } = useSafeAreaInsets();
  const { isWide } = useLayout();
  const status = useLiveRide((ride) => ride?.status ?? 'ended');
  const time = useLiveRide((ride) => format.stopwatch(ride?.timerS ?? 0));
  const title = t(`ride.pill.${status}`);
  return (
    <View
      style={[
        styles.lane,
        { paddingBottom: bottom + SPACE.gap },
        floats && { position: 'absolute', bottom: isWide ? 0 : TAB_BAR_HEIGHT },
      ]}
    >
      <Touchable label={title} onPress={onPress} style={[styles.pill, status === 'paused' && styles.paused]}>
        <Icon name={ICONS[status]} tone="onFill" />
        <Text variant="strong" tone="onFill" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="row" tone="onFill" style={styles.time}>
          {time}
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  lane: {
    width: '100%',
    alignItems: 'center',
    paddingTop: SPACE.sm,
    paddingHorizontal: SPACE.md,
    pointerEvents: 'box-none',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.primary,
    boxShadow: `0 6px 16px ${palette.scrim}`,
  },
  paused: { backgroundColor: palette.warning },
  time: { flexShrink: 0 },
}));
