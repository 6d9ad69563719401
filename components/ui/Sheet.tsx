import { NavigationContext } from '@react-navigation/native';
import { use, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useLayout } from '../../src/hooks/useLayout';
import { SPACE } from '../../src/theme';
import { IconButton } from './Button';
import { UnsavedDialog } from './ConfirmDialog';
import { Overlay } from './Overlay';
import { Row } from './Stack';
import { Text } from './Text';
import { UnsavedGuard } from './UnsavedGuard';

interface SheetProps {
  title: string;
  onClose(): void;
  /** Asks before closing, so that typed text is not lost by a stray tap. */
  hasUnsavedChanges?: boolean;
  children: ReactNode;
}

/** A bottom sheet on a phone, and a centred panel on a wide screen. Mount it to show it. */
export function Sheet({ title, onClose, hasUnsavedChanges, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const close = (): void => (hasUnsavedChanges ? setAsking(true) : onClose());
  return (
    <Overlay
      label={title}
      placement={useLayout().isWide ? 'center' : 'bottom'}
      maxWidth={520}
      onClose={close}
    >
      <Row style={styles.header}>
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        <IconButton icon="close" tone="muted" label={t('common.close')} onPress={close} />
      </Row>
      <ScrollView contentContainerStyle={styles.body} keyboardShouldPersistTaps="handled">
        {children}
      </ScrollView>
      {hasUnsavedChanges && use(NavigationContext) && <UnsavedGuard when />}
      {isAsking && <UnsavedDialog onDiscard={onClose} onKeep={() => setAsking(false)} />}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  header: {
    justifyContent: 'space-between',
    paddingTop: SPACE.sm,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.gap,
  },
  body: { gap: SPACE.md, padding: SPACE.lg, paddingTop: SPACE.sm },
});
