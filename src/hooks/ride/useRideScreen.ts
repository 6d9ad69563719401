import { StackActions, useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { RideSnapshot } from '../../services/recording/recordingTypes';
import type { TabParams } from '../../types/navigation';
import { useLiveRide } from '../recording/useLiveRide';
import { useApp } from '../useApp';

export type RideScreenName = 'IndoorRide' | 'OutdoorRide' | 'RideSummary';

export function screenOfRide(ride: RideSnapshot | null): RideScreenName | null {
  if (!ride) return null;
  if (ride.status === 'ended') return 'RideSummary';
  return ride.setup.kind === 'indoor' ? 'IndoorRide' : 'OutdoorRide';
}

/**
 * The recording decides which ride screen is open, so Start, End, a key and a reload all lead to the same
 * place. Gives the screen that the ride belongs on.
 */
function useScreenOfRide(): RideScreenName | null {
  const navigation = useNavigation();
  const { name } = useRoute();
  const isFocused = useIsFocused();
  const screen = useLiveRide(screenOfRide);
  useEffect(() => {
    // This replaces the open screen, unless the ride's is already further down the stack.
    if (isFocused && screen && screen !== name) navigation.dispatch(StackActions.popTo(screen));
  }, [isFocused, name, navigation, screen]);
  return screen;
}

/** For a screen that shows the ride: whether the ride belongs here. With no ride, it leaves for the tabs. */
export function useRideScreen(tabAfterwards: keyof TabParams = 'Today'): boolean {
  const navigation = useNavigation();
  const { name } = useRoute();
  const isFocused = useIsFocused();
  const screen = useScreenOfRide();
  useEffect(() => {
    if (isFocused && !screen) navigation.dispatch(StackActions.popTo('Tabs', { screen: tabAfterwards }));
  }, [isFocused, navigation, screen, tabAfterwards]);
  return screen === name;
}

/** For a screen that starts a ride: whether it may. It gives way to the ride as soon as there is one. */
export function useSetupScreen(): boolean {
  const { t } = useTranslation();
  const { recording, notify } = useApp();
  useEffect(() => {
    if (recording.snapshot()) notify({ kind: 'info', title: t('rideSetup.underWay') });
  }, [notify, recording, t]);
  return useScreenOfRide() === null;
}
