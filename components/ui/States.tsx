import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { usePalette } from '../../src/hooks/usePalette';
import type { Stored } from '../../src/hooks/useStored';
import { explain } from '../../src/i18n/explain';
import { SPACE, type Tone } from '../../src/theme';
import { Button } from './Button';
import { Card } from './Card';
import { IconTile, type IconName } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <Card style={styles.empty}>
      <IconTile name={icon} tone={tone} size={64} round />
      <Text variant="heading" role="heading" aria-level={2} centered>
        {title}
      </Text>
      <Text tone="muted" centered style={styles.narrow}>
        {message}
      </Text>
      {children ? (
        <Stack gap="sm" style={[styles.narrow, styles.actions]}>
          {children}
        </Stack>
      ) : null}
    </Card>
  );
}

export function LoadingState(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.loading}>
      <ActivityIndicator size="large" color={usePalette().primary} aria-label={t('common.loading')} />
    </View>
  );
}

interface ErrorStateProps {
  error: unknown;
  onRetry(): unknown;
  title?: string;
  children?: ReactNode;
}

export function ErrorState({ error, onRetry, title, children }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle"
      tone="danger"
      title={title ?? t('common.loadFailed')}
      message={explain(error)}
    >
      <Button title={t('common.retry')} icon="refresh" onPress={onRetry} />
      {children}
    </EmptyState>
  );
}

/** Shows a read's data once it is there, and its loading or error state until then. */
export function Loaded<Data>({
  from,
  children,
}: {
  from: Stored<Data>;
  children(data: Data): ReactNode;
}): ReactNode {
  const { data, error, refetch } = from;
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  return data === undefined ? <LoadingState /> : children(data);
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', padding: SPACE.lg },
  narrow: { maxWidth: 380 },
  actions: { width: '100%', marginTop: SPACE.xs },
  loading: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.xl },
});
