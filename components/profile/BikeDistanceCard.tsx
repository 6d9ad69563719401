import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../src/hooks/usePreferences';
import type { RiddenBike } from '../../src/services/rider/bikeService';
import { Card } from '../ui';
import { ShareRow } from './ShareRow';

export function BikeDistanceCard({ bikes }: { bikes: RiddenBike[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const ridden = bikes.filter(({ rideCount }) => rideCount > 0).sort((a, b) => b.distanceM - a.distanceM);
  if (ridden.length === 0) return null;
  return (
    <Card icon="bicycle" tone="route" title={t('fitness.bikesTitle')}>
      {ridden.map(({ id, name, archived, rideCount, distanceM }) => (
        <ShareRow
          key={id}
          tone={archived ? 'outline' : 'route'}
          title={name}
          detail={t('history.rideCount', { count: rideCount })}
          value={format.distance(distanceM, 0).text}
          share={distanceM / ridden[0].distanceM}
        />
      ))}
    </Card>
  );
}
