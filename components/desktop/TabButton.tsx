import type { BottomTabBarButtonProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { useFocusRing } from '../../src/hooks/desktop/useFocusRing';

/** The navigator's own tab shows nothing when a remote's focus is on it. */
export function TabButton({
  style,
  children,
  role,
  onPress,
  onLongPress,
  ...tab
}: BottomTabBarButtonProps): ReactNode {
  const { ring, ...focus } = useFocusRing();
  return (
    <Pressable
      {...focus}
      role={role}
      aria-label={tab['aria-label']}
      aria-selected={tab['aria-selected']}
      accessibilityLargeContentTitle={tab.accessibilityLargeContentTitle}
      accessibilityShowsLargeContentViewer
      android_ripple={tab.android_ripple}
      onPress={onPress}
      onLongPress={onLongPress}
      style={[style, ring]}
    >
      {children}
    </Pressable>
  );
}
