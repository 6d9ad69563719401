import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BikeSheet } from '../../components/rider/BikeSheet';
import { Button, Card, EmptyState, Loaded, Pill, Screen } from '../../components/ui';
import type { Bike } from '../../src/domain/records/bike';
import { useRiddenBikes } from '../../src/hooks/rider/useBikes';
import { useFormat } from '../../src/hooks/usePreferences';

export default function BikesScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const stored = useRiddenBikes();
  const [editing, setEditing] = useState<{ bike?: Bike } | null>(null);
  const addButton = <Button icon="add" title={t('bikes.add')} onPress={() => setEditing({})} />;
  return (
    <Screen>
      <Loaded from={stored}>
        {(bikes) =>
          bikes.length === 0 ? (
            <EmptyState
              icon="bicycle"
              tone="route"
              title={t('bikes.emptyTitle')}
              message={t('bikes.emptyBody')}
            >
              {addButton}
            </EmptyState>
          ) : (
            <>
              {bikes.map((bike) => (
                <Card
                  key={bike.id}
                  icon={bike.isEbike ? 'battery-charging' : 'bicycle'}
                  tone={bike.archived ? 'muted' : 'route'}
                  title={bike.name}
                  subtitle={t('bikes.usage', {
                    count: bike.rideCount,
                    distance: format.distance(bike.distanceM, 0).text,
                  })}
                  accessory={
                    bike.archived ? (
                      <Pill tone="muted" title={t('bikes.archived')} />
                    ) : (
                      bike.isEbike && <Pill title={t('bikes.ebike')} />
                    )
                  }
                  onPress={() => setEditing({ bike })}
                />
              ))}
              {addButton}
            </>
          )
        }
      </Loaded>
      {editing && <BikeSheet bike={editing.bike} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
