import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Ride } from '../../src/domain/records/ride';
import type { Samples } from '../../src/domain/samples';
import type { Action } from '../../src/hooks/useAction';
import { ExportRideButton } from '../rideFiles/ExportRideButton';
import { MakeRouteButton } from '../routes/MakeRouteButton';
import { Button, ConfirmDialog, Row, Stack } from '../ui';

interface RideActionsProps {
  ride: Ride;
  samples: Samples;
  remove: Action;
  onDeleted(): void;
}

export function RideActions({ ride, samples, remove, onDeleted }: RideActionsProps): ReactNode {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  return (
    <Stack>
      <Row>
        <MakeRouteButton grow name={ride.name} samples={samples} />
        <ExportRideButton grow ride={ride} samples={samples} />
      </Row>
      <Button variant="danger" icon="trash" title={t('rideDetail.delete')} onPress={() => setAsking(true)} />
      {isAsking && (
        <ConfirmDialog
          destructive
          title={t('rideDetail.deleteTitle', { name: ride.name })}
          message={t('rideDetail.deleteBody')}
          confirmTitle={t('common.delete')}
          busy={remove.busy}
          onConfirm={async () => (await remove.run()) && onDeleted()}
          onCancel={() => setAsking(false)}
        />
      )}
    </Stack>
  );
}
