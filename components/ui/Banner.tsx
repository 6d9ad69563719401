import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../src/hooks/useAnnouncement';
import { usePalette } from '../../src/hooks/usePalette';
import { RADIUS, SPACE, tint, type Tone } from '../../src/theme';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';

export const NOTICE_LOOKS = {
  info: { icon: 'information-circle', tone: 'primary' },
  success: { icon: 'checkmark-circle', tone: 'success' },
  best: { icon: 'trophy', tone: 'best' },
  warning: { icon: 'warning', tone: 'warning' },
  error: { icon: 'alert-circle', tone: 'danger' },
} as const satisfies Record<string, { icon: IconName; tone: Tone }>;

interface BannerProps {
  kind?: keyof typeof NOTICE_LOOKS;
  title: string;
  detail?: string;
  /** Buttons that act on the message. */
  children?: ReactNode;
}

/** A message that stays for as long as it is true. */
export function Banner({ kind = 'info', title, detail, children }: BannerProps): ReactNode {
  const { icon, tone } = NOTICE_LOOKS[kind];
  const isProblem = kind === 'error' || kind === 'warning';
  useAnnouncement(isProblem ? title : undefined);
  const color = usePalette()[tone];
  return (
    <Stack
      role={isProblem ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: tint(color, 0.1), borderColor: tint(color, 0.5) }]}
    >
      <Row style={styles.message}>
        <Icon name={icon} tone={tone} size={22} />
        <Stack gap="none" grow>
          <Text variant="row">{title}</Text>
          {detail ? <Text tone="muted">{detail}</Text> : null}
        </Stack>
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  banner: { padding: SPACE.gap, borderRadius: RADIUS.button, borderWidth: 1 },
  message: { alignItems: 'flex-start' },
});
