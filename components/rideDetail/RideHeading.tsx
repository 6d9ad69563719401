import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../src/hooks/usePreferences';
import type { RideDetail } from '../../src/services/history/historyService';
import { Card, IconButton, Pill, Row, Stack, Text } from '../ui';
import { EditRideSheet } from './EditRideSheet';

export function RideHeading({ detail: { ride, bikeName, route } }: { detail: RideDetail }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const [isEditing, setEditing] = useState(false);
  return (
    <>
      <Stack gap="sm">
        <Row>
          <Stack gap="none" grow>
            <Text variant="title" role="heading" aria-level={2}>
              {ride.name}
            </Text>
            <Text tone="muted">
              {t('rideDetail.when', {
                date: format.date(ride.localDate),
                time: format.timeOfDay(ride.startAt, ride.utcOffsetMin),
                source: t(ride.origin === 'imported' ? 'rideDetail.imported' : `deviceKinds.${ride.device}`),
              })}
            </Text>
          </Stack>
          <IconButton
            icon="create-outline"
            tone="primary"
            label={t('rideDetail.edit')}
            onPress={() => setEditing(true)}
          />
        </Row>
        <Row wrap gap="sm">
          <Pill tone={ride.kind === 'indoor' ? 'primary' : 'route'} title={t(`rideKinds.${ride.kind}`)} />
          <Pill tone="plan" title={t(`rideTypes.${ride.type}`)} />
          {bikeName !== null && <Pill tone="muted" icon="bicycle" title={bikeName} />}
        </Row>
      </Stack>
      {route && (
        <Card
          icon="map"
          tone="route"
          title={route.name}
          subtitle={t('rideDetail.route')}
          label={t('rideDetail.openRoute', { name: route.name })}
          onPress={() => navigation.navigate('RoutePreview', { routeId: route.id })}
        />
      )}
      {isEditing && <EditRideSheet ride={ride} onClose={() => setEditing(false)} />}
    </>
  );
}
