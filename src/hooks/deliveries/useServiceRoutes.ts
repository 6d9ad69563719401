import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { i18n } from '../../i18n';
import type { ListedRoute } from '../../ports/services';
import type { CatalogueImport } from '../../services/deliveries/routeCatalogue';
import { useAction, type Action } from '../useAction';
import { useApp } from '../useApp';
import { useStored } from '../useStored';

export interface OfferedRoute {
  route: ListedRoute;
  isImported: boolean;
  isPicked: boolean;
}

export interface ServiceRoutes {
  /** Undefined until the first page has come. */
  routes: OfferedRoute[] | undefined;
  error: unknown;
  reload(): unknown;
  /** Null after the last page. */
  more: { load(): unknown; busy: boolean } | null;
  pickedCount: number;
  toggle(id: string): void;
  pickAll(isPicked: boolean): void;
  importPicked: Action;
  importedShare: number;
  refused: CatalogueImport['refused'];
}

export function useServiceRoutes(): ServiceRoutes {
  const { routeCatalogue, notify } = useApp();
  const navigation = useNavigation();
  const [pickedIds, setPickedIds] = useState<ReadonlySet<string>>(new Set());
  const [importedShare, setImportedShare] = useState(0);
  const [refused, setRefused] = useState<CatalogueImport['refused']>([]);
  const importedIds = new Set(
    useStored({ key: ['importedRouteIds'], tables: ['routes'], read: routeCatalogue.importedIds }).data,
  );
  const pages = useInfiniteQuery({
    queryKey: ['serviceRoutes'],
    queryFn: ({ pageParam, signal }) => routeCatalogue.page(pageParam, signal),
    initialPageParam: null as string | null,
    getNextPageParam: ({ nextPage }) => nextPage,
  });

  // A route that is added between two pages pushes another onto both.
  const byId = new Map(pages.data?.pages.flatMap(({ items }) => items.map((route) => [route.id, route])));
  const routes = [...byId.values()].map((route) => {
    const isImported = importedIds.has(route.id);
    return { route, isImported, isPicked: !isImported && pickedIds.has(route.id) };
  });
  const picked = routes.filter(({ isPicked }) => isPicked).map(({ route }) => route);

  return {
    routes: pages.data && routes,
    error: pages.isFetching ? null : pages.error,
    reload: pages.refetch,
    more: pages.hasNextPage ? { load: pages.fetchNextPage, busy: pages.isFetching } : null,
    pickedCount: picked.length,
    importedShare,
    refused,
    pickAll: (isPicked) => setPickedIds(new Set(isPicked ? byId.keys() : [])),
    toggle: useCallback(
      (id: string) =>
        setPickedIds(
          (before) => new Set(before.has(id) ? [...before].filter((other) => other !== id) : [...before, id]),
        ),
      [],
    ),

    importPicked: useAction(async () => {
      setRefused([]);
      const outcome = await routeCatalogue.importAll(picked, setImportedShare);
      setRefused(outcome.refused);
      const count = outcome.added.length;
      if (count > 0) notify({ kind: 'success', title: i18n.t('serviceRoutes.added', { count }) });
      if (outcome.refused.length === 0 && navigation.isFocused()) {
        navigation.navigate('Tabs', { screen: 'Routes' }, { pop: true });
      }
    }),
  };
}
