import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { RouteList } from '../../components/routes/RouteList';
import { RoutePreview } from '../../components/routes/RoutePreview';
import { Loaded, SplitView } from '../../components/ui';
import { useRouteImport } from '../../src/hooks/routes/useRouteImport';
import { useCourse, useRoutes } from '../../src/hooks/routes/useRoutes';
import { useLayout } from '../../src/hooks/useLayout';

export default function RoutesScreen(): ReactNode {
  const navigation = useNavigation();
  const { isWide } = useLayout();
  const stored = useRoutes();
  const [chosenId, setChosenId] = useState<string | null>(null);
  const { pick } = useRouteImport(({ id }) => setChosenId(id));
  const beside = isWide ? (stored.data?.find(({ id }) => id === chosenId) ?? stored.data?.[0]) : undefined;
  const storedCourse = useCourse(beside?.id);
  const open = (routeId: string): void =>
    isWide ? setChosenId(routeId) : navigation.navigate('RoutePreview', { routeId });
  return (
    <SplitView
      list={
        <Loaded from={stored}>
          {(routes) => <RouteList routes={routes} selectedId={beside?.id} pick={pick} onOpen={open} />}
        </Loaded>
      }
      detail={
        beside && (
          <Loaded from={storedCourse}>
            {(course) => course && <RoutePreview key={beside.id} course={course} />}
          </Loaded>
        )
      }
    />
  );
}
