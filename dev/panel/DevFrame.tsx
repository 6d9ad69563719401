import { Suspense, use, useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Icon, Text, Touchable, type IconName } from '../../components/ui';
import type { App } from '../../src/bootstrap';
import { useApp } from '../../src/hooks/useApp';
import { useLayout } from '../../src/hooks/useLayout';
import { SPACE } from '../../src/theme';
import type { DevControls } from '../devPorts';
import { WatchPane } from '../watch/WatchPane';
import { DevPanel } from './DevPanel';

declare global {
  /** For the browser's console and for browser tests. */
  var cobblewatt: { app: App; controls: DevControls };
}

const WATCH_BESIDE_FROM = 740;

function StripButton({
  icon,
  title,
  onPress,
}: {
  icon: IconName;
  title: string;
  onPress(): void;
}): ReactNode {
  return (
    <Touchable label={title} style={styles.button} onPress={onPress}>
      <Icon name={icon} tone="muted" size={12} />
      <Text variant="label" tone="muted">
        {title}
      </Text>
    </Touchable>
  );
}

/** The buttons have a strip of their own above the app, so that they cover no control. */
function DevFrame({ ready, children }: { ready: Promise<DevControls>; children: ReactNode }): ReactNode {
  const controls = use(ready);
  const app = useApp();
  const [isOpen, setOpen] = useState(false);
  const { view } = controls.companion;
  const showsWatch = useStore(view).isOpen;
  const isBeside = useLayout().width >= WATCH_BESIDE_FROM;
  useEffect(() => {
    globalThis.cobblewatt = { app, controls };
    return controls.follow(app);
  }, [app, controls]);
  return (
    <>
      <View style={[styles.strip, { paddingTop: useSafeAreaInsets().top }]}>
        {app.ports.device.kind === 'phone' && (
          <StripButton
            icon="watch"
            title={showsWatch ? 'Hide watch' : 'Show watch'}
            onPress={() => view.setState({ isOpen: !showsWatch })}
          />
        )}
        <StripButton icon="construct" title="Dev panel" onPress={() => setOpen(true)} />
      </View>
      <View style={[styles.stage, isBeside && styles.sideBySide]}>
        <SafeAreaProvider>{children}</SafeAreaProvider>
        <Suspense>{showsWatch && <WatchPane app={app} controls={controls} isBeside={isBeside} />}</Suspense>
      </View>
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
  strip: { flexDirection: 'row', justifyContent: 'flex-end' },
  stage: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    minHeight: 24,
    paddingHorizontal: SPACE.md,
  },
});
