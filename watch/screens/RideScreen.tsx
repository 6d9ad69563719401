import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, Stack } from '../../components/ui';
import { useLiveRide } from '../../src/hooks/recording/useLiveRide';
import { useRideControls } from '../../src/hooks/ride/useRideControls';
import { useBack, useIsWet } from '../../src/hooks/watch/useWrist';
import { EdgeButton } from '../components/Buttons';
import { FieldPages } from '../components/FieldPages';
import { RideStatus } from '../components/RideStatus';
import { WetModeShield } from '../components/WetModeShield';
import { ControlsScreen } from './ControlsScreen';

function RideButtons({ onControls }: { onControls(): void }): ReactNode {
  const { t } = useTranslation();
  const { lap, resume } = useRideControls();
  // Enduro riders press Lap while they stand at a stage's start, so auto-pause leaves it in place.
  const isPausedByHand = useLiveRide((ride) => ride?.pause === 'manual' || ride?.pause === 'held');
  useBack(onControls);
  return (
    <Row gap="xs">
      <EdgeButton
        filled
        side="left"
        tone={isPausedByHand ? 'warning' : 'primary'}
        icon={isPausedByHand ? 'play' : 'flag'}
        title={t(isPausedByHand ? 'ride.resume' : 'ride.lap')}
        onPress={isPausedByHand ? resume : lap}
      />
      <EdgeButton side="right" icon="ellipsis-horizontal" title={t('watch.controls')} onPress={onControls} />
    </Row>
  );
}

export function RideScreen(): ReactNode {
  const isWet = useIsWet();
  const [page, setPage] = useState(0);
  const [showsControls, setShowsControls] = useState(false);
  if (showsControls && !isWet) return <ControlsScreen onBack={() => setShowsControls(false)} />;
  return (
    <>
      <Stack gap="none" grow>
        <RideStatus />
        <FieldPages page={page} onPage={setPage} />
      </Stack>
      {isWet ? <WetModeShield /> : <RideButtons onControls={() => setShowsControls(true)} />}
    </>
  );
}
