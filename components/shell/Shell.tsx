import { Barlow_400Regular } from '@expo-google-fonts/barlow/400Regular';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { Barlow_700Bold } from '@expo-google-fonts/barlow/700Bold';
import { Barlow_800ExtraBold } from '@expo-google-fonts/barlow/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import type { App } from '../../src/bootstrap';
import { AppContext, LaunchContext } from '../../src/hooks/useApp';
import { PaletteContext } from '../../src/hooks/usePalette';
import { createQueryClient } from '../../src/hooks/useStored';
import { i18n } from '../../src/i18n';
import type { Launch } from '../../src/store/launchStore';
import { PALETTES } from '../../src/theme';
import { EmptyState, ErrorState, LoadingState, Screen } from '../ui';
import { ToastHost } from '../ui/ToastHost';
import { CrashBoundary } from './CrashBoundary';

const FONT_FILES = {
  Barlow_400Regular,
  Barlow_600SemiBold,
  Barlow_700Bold,
  Barlow_800ExtraBold,
  ...Ionicons.font,
};

interface ShellProps {
  launch: Launch<App>;
  /** Offered beside Retry when the app cannot start. */
  rescue?(error: unknown): ReactNode;
  children: ReactNode;
}

function Running({ app, children }: { app: App; children: ReactNode }): ReactNode {
  const [queryClient] = useState(() => createQueryClient(app));
  const palette = PALETTES[useStore(app.preferences, ({ theme }) => theme)];
  return (
    <AppContext value={app}>
      <QueryClientProvider client={queryClient}>
        <PaletteContext value={palette}>
          <View style={[styles.fill, { backgroundColor: palette.background }]}>
            <CrashBoundary>{children}</CrashBoundary>
            {/* A round screen brings a toast of its own. */}
            {app.ports.device.kind !== 'watch' && <ToastHost />}
          </View>
        </PaletteContext>
      </QueryClientProvider>
    </AppContext>
  );
}

function Launched({ launch, rescue, children }: ShellProps): ReactNode {
  const state = useStore(launch.store);
  // A font that fails to load leaves the system's, which is no reason to keep a rider out.
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  if (state.phase === 'loading' || !(areFontsLoaded || fontError)) return <LoadingState />;
  if (state.phase === 'ready') return <Running app={state.app}>{children}</Running>;
  return (
    <Screen width="form" bare>
      {state.phase === 'failed' ? (
        <ErrorState title={i18n.t('startup.failedTitle')} error={state.error} onRetry={launch.restart}>
          {rescue?.(state.error)}
        </ErrorState>
      ) : (
        <EmptyState
          icon="browsers"
          title={i18n.t('startup.openElsewhereTitle')}
          message={i18n.t('startup.openElsewhereBody')}
        />
      )}
    </Screen>
  );
}

/** Everything that screens stand on: providers, fonts, and the states before the app is ready. */
export function Shell(props: ShellProps): ReactNode {
  return (
    <GestureHandlerRootView style={styles.fill}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <LaunchContext value={props.launch}>
              <StatusBar style="light" />
              <Launched {...props} />
            </LaunchContext>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, backgroundColor: PALETTES.dark.background } });
