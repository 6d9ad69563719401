import { NavigationContainerRefContext, useNavigation } from '@react-navigation/native';
import { use, useCallback, useState, useSyncExternalStore } from 'react';
import { useLiveRide } from '../recording/useLiveRide';
import { useApp } from '../useApp';
import { useRideControls } from './useRideControls';
import { screenOfRide } from './useRideScreen';

const OWN_SCREENS = ['IndoorSetup', 'OutdoorSetup', 'IndoorRide', 'OutdoorRide', 'RideSummary'];

/** The overlays stand beside the navigator, where its own state hooks do not reach. */
function useTopScreen(): string | undefined {
  const container = use(NavigationContainerRefContext);
  const subscribe = useCallback(
    (onChange: () => void) => container?.addListener('state', onChange) ?? (() => undefined),
    [container],
  );
  return useSyncExternalStore(subscribe, () =>
    container?.isReady() ? container.getRootState()?.routes.at(-1)?.name : undefined,
  );
}

interface RideOverlayState {
  /** Where the rider is, while there is a ride and they are not looking at it. */
  awayOn: 'tabs' | 'page' | null;
  isOfferingRecovery: boolean;
  returnToRide(): void;
  resumeRecovered(): void;
  saveRecovered(): void;
  decideLater(): void;
}

export function useRideOverlays(): RideOverlayState {
  const { recording } = useApp();
  const navigation = useNavigation();
  const controls = useRideControls();
  const topScreen = useTopScreen();
  const { hasRide, isRecovered } = useLiveRide((ride) => ({
    hasRide: ride !== null,
    isRecovered: ride?.isRecovered ?? false,
  }));
  const [wasOffered, setOffered] = useState(false);
  const isOnRide = topScreen !== undefined && OWN_SCREENS.includes(topScreen);
  const isAway = hasRide && topScreen !== undefined && !isOnRide;
  // The ride's own screens make the same offer.
  if (isOnRide && !wasOffered) setOffered(true);

  function returnToRide(): void {
    const screen = screenOfRide(recording.snapshot());
    if (screen) navigation.navigate(screen, undefined, { pop: true });
  }

  return {
    awayOn: isAway ? (topScreen === 'Tabs' ? 'tabs' : 'page') : null,
    isOfferingRecovery: isAway && isRecovered && !wasOffered,
    returnToRide,
    decideLater: () => setOffered(true),
    resumeRecovered() {
      controls.resume();
      returnToRide();
    },
    saveRecovered() {
      controls.end();
      returnToRide();
    },
  };
}
