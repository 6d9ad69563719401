import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../../src/hooks/usePalette';
import { RADIUS, SPACE } from '../../src/theme';
import { ToastHost } from './ToastHost';

interface OverlayProps {
  label: string;
  placement: 'bottom' | 'center';
  maxWidth: number;
  onClose(): void;
  children: ReactNode;
}

/** A panel over a dimmed screen, shown while mounted. iOS shows a second one only if it is nested in the first. */
export function Overlay({ label, placement, maxWidth, onClose, children }: OverlayProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isBottom = placement === 'bottom';
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.scrim}>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.frame, styles[placement], { paddingTop: insets.top + SPACE.md }]}
        >
          <View
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
          />
          <View
            style={[
              styles.panel,
              { maxWidth },
              isBottom ? [styles.docked, { paddingBottom: insets.bottom }] : styles.floating,
            ]}
          >
            {children}
          </View>
        </KeyboardAvoidingView>
        <ToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: { flex: 1, backgroundColor: palette.scrim },
  frame: { flex: 1, alignItems: 'center' },
  bottom: { justifyContent: 'flex-end' },
  center: { justifyContent: 'center', paddingHorizontal: SPACE.md },
  panel: {
    width: '100%',
    flexShrink: 1,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  docked: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0, borderBottomWidth: 0 },
  floating: { marginBottom: SPACE.md },
}));
