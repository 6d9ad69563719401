import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnsentStatus } from '../../src/hooks/deliveries/useRideDeliveries';
import { Pill, Row } from '../ui';
import { STATUS_LOOKS } from './looks';

/** Marks a listed ride that has not reached everywhere yet. It draws nothing for the others. */
export function DeliveryBadge({ rideId }: { rideId: string }): ReactNode {
  const { t } = useTranslation();
  const status = useUnsentStatus(rideId);
  return status ? (
    <Row>
      <Pill {...STATUS_LOOKS[status]} title={t(`deliveries.badges.${status}`)} />
    </Row>
  ) : null;
}
