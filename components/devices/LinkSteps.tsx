import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAILBOX_LIFETIME_S } from '../../src/contracts/sync';
import { useSecondsUntil } from '../../src/hooks/sync/useLinking';
import { useFormat } from '../../src/hooks/usePreferences';
import { SPACE, type Tone } from '../../src/theme';
import { Banner, IconTile, ProgressBar, Stack, Text, type IconName } from '../ui';

export function Countdown({ expiresAt }: { expiresAt: number }): ReactNode {
  const { t } = useTranslation();
  const secondsLeft = useSecondsUntil(expiresAt);
  const time = useFormat().stopwatch(secondsLeft);
  return (
    <Stack gap="xs">
      <ProgressBar share={secondsLeft / MAILBOX_LIFETIME_S} label={t('sync.pairing.timeLeft')} />
      <Text variant="caption" tone="muted" centered>
        {t('sync.pairing.countdown', { time })}
      </Text>
    </Stack>
  );
}

export function InPersonWarning(): ReactNode {
  const { t } = useTranslation();
  return <Banner title={t('sync.pairing.warning')} detail={t('sync.pairing.warningDetail')} />;
}

interface VerdictProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  /** Buttons for what to do next. */
  children: ReactNode;
}

export function Verdict({ icon, tone, title, message, children }: VerdictProps): ReactNode {
  return (
    <>
      <Stack role="alert" gap="sm" style={styles.verdict}>
        <IconTile name={icon} tone={tone} size={64} round />
        <Text variant="title" role="heading" aria-level={3} centered>
          {title}
        </Text>
        <Text tone="muted" centered>
          {message}
        </Text>
      </Stack>
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  verdict: { alignItems: 'center', paddingVertical: SPACE.sm },
});
