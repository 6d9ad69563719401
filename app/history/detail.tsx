import type { ReactNode } from 'react';
import { RideDetailView } from '../../components/rideDetail/RideDetailView';
import type { ScreenProps } from '../../src/types/navigation';

export default function RideDetailScreen({ route, navigation }: ScreenProps<'RideDetail'>): ReactNode {
  const { rideId } = route.params;
  return (
    <RideDetailView
      key={rideId}
      rideId={rideId}
      hasWholeScreen
      onOpen={(otherId) => navigation.setParams({ rideId: otherId })}
      onLeave={() =>
        navigation.canGoBack() ? navigation.goBack() : navigation.replace('Tabs', { screen: 'History' })
      }
    />
  );
}
