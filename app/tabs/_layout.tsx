import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TabButton } from '../../components/desktop/TabButton';
import { TabScene } from '../../components/shell/TabScene';
import { Icon } from '../../components/ui';
import { useLayout } from '../../src/hooks/useLayout';
import { usePalette } from '../../src/hooks/usePalette';
import { FONTS, TAB_BAR_HEIGHT, tint, TYPE } from '../../src/theme';
import type { TabParams } from '../../src/types/navigation';
import RideHistoryScreen from './history';
import PlanScreen from './plan';
import RiderProfileScreen from './profile';
import RoutesScreen from './routes';
import TodayScreen from './today';

const Tabs = createBottomTabNavigator<TabParams>();

const TABS = [
  { name: 'Today', path: 'today', icon: 'flash', component: TodayScreen },
  { name: 'Plan', path: 'plan', icon: 'calendar', component: PlanScreen },
  { name: 'Routes', path: 'routes', icon: 'map', component: RoutesScreen },
  { name: 'History', path: 'history', icon: 'time', component: RideHistoryScreen },
  { name: 'Profile', path: 'profile', icon: 'person', component: RiderProfileScreen },
] as const;

export const TAB_PATHS: Record<string, string> = Object.fromEntries(
  TABS.map(({ name, path }) => [name, path]),
);

export function MainTabs(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { isWide } = useLayout();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      screenOptions={{
        headerTitleAlign: 'left',
        headerTitleStyle: TYPE.title,
        tabBarButton: (tab) => <TabButton {...tab} />,
        tabBarPosition: isWide ? 'left' : 'bottom',
        tabBarActiveTintColor: palette.primary,
        tabBarInactiveTintColor: palette.muted,
        tabBarActiveBackgroundColor: isWide ? tint(palette.primary) : undefined,
        tabBarLabelStyle: { fontFamily: FONTS.semibold, fontSize: isWide ? 16 : 11 },
        tabBarStyle: isWide ? { minWidth: 200 } : { height: TAB_BAR_HEIGHT + bottom, paddingTop: 2 },
      }}
    >
      {TABS.map(({ name, path, icon, component }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(`tabs.${path}`),
            tabBarAccessibilityLabel: t(`tabs.${path}`),
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                tone={focused ? 'primary' : 'muted'}
                size={24}
              />
            ),
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}
