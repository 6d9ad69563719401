import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeletedRides } from '../../src/hooks/sync/useDeletedRides';
import { useFormat } from '../../src/hooks/usePreferences';
import { KEPT_DAYS } from '../../src/services/sync/deletedRideService';
import { Button, Card, Divider, ListRow, Loaded, Text } from '../ui';

const FIRST_SHOWN = 5;
const MORE_SHOWN = 20;

export function DeletedRidesCard({ showsEmpty }: { showsEmpty: boolean }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { stored, restore } = useDeletedRides();
  const [shownCount, setShownCount] = useState(FIRST_SHOWN);
  if (!showsEmpty && !stored.error && !stored.data?.length) return null;
  return (
    <Card
      icon="trash"
      tone="danger"
      title={t('sync.deleted.title')}
      subtitle={t('sync.deleted.subtitle', { days: KEPT_DAYS })}
    >
      <Loaded from={stored}>
        {(deleted) => (
          <>
            {deleted.length === 0 && <Text tone="muted">{t('sync.deleted.empty')}</Text>}
            {deleted.slice(0, shownCount).map(({ ride, daysLeft }, index) => (
              <Fragment key={ride.id}>
                <Divider />
                <ListRow
                  title={ride.name}
                  detail={t('sync.deleted.detail', {
                    count: daysLeft,
                    date: format.date(ride.localDate, 'day'),
                    duration: format.duration(ride.durationS),
                  })}
                >
                  <Button
                    variant="link"
                    title={t('sync.deleted.restore')}
                    label={t('sync.deleted.restoreRide', { name: ride.name })}
                    onPress={() => restore.run([deleted[index]])}
                  />
                </ListRow>
              </Fragment>
            ))}
            {deleted.length > shownCount && (
              <Button
                variant="neutral"
                title={t('sync.deleted.showMore')}
                onPress={() => setShownCount(shownCount + MORE_SHOWN)}
              />
            )}
            {deleted.length > 1 && (
              <Button
                variant="outline"
                icon="arrow-undo"
                title={t('sync.deleted.restoreAll', { total: format.number(deleted.length) })}
                busy={restore.busy}
                onPress={() => restore.run(deleted)}
              />
            )}
          </>
        )}
      </Loaded>
    </Card>
  );
}
