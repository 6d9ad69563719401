import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useApp } from '../useApp';

/** Makes Escape the Back key, and asks the browser to keep the app's data now that there is a rider. */
export function useBrowserWindow(): void {
  const { ports, report } = useApp();
  const navigation = useNavigation();
  useEffect(
    () => ports.keyboard?.bind({ escape: () => navigation.canGoBack() && navigation.goBack() }),
    [navigation, ports],
  );
  useEffect(() => void ports.keepStorage?.().catch(report), [ports, report]);
}
