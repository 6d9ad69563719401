import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import type { RideHistory } from '../../src/hooks/history/useRideHistory';
import { SPACE } from '../../src/theme';
import { EmptyState, Loaded, Stack, usePageStyle } from '../ui';
import { FilterBar } from './FilterBar';
import { RideCard } from './RideCard';
import { TotalsSection } from './TotalsSection';

export function RideList({ history }: { history: RideHistory }): ReactNode {
  const { t } = useTranslation();
  const { rides, periods, shownId, open, loadMore } = history;
  return (
    <FlatList
      testID="ride-list"
      data={rides.error ? [] : rides.data}
      extraData={shownId}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <RideCard ride={item} isShown={item.id === shownId} onOpen={open} />}
      contentContainerStyle={[usePageStyle(), { gap: 0 }]}
      initialNumToRender={6}
      windowSize={7}
      onEndReached={loadMore}
      onEndReachedThreshold={2}
      ListHeaderComponentStyle={{ paddingBottom: SPACE.gap }}
      ListHeaderComponent={
        <Stack>
          <TotalsSection periods={periods} />
          <FilterBar history={history} />
        </Stack>
      }
      ListEmptyComponent={
        <Stack>
          <Loaded from={rides}>
            {() => (
              <EmptyState
                icon="funnel"
                title={t('history.noMatchTitle')}
                message={t('history.noMatchBody')}
              />
            )}
          </Loaded>
        </Stack>
      }
    />
  );
}
