import type { RideParams } from '../../src/types/navigation/ride';
import type { ScreenGroup } from '../screenGroup';
import IndoorRideScreen from './indoor';
import IndoorSetupScreen from './indoor-setup';
import OutdoorRideScreen from './outdoor';
import OutdoorSetupScreen from './outdoor-setup';
import RideSummaryScreen from './summary';

export const RIDE_SCREENS: ScreenGroup<RideParams> = {
  IndoorSetup: { component: IndoorSetupScreen, path: 'start/indoor', title: 'ride.indoorTitle' },
  OutdoorSetup: { component: OutdoorSetupScreen, path: 'start/outdoor', title: 'ride.outdoorTitle' },
  IndoorRide: {
    component: IndoorRideScreen,
    path: 'ride/indoor',
    title: 'ride.indoorTitle',
    fullScreen: true,
  },
  OutdoorRide: {
    component: OutdoorRideScreen,
    path: 'ride/outdoor',
    title: 'ride.outdoorTitle',
    fullScreen: true,
  },
  RideSummary: { component: RideSummaryScreen, path: 'ride/summary', title: 'ride.summaryTitle' },
};
