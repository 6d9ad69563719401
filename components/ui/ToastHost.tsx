import type { ReactNode } from 'react';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles, usePalette } from '../../src/hooks/usePalette';
import { useToastHost } from '../../src/hooks/useToastHost';
import { RADIUS, SPACE } from '../../src/theme';
import { NOTICE_LOOKS } from './Banner';
import { IconTile } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';

// Leaves a ride's timer and the Back arrow in view.
const BELOW_HEADER = 76;

/** Shows the app's current notice. Touches pass through it, so it never blocks a control. */
export function ToastHost(): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const { top } = useSafeAreaInsets();
  const notice = useToastHost();
  if (!notice) return null;
  const { icon, tone } = NOTICE_LOOKS[notice.kind];
  return (
    <Animated.View entering={FadeInUp.duration(180)} style={[styles.lane, { top: top + BELOW_HEADER }]}>
      <Row role="alert" style={[styles.toast, { borderColor: palette[tone] }]}>
        <IconTile name={icon} tone={tone} size={38} round />
        <Stack gap="none" grow>
          <Text variant="control">{notice.title}</Text>
          {notice.detail ? (
            <Text variant="caption" tone="muted">
              {notice.detail}
            </Text>
          ) : null}
        </Stack>
      </Row>
    </Animated.View>
  );
}

const useStyles = themedStyles((palette) => ({
  lane: {
    position: 'absolute',
    left: SPACE.md,
    right: SPACE.md,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    width: '100%',
    maxWidth: 440,
    padding: SPACE.gap,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    backgroundColor: palette.card,
    boxShadow: `0 6px 16px ${palette.scrim}`,
  },
}));
