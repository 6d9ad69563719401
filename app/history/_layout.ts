import type { HistoryParams } from '../../src/types/navigation/history';
import type { ScreenGroup } from '../screenGroup';
import RideDetailScreen from './detail';

export const HISTORY_SCREENS: ScreenGroup<HistoryParams> = {
  RideDetail: { component: RideDetailScreen, path: 'history/:rideId', title: 'history.detailTitle' },
};
