import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NO_FILTER, type RideFilter } from '../../src/domain/history/listing';
import { RIDE_TYPES } from '../../src/domain/records/ride';
import type { RideHistory } from '../../src/hooks/history/useRideHistory';
import { useBikes } from '../../src/hooks/rider/useBikes';
import { useFormat } from '../../src/hooks/usePreferences';
import { Button, Chip, ChipGroup, IconButton, Row, Sheet, Stack, Text, type Choice } from '../ui';

function FilterSheet({
  history: { filter, setFilter },
  onClose,
}: {
  history: RideHistory;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const bikes = useBikes().data ?? [];
  const kinds = (['indoor', 'outdoor'] as const).map((value) => ({ value, title: t(`rideKinds.${value}`) }));
  const types = RIDE_TYPES.map((value) => ({ value, title: t(`rideTypes.${value}`) }));
  const ownBikes = bikes.map(({ id, name }) => ({ value: id, title: name }));

  function group<Field extends keyof RideFilter>(
    field: Field,
    label: string,
    choices: Choice<RideFilter[Field]>[],
  ): ReactNode {
    return (
      <Stack gap="sm">
        <Text variant="control">{label}</Text>
        <ChipGroup<RideFilter[Field] | null>
          label={label}
          choices={[{ value: null, title: t('history.all') }, ...choices]}
          value={filter[field]}
          onChange={(value) => setFilter({ ...filter, [field]: value })}
        />
      </Stack>
    );
  }

  return (
    <Sheet title={t('history.filterTitle')} onClose={onClose}>
      {group('kind', t('history.where'), kinds)}
      {group('type', t('bikes.rideType'), types)}
      {bikes.length > 0 && group('bikeId', t('bikes.bike'), ownBikes)}
      <Button title={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}

export function FilterBar({ history }: { history: RideHistory }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [isChoosing, setChoosing] = useState(false);
  const { filter, filterBikeName, until, setFilter } = history;
  const chosen = [
    filter.kind && t(`rideKinds.${filter.kind}`),
    filter.type && t(`rideTypes.${filter.type}`),
    filterBikeName,
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <Row gap="xs">
      <Stack gap="none" grow>
        <Text variant="heading" role="heading" aria-level={2} numberOfLines={2}>
          {chosen || t('history.allRides')}
        </Text>
        {until !== null && (
          <Text variant="caption" tone="muted">
            {t('history.ridesUntil', { date: format.date(until) })}
          </Text>
        )}
      </Stack>
      {chosen !== '' && (
        <IconButton
          icon="close-circle"
          tone="muted"
          label={t('history.clearFilter')}
          onPress={() => setFilter(NO_FILTER)}
        />
      )}
      <Chip
        icon="funnel"
        title={t('history.filter')}
        selected={chosen !== ''}
        onPress={() => setChoosing(true)}
      />
      {isChoosing && <FilterSheet history={history} onClose={() => setChoosing(false)} />}
    </Row>
  );
}
