import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Samples } from '../../src/domain/samples';
import { useRideDetail, type RideDetailModel } from '../../src/hooks/history/useRideDetail';
import type { RideDetail } from '../../src/services/history/historyService';
import { DeliveryStatusCard } from '../deliveries/DeliveryStatusCard';
import { LapsCard } from '../rideReport/LapsCard';
import { RideMetricsCard } from '../rideReport/RideMetricsCard';
import { ZoneDistributionCard } from '../rideReport/ZoneDistributionCard';
import { Banner, Button, Columns, EmptyState, Loaded, Screen } from '../ui';
import { IntervalsCard } from '../workouts/IntervalsCard';
import { RampResultCard } from '../workouts/RampResultCard';
import { PeaksCard } from './PeaksCard';
import { ReplayCard } from './ReplayCard';
import { RideActions } from './RideActions';
import { RideHeading } from './RideHeading';

interface RideDetailViewProps {
  rideId: string;
  /** Beside the list there is room for only one column. */
  hasWholeScreen?: boolean;
  onOpen(rideId: string): void;
  /** Called once the ride is deleted. */
  onLeave(): void;
}

interface RideCardsProps extends RideDetailViewProps, Pick<RideDetailModel, 'edit' | 'remove'> {
  detail: RideDetail;
  samples: Samples;
}

function RideCards({
  detail,
  samples,
  edit,
  remove,
  hasWholeScreen,
  onOpen,
  onLeave,
}: RideCardsProps): ReactNode {
  const { t } = useTranslation();
  const { ride, countedInsteadId } = detail;
  const first = (
    <>
      <RampResultCard ride={ride} />
      <RideMetricsCard ride={ride} />
      <ReplayCard samples={samples} />
    </>
  );
  const second = (
    <>
      <PeaksCard detail={detail} onExclude={(excludedFromBests) => edit.run({ excludedFromBests })} />
      <ZoneDistributionCard ride={ride} />
      <IntervalsCard ride={ride} samples={samples} />
      <LapsCard ride={ride} samples={samples} onChange={(laps) => edit.run({ laps })} />
      <DeliveryStatusCard rideId={ride.id} />
      <RideActions ride={ride} samples={samples} remove={remove} onDeleted={onLeave} />
    </>
  );
  return (
    <>
      <RideHeading detail={detail} />
      {countedInsteadId !== null && (
        <Banner title={t('rideDetail.copyTitle')} detail={t('rideDetail.copyBody')}>
          <Button
            variant="outline"
            title={t('rideDetail.openCounted')}
            onPress={() => onOpen(countedInsteadId)}
          />
        </Banner>
      )}
      {hasWholeScreen ? (
        <Columns first={first} second={second} />
      ) : (
        <>
          {first}
          {second}
        </>
      )}
    </>
  );
}

export function RideDetailView(props: RideDetailViewProps): ReactNode {
  const { t } = useTranslation();
  const { detail, samples, ...actions } = useRideDetail(props.rideId);
  return (
    <Screen width={props.hasWholeScreen ? 'columns' : 'page'}>
      <Loaded from={detail}>
        {(found) =>
          found ? (
            <Loaded from={samples}>
              {(rows) => <RideCards {...props} {...actions} detail={found} samples={rows} />}
            </Loaded>
          ) : (
            <EmptyState
              icon="trash"
              tone="muted"
              title={t('rideDetail.goneTitle')}
              message={t('rideDetail.goneBody')}
            >
              <Button variant="outline" title={t('common.close')} onPress={props.onLeave} />
            </EmptyState>
          )
        }
      </Loaded>
    </Screen>
  );
}
