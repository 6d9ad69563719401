import { NavigationContext } from '@react-navigation/native';
import { createContext, use, useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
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

type ShowLayer = (layer: ReactNode) => void;

const LayerContext = createContext<ShowLayer | null>(null);

/** iOS cannot close two modals at once, so a second overlay is drawn inside the first. */
function Layer({ show, children }: { show: ShowLayer; children: ReactNode }): null {
  useLayoutEffect(() => show(children), [show, children]);
  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => show(null);
  }, [show]);
  return null;
}

/** A panel over a dimmed screen, shown while mounted. iOS shows a second one only if it is nested in the first. */
export function Overlay({ label, placement, maxWidth, onClose, children }: OverlayProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const showInOuter = use(LayerContext);
  const [layer, setLayer] = useState<ReactNode>(null);
  // A browser's Back leaves the screen under the panel, which would then float over another.
  const navigation = use(NavigationContext);
  useEffect(() => navigation?.addListener('blur', () => onClose()), [navigation, onClose]);
  const isBottom = placement === 'bottom';
  const content = (
    <GestureHandlerRootView accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.scrim]}>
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
          <LayerContext value={setLayer}>{children}</LayerContext>
        </View>
      </KeyboardAvoidingView>
      <ToastHost />
      {layer}
    </GestureHandlerRootView>
  );
  if (showInOuter && Platform.OS === 'ios') return <Layer show={showInOuter}>{content}</Layer>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={isMotionReduced ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      {content}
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
