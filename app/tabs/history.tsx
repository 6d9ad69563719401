import type { ReactNode } from 'react';
import { NoRidesCard } from '../../components/history/NoRidesCard';
import { RideList } from '../../components/history/RideList';
import { RideDetailView } from '../../components/rideDetail/RideDetailView';
import { Screen, SplitView } from '../../components/ui';
import { useRideHistory } from '../../src/hooks/history/useRideHistory';
import { useLiveRide } from '../../src/hooks/recording/useLiveRide';

function RideBrowser(): ReactNode {
  const history = useRideHistory();
  const { periods, shownId, open } = history;
  if (periods.charted.data?.firstDay === null) {
    return (
      <Screen>
        <NoRidesCard />
      </Screen>
    );
  }
  return (
    <SplitView
      list={<RideList history={history} />}
      detail={
        shownId && <RideDetailView key={shownId} rideId={shownId} onOpen={open} onLeave={() => open(null)} />
      }
    />
  );
}

export default function RideHistoryScreen(): ReactNode {
  // Each ride starts the list afresh, or an old filter or scroll position would hide the one just saved.
  return <RideBrowser key={useLiveRide((ride) => ride?.setup.id)} />;
}
