import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  useDeliveryActions,
  useRideDeliveries,
  type RideDelivery,
} from '../../src/hooks/deliveries/useRideDeliveries';
import { SPACE } from '../../src/theme';
import { Button, Card, Divider, ListRow, Loaded, Pill, Row, Stack } from '../ui';
import { DESTINATION_LOOKS, REMEDY_ICONS, STATUS_LOOKS } from './looks';

const ICON_TILE_WIDTH = 40;

function DeliveryRow({ delivery }: { delivery: RideDelivery }): ReactNode {
  const { t } = useTranslation();
  const { mend, turnOff } = useDeliveryActions(delivery);
  const { outlet, status, reason, remedy, failure } = delivery;
  const canTurnOff = status === 'pending' || status === 'failed';
  const named = (title: string): { title: string; label: string } => ({
    title,
    label: `${title}, ${outlet.name}`,
  });
  return (
    <Stack gap="none" role="group" aria-label={outlet.name}>
      <ListRow
        {...DESTINATION_LOOKS[outlet.destination]}
        title={outlet.name}
        detail={(status === 'failed' && failure) || t(`deliveries.reasons.${reason}`)}
      >
        <Pill {...STATUS_LOOKS[status]} title={t(`deliveries.statuses.${status}`)} />
      </ListRow>
      <Row wrap gap="none" style={styles.actions}>
        {remedy && (
          <Button
            {...named(t(`deliveries.remedies.${remedy}`))}
            variant="link"
            icon={REMEDY_ICONS[remedy]}
            busy={mend.busy}
            onPress={mend.run}
          />
        )}
        {canTurnOff && (
          <Button {...named(t('deliveries.turnOff'))} variant="link" icon="close" onPress={turnOff.run} />
        )}
      </Row>
    </Stack>
  );
}

/** Where a saved ride has gone, what holds it up, and what the rider can do about that. */
export function DeliveryStatusCard({ rideId }: { rideId: string }): ReactNode {
  const { t } = useTranslation();
  const stored = useRideDeliveries(rideId);
  if (stored.data?.length === 0) return null;
  return (
    <Card title={t('deliveries.uploads')} icon="cloud-upload" tone="speed">
      <Loaded from={stored}>
        {(deliveries) =>
          deliveries.map((delivery) => (
            <Fragment key={rideId + delivery.outlet.destination}>
              <Divider />
              <DeliveryRow delivery={delivery} />
            </Fragment>
          ))
        }
      </Loaded>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { marginLeft: ICON_TILE_WIDTH + SPACE.gap, columnGap: SPACE.lg },
});
