import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/ui';
import { useLiveRide } from '../../src/hooks/recording/useLiveRide';
import { useRideControls } from '../../src/hooks/ride/useRideControls';
import { useWetMode } from '../../src/hooks/watch/useWrist';
import { PillButton, RoundButton } from '../components/Buttons';
import { Page } from '../components/Page';
import { SensorsScreen } from './SensorsScreen';

export function ControlsScreen({ onBack }: { onBack(): void }): ReactNode {
  const { t } = useTranslation();
  const controls = useRideControls();
  const wetMode = useWetMode();
  const { pause, isEnduro } = useLiveRide((ride) => ({
    pause: ride?.pause,
    isEnduro: ride?.isEnduro ?? false,
  }));
  const [showsSensors, setShowsSensors] = useState(false);
  const thenBack = (act: () => void) => () => {
    act();
    onBack();
  };

  if (showsSensors) return <SensorsScreen onBack={() => setShowsSensors(false)} />;
  return (
    <Page title={t('watch.controls')} onBack={onBack}>
      <Row gap="none">
        {/* End asks nothing, since the summary offers Resume. */}
        <RoundButton tone="danger" icon="stop" title={t('ride.end')} onPress={controls.end} />
        <RoundButton
          filled
          tone="primary"
          icon={pause ? 'play' : 'pause'}
          title={t(pause ? 'ride.resume' : 'ride.pause')}
          onPress={thenBack(controls.togglePause)}
        />
        <RoundButton
          tone="speed"
          icon="water"
          title={t('watch.wetMode.title')}
          onPress={thenBack(wetMode.start)}
        />
      </Row>
      {(pause === 'auto' || pause === 'manual') && (
        <PillButton
          icon="lock-closed"
          tone="warning"
          title={t('ride.stayPaused')}
          onPress={thenBack(controls.stayPaused)}
        />
      )}
      <PillButton
        role="checkbox"
        aria-checked={isEnduro}
        icon={isEnduro ? 'checkmark-circle' : 'ellipse-outline'}
        title={t('watch.enduroLaps')}
        onPress={() => controls.setEnduro(!isEnduro)}
      />
      <PillButton icon="bluetooth" title={t('rideSetup.sensors')} onPress={() => setShowsSensors(true)} />
    </Page>
  );
}
