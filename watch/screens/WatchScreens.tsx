import type { ReactNode } from 'react';
import { useLiveRide } from '../../src/hooks/recording/useLiveRide';
import { useIsWet } from '../../src/hooks/watch/useWrist';
import { Face } from '../components/Face';
import { WristNotice } from '../components/WristNotice';
import { RecoveryScreen } from './RecoveryScreen';
import { RideScreen } from './RideScreen';
import { StartScreen } from './StartScreen';
import { SummaryScreen } from './SummaryScreen';

const SCREENS = { start: StartScreen, ride: RideScreen, recovery: RecoveryScreen, summary: SummaryScreen };

/** The recording decides which screen is open, so a relaunch lands where the rider left off. */
export function WatchScreens(): ReactNode {
  const isWet = useIsWet();
  const name = useLiveRide((ride) => {
    if (!ride) return 'start';
    if (isWet) return 'ride';
    if (ride.status === 'ended') return 'summary';
    return ride.isRecovered ? 'recovery' : 'ride';
  });
  const Screen = SCREENS[name];
  return (
    <Face>
      <Screen />
      <WristNotice />
    </Face>
  );
}
