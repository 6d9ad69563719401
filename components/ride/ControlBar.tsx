import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLiveRide } from '../../src/hooks/recording/useLiveRide';
import { useRideControls } from '../../src/hooks/ride/useRideControls';
import { useRideScale } from '../../src/hooks/ride/useRideScale';
import { Button, Row } from '../ui';

const BUTTON_HEIGHT = 56;

export function ControlBar(): ReactNode {
  const { t } = useTranslation();
  const controls = useRideControls();
  const isPaused = useLiveRide((ride) => ride?.status === 'paused');
  const scale = useRideScale();
  const look = { grow: true, scale, style: { minHeight: BUTTON_HEIGHT * scale } };
  return (
    <Row gap="sm">
      <Button {...look} variant="neutral" icon="flag" title={t('ride.lap')} onPress={controls.lap} />
      {/* One button for both, so that a remote's focus stays on it. */}
      <Button
        {...look}
        icon={isPaused ? 'play' : 'pause'}
        title={t(isPaused ? 'ride.resume' : 'ride.pause')}
        onPress={controls.togglePause}
      />
      <Button {...look} variant="danger" icon="stop" title={t('ride.end')} onPress={controls.askToEnd} />
    </Row>
  );
}
