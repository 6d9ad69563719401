import { Suspense, use, useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Text, Touchable } from '../../components/ui';
import type { App } from '../../src/bootstrap';
import { useApp } from '../../src/hooks/useApp';
import { SPACE } from '../../src/theme';
import type { DevControls } from '../devPorts';
import { DevPanel } from './DevPanel';

declare global {
  /** For the browser's console and for browser tests. */
  var cobblewatt: { app: App; controls: DevControls };
}

/** The button has a strip of its own above the app, so that it covers no control. */
function DevFrame({ ready, children }: { ready: Promise<DevControls>; children: ReactNode }): ReactNode {
  const controls = use(ready);
  const app = useApp();
  const [isOpen, setOpen] = useState(false);
  useEffect(() => {
    globalThis.cobblewatt = { app, controls };
    return controls.follow(app);
  }, [app, controls]);
  return (
    <>
      <View style={[styles.strip, { paddingTop: useSafeAreaInsets().top }]}>
        <Touchable label="Dev panel" style={styles.button} onPress={() => setOpen(true)}>
          <Icon name="construct" tone="muted" size={12} />
          <Text variant="label" tone="muted">
            Dev panel
          </Text>
        </Touchable>
      </View>
      <SafeAreaProvider>{children}</SafeAreaProvider>
      {isOpen && <DevPanel app={app} controls={controls} onClose={() => setOpen(false)} />}
    </>
  );
}

export function devFrameFor(ready: Promise<DevControls>): ComponentType<{ children: ReactNode }> {
  return function Frame({ children }) {
    return (
      <Suspense>
        <DevFrame ready={ready}>{children}</DevFrame>
      </Suspense>
    );
  };
}

const styles = StyleSheet.create({
  strip: { alignItems: 'flex-end' },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    minHeight: 24,
    paddingHorizontal: SPACE.md,
  },
});
