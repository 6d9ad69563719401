import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hasReadings } from '../../../src/domain/activity/stretches';
import type { DeliveryChooser } from '../../../src/hooks/deliveries/useDeliveryChoices';
import { MAX_NAME_LENGTH } from '../../../src/hooks/formFields';
import type { RideReview } from '../../../src/hooks/ride/useRideSummary';
import { useFormat } from '../../../src/hooks/usePreferences';
import type { SummaryEdits } from '../../../src/services/recording/recordingTypes';
import { DeliveryToggles } from '../../deliveries/DeliveryToggles';
import { CourseMap } from '../../map/CourseMap';
import { BikePicker, RideTypePicker } from '../../rider/RidePickers';
import { LapsCard } from '../../rideReport/LapsCard';
import { RideMetricsCard } from '../../rideReport/RideMetricsCard';
import { ZoneDistributionCard } from '../../rideReport/ZoneDistributionCard';
import { MakeRouteButton } from '../../routes/MakeRouteButton';
import { Card, Columns, Row, Stack, Text, TextField, Thumbnail } from '../../ui';
import { IntervalsCard } from '../../workouts/IntervalsCard';
import { RampResultCard } from '../../workouts/RampResultCard';
import { NewBestsCard } from './NewBestsCard';

interface SummaryCardsProps {
  review: RideReview;
  edits: SummaryEdits;
  onEdit(changes: SummaryEdits): void;
}

function NameCard({ review: { ride, defaultName }, edits, onEdit }: SummaryCardsProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card>
      <Row>
        <Thumbnail
          svg={ride.thumbnailSvg}
          icon="bicycle"
          tone={ride.kind === 'indoor' ? 'primary' : 'route'}
        />
        <Stack gap="none" grow>
          <Text variant="heading">{t(`ride.${ride.kind}Title`)}</Text>
          <Text variant="caption" tone="muted">
            {t('rideSummary.when', {
              date: format.date(ride.localDate, 'weekday'),
              time: format.timeOfDay(ride.startAt, ride.utcOffsetMin),
            })}
          </Text>
        </Stack>
      </Row>
      <TextField
        label={t('common.name')}
        value={edits.name ?? defaultName}
        placeholder={defaultName}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        selectTextOnFocus
        onChangeText={(name) => onEdit({ name })}
      />
    </Card>
  );
}

export function SummaryCards({
  uploads,
  ...props
}: SummaryCardsProps & { uploads: DeliveryChooser }): ReactNode {
  const { t } = useTranslation();
  const { review, edits, onEdit } = props;
  const { ride, samples } = review;
  const { type, bikeId } = { ...ride, ...edits };
  return (
    <Columns
      first={
        <>
          <NameCard {...props} />
          <RampResultCard ride={ride} />
          <NewBestsCard bests={review.newBests} />
          <RideMetricsCard ride={ride} />
          <Card icon="bicycle" tone="route" title={t('rideSetup.rideAndBike')}>
            <RideTypePicker value={type} onChange={(chosen) => onEdit({ type: chosen })} />
            <BikePicker value={bikeId} onChange={(chosen) => onEdit({ bikeId: chosen })} />
          </Card>
          <DeliveryToggles {...uploads} />
        </>
      }
      second={
        <>
          {ride.kind === 'outdoor' && hasReadings(samples, 'lat') && (
            <View style={styles.map}>
              <CourseMap track={samples} />
            </View>
          )}
          <ZoneDistributionCard ride={ride} />
          <IntervalsCard ride={ride} samples={samples} />
          <LapsCard ride={ride} samples={samples} onChange={(laps) => onEdit({ laps })} />
          <MakeRouteButton name={edits.name?.trim() || review.defaultName} samples={samples} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ map: { height: 260 } });
