import { NavigationContext } from '@react-navigation/native';
import {
  keepPreviousData,
  QueryClient,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { use, useEffect } from 'react';
import type { App } from '../bootstrap';
import type { Core } from '../wiring/core';
import { useApp } from './useApp';

/** What a screen needs to show a read: its data once there, else that it is loading or why it failed. */
export type Stored<Data> = Pick<UseQueryResult<Data>, 'data' | 'error'> & { refetch(): unknown };

/** A query is read again after each commit that changes one of its `meta.tables`. */
export function createQueryClient({ db }: Core): QueryClient {
  const client = new QueryClient({
    defaultOptions: {
      // The data is on this device: the network is beside the point, and a read is cheaper than a cache.
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  db.onChange((changed) => {
    const outdated = client.getQueryCache().findAll({
      predicate: ({ meta }) =>
        (meta?.tables as string[] | undefined)?.some((table) => changed.has(table)) ?? false,
    });
    for (const query of outdated) {
      const readAgain = (): Promise<void> =>
        client.invalidateQueries({ queryKey: query.queryKey, exact: true }, { cancelRefetch: false });
      // A read under way may predate this commit. Waiting for it also folds a burst of commits into one read.
      void (query.state.fetchStatus === 'fetching' ? readAgain().then(readAgain) : readAgain());
    }
  });
  return client;
}

interface StoredRead<Data> {
  key: readonly unknown[];
  /** The tables that the answer depends on. */
  tables: readonly string[];
  read(app: App): Promise<Data>;
  /** Shows the last key's data until the new key's arrives, as a filter should. */
  keepPrevious?: boolean;
  enabled?: boolean;
}

/** For a query's `enabled`: a screen that is out of view reads nothing, and catches up when it returns. */
export function useReadingInView(): () => boolean {
  const navigation = use(NavigationContext);
  const client = useQueryClient();
  useEffect(
    () =>
      navigation?.addListener('focus', () => {
        void client.refetchQueries(
          { type: 'active', predicate: ({ state }) => state.isInvalidated || state.status === 'pending' },
          { cancelRefetch: false },
        );
      }),
    [client, navigation],
  );
  return () => navigation?.isFocused() ?? true;
}

export function useStored<Data>({
  key,
  tables,
  read,
  keepPrevious,
  enabled,
}: StoredRead<Data>): Stored<Data> {
  const app = useApp();
  const isInView = useReadingInView();
  return useQuery({
    queryKey: key,
    queryFn: () => read(app),
    meta: { tables },
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    enabled: enabled !== false && isInView,
  });
}
