import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLiveRide } from '../../src/hooks/recording/useLiveRide';
import { useRideControls } from '../../src/hooks/ride/useRideControls';
import { useFormat } from '../../src/hooks/usePreferences';
import { EdgeButton, PillButton } from '../components/Buttons';
import { FaceText } from '../components/Face';
import { Page } from '../components/Page';

export function RecoveryScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { resume, end } = useRideControls();
  const soFar = useLiveRide(
    (ride) => ride && `${format.stopwatch(ride.timerS)} · ${format.distance(ride.distanceM).text}`,
  );
  return (
    <Page
      title={t('ride.paused.recovered.title')}
      tone="warning"
      edge={<EdgeButton filled tone="primary" icon="play" title={t('ride.resume')} onPress={resume} />}
    >
      <FaceText variant="title" scale={0.9}>
        {soFar}
      </FaceText>
      <PillButton icon="stop" tone="danger" title={t('ride.endConfirm')} onPress={end} />
    </Page>
  );
}
