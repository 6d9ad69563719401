import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACE } from '../../src/theme';
import { Button } from './Button';
import { IconTile, type IconName } from './Icon';
import { Overlay } from './Overlay';
import { Stack } from './Stack';
import { Text } from './Text';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmTitle: string;
  cancelTitle?: string;
  icon?: IconName;
  destructive?: boolean;
  busy?: boolean;
  onConfirm(): unknown;
  onCancel(): void;
}

/** Mount it to ask. */
export function ConfirmDialog(props: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  const {
    title,
    destructive,
    icon = destructive ? 'trash' : 'help',
    cancelTitle = t('common.cancel'),
  } = props;
  return (
    <Overlay label={title} placement="center" maxWidth={340} onClose={props.onCancel}>
      <ScrollView contentContainerStyle={styles.body}>
        <Stack gap="sm" style={styles.words}>
          <IconTile name={icon} tone={destructive ? 'danger' : 'primary'} size={60} round />
          <Text variant="heading" role="heading" aria-level={2} centered>
            {title}
          </Text>
          <Text tone="muted" centered>
            {props.message}
          </Text>
        </Stack>
        <Button
          title={props.confirmTitle}
          variant={destructive ? 'danger' : 'primary'}
          busy={props.busy}
          onPress={props.onConfirm}
        />
        <Button title={cancelTitle} variant="neutral" onPress={props.onCancel} />
      </ScrollView>
    </Overlay>
  );
}

export function UnsavedDialog({ onDiscard, onKeep }: { onDiscard(): void; onKeep(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      destructive
      title={t('common.unsavedTitle')}
      message={t('common.unsavedBody')}
      confirmTitle={t('common.discard')}
      cancelTitle={t('common.keepEditing')}
      onConfirm={onDiscard}
      onCancel={onKeep}
    />
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACE.sm, padding: SPACE.lg },
  words: { alignItems: 'center', marginBottom: SPACE.sm },
});
