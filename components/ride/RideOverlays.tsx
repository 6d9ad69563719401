import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsAskedToEnd, useRideControls } from '../../src/hooks/ride/useRideControls';
import { useRideOverlays } from '../../src/hooks/ride/useRideOverlays';
import { ConfirmDialog } from '../ui';
import { RecoverySheet } from './RecoverySheet';
import { ReturnPill } from './ReturnPill';

/** What a ride shows above whichever screen is open. */
export function RideOverlays(): ReactNode {
  const { t } = useTranslation();
  const controls = useRideControls();
  const isAskedToEnd = useIsAskedToEnd();
  const { awayOn, isOfferingRecovery, ...actions } = useRideOverlays();
  return (
    <>
      {awayOn && <ReturnPill floats={awayOn === 'tabs'} onPress={actions.returnToRide} />}
      {isOfferingRecovery && (
        <RecoverySheet
          onResume={actions.resumeRecovered}
          onSave={actions.saveRecovered}
          onClose={actions.decideLater}
        />
      )}
      {isAskedToEnd && (
        <ConfirmDialog
          icon="stop"
          title={t('ride.endTitle')}
          message={t('ride.endBody')}
          confirmTitle={t('ride.endConfirm')}
          cancelTitle={t('ride.keepRiding')}
          onConfirm={controls.end}
          onCancel={controls.keepRiding}
        />
      )}
    </>
  );
}
