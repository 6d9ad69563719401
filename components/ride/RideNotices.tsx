import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLiveRide } from '../../src/hooks/recording/useLiveRide';
import { TrainerProblemBanner } from '../sensors/TrainerProblemBanner';
import { Banner, Button } from '../ui';
import { LocationBanner } from './LocationBanner';

/** Whatever is wrong with the ride right now. Nothing, while all is well. */
export function RideNotices(): ReactNode {
  const { t } = useTranslation();
  const [dismissedSleepS, setDismissedSleepS] = useState(0);
  const { usesTrainer, isWriteFailing, locationProblem, isGpsLost, sleptS } = useLiveRide((ride) => ({
    usesTrainer: Boolean(ride?.indoor && !ride.setup.isPowerFree),
    isWriteFailing: ride?.isWriteFailing,
    locationProblem: ride?.locationProblem,
    isGpsLost: ride?.status === 'riding' && ride.outdoor?.gps === 'lost',
    sleptS: ride?.outdoor?.sleptS ?? 0,
  }));
  return (
    <>
      {isWriteFailing && <Banner kind="error" title={t('recording.writeFailing')} />}
      {usesTrainer && <TrainerProblemBanner />}
      {locationProblem && <LocationBanner problem={locationProblem} />}
      {isGpsLost && !locationProblem && (
        <Banner kind="warning" title={t('ride.noGps')} detail={t('ride.noGpsBody')} />
      )}
      {sleptS > 0 && sleptS !== dismissedSleepS && (
        <Banner title={t('recording.slept')}>
          <Button variant="neutral" title={t('common.close')} onPress={() => setDismissedSleepS(sleptS)} />
        </Banner>
      )}
    </>
  );
}
