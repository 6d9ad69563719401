import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

/** A browser only stacks the other tabs behind the open one, where the keyboard would still reach them. */
export function TabScene({ children }: { children: ReactNode }): ReactNode {
  const isHidden = !useIsFocused() && Platform.OS === 'web';
  return <View style={{ flex: 1, display: isHidden ? 'none' : 'flex' }}>{children}</View>;
}
