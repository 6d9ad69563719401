import { useNavigation } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { NO_FILTER, type ListedRide, type RideFilter, type RideQuery } from '../../domain/history/listing';
import { chartedSteps, periodBefore, type Period } from '../../domain/history/periods';
import { PAGE_SIZE, type PeriodTotals } from '../../services/history/historyService';
import type { LocalDate } from '../../utils/localDate';
import { useBikes } from '../rider/useBikes';
import { useApp } from '../useApp';
import { useLayout } from '../useLayout';
import { useReadingInView, useStored, type Stored } from '../useStored';
import { useToday } from '../useToday';

export interface PeriodBrowser {
  period: Period;
  /** 0 is the period that holds today. */
  stepsBack: number;
  charted: Stored<{ period: Period; bars: PeriodTotals[]; firstDay: LocalDate | null }>;
  show(period: Period, stepsBack?: number): void;
}

export interface RideHistory {
  periods: PeriodBrowser;
  filter: RideFilter;
  filterBikeName: string | null;
  /** Choosing an earlier period starts the list there. */
  until: LocalDate | null;
  rides: Stored<ListedRide[]>;
  /** The ride beside the list, on a wide screen. */
  shownId: string | null;
  setFilter(filter: RideFilter): void;
  loadMore(): void;
  /** Null goes back to the newest. */
  open(rideId: string | null): void;
}

function usePeriodBrowser(filter: RideFilter, today: LocalDate): PeriodBrowser {
  const [{ period, stepsBack }, setShown] = useState({ period: 'week' as Period, stepsBack: 0 });
  const steps = chartedSteps(period, stepsBack);
  return {
    period,
    stepsBack,
    show: (chosen, back = 0) => setShown({ period: chosen, stepsBack: back }),
    charted: useStored({
      key: ['rideTotals', filter, period, steps, today],
      tables: ['rides'],
      keepPrevious: true,
      read: async ({ history }) => ({
        period,
        bars: await history.totals(filter, period, steps),
        firstDay: await history.firstDay(),
      }),
    }),
  };
}

const joinPages = ({ pages }: { pages: ListedRide[][] }): ListedRide[] => pages.flat();

export function useRideHistory(): RideHistory {
  const { history } = useApp();
  const navigation = useNavigation();
  const { isWide } = useLayout();
  const today = useToday();
  const [chosenFilter, setFilter] = useState(NO_FILTER);
  const [chosenId, setChosenId] = useState<string | null>(null);
  const bike = useBikes().data?.find(({ id }) => id === chosenFilter.bikeId);
  const filter = { ...chosenFilter, bikeId: bike?.id ?? null };
  const periods = usePeriodBrowser(filter, today);
  const until = periods.stepsBack > 0 ? periodBefore(periods.period, today, periods.stepsBack).to : null;

  const rides = useInfiniteQuery({
    queryKey: ['ridePages', filter, until],
    meta: { tables: ['rides'] },
    enabled: useReadingInView(),
    initialPageParam: null as RideQuery['after'],
    queryFn: ({ pageParam }) => history.page({ filter, until, after: pageParam }),
    getNextPageParam: (page): RideQuery['after'] => page[PAGE_SIZE - 1] ?? null,
    placeholderData: keepPreviousData,
    select: joinPages,
  });

  return {
    periods,
    filter,
    until,
    rides,
    setFilter,
    filterBikeName: bike?.name ?? null,
    shownId: isWide ? (chosenId ?? rides.data?.[0]?.id ?? null) : null,
    loadMore: () => void (rides.hasNextPage && rides.fetchNextPage({ cancelRefetch: false })),
    open: useCallback(
      (rideId) =>
        isWide || rideId === null ? setChosenId(rideId) : navigation.navigate('RideDetail', { rideId }),
      [isWide, navigation],
    ),
  };
}
