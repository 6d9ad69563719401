import { DarkTheme, NavigationContainer, type LinkingOptions, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DesktopOverlays } from '../components/desktop/DesktopOverlays';
import { RideOverlays } from '../components/ride/RideOverlays';
import { Loaded } from '../components/ui';
import { useIsEnrolled } from '../src/hooks/rider/useAbility';
import { usePalette } from '../src/hooks/usePalette';
import { translate } from '../src/i18n/explain';
import { FONTS, type Palette } from '../src/theme';
import type { RootParams } from '../src/types/navigation';
import { COACH_SCREENS } from './coach/_layout';
import { HISTORY_SCREENS } from './history/_layout';
import OnboardingScreen from './onboarding';
import { RIDE_SCREENS } from './ride/_layout';
import { ROUTE_SCREENS } from './route/_layout';
import type { ScreenEntry } from './screenGroup';
import { SERVICE_SCREENS } from './services/_layout';
import { SETTINGS_SCREENS } from './settings/_layout';
import { MainTabs, TAB_PATHS } from './tabs/_layout';
import { WORKOUT_SCREENS } from './workouts/_layout';

const Stack = createNativeStackNavigator<RootParams>();

const SCREENS = Object.entries({
  ...RIDE_SCREENS,
  ...ROUTE_SCREENS,
  ...WORKOUT_SCREENS,
  ...HISTORY_SCREENS,
  ...COACH_SCREENS,
  ...SERVICE_SCREENS,
  ...SETTINGS_SCREENS,
}) as [keyof RootParams, ScreenEntry<keyof RootParams>][];

const LINKING: LinkingOptions<RootParams> = {
  prefixes: ['cobblewatt://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: TAB_PATHS },
      ...Object.fromEntries(SCREENS.map(([name, { path }]) => [name, path])),
    },
  },
};

function navigationTheme({ primary, background, text, border, danger }: Palette): Theme {
  const font = (fontFamily: string): Theme['fonts']['regular'] => ({ fontFamily, fontWeight: 'normal' });
  return {
    ...DarkTheme,
    colors: { primary, background, card: background, text, border, notification: danger },
    fonts: {
      regular: font(FONTS.regular),
      medium: font(FONTS.semibold),
      bold: font(FONTS.bold),
      heavy: font(FONTS.heavy),
    },
  };
}

function Navigator(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const theme = useMemo(() => navigationTheme(palette), [palette]);
  return (
    <NavigationContainer
      theme={theme}
      linking={LINKING}
      documentTitle={{
        formatter: (options) => [options?.title, t('common.appName')].filter(Boolean).join(' · '),
      }}
    >
      <Stack.Navigator
        screenOptions={{
          headerShadowVisible: false,
          headerBackButtonDisplayMode: 'minimal',
          headerTitleStyle: { fontFamily: FONTS.bold },
        }}
      >
        <Stack.Screen
          name="Tabs"
          component={MainTabs}
          options={{ headerShown: false, title: t('common.back') }}
        />
        {SCREENS.map(([name, { component, title, fullScreen }]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={{ title: translate(title), headerShown: !fullScreen, gestureEnabled: !fullScreen }}
          />
        ))}
      </Stack.Navigator>
      <RideOverlays />
      <DesktopOverlays />
    </NavigationContainer>
  );
}

export function AppScreens(): ReactNode {
  return (
    <Loaded from={useIsEnrolled()}>
      {(isEnrolled) => (isEnrolled ? <Navigator /> : <OnboardingScreen />)}
    </Loaded>
  );
}
