import { useMemo, useState } from 'react';
import { hasReadings } from '../../domain/activity/stretches';
import type { Samples } from '../../domain/samples';
import { i18n } from '../../i18n';
import { useAction, type Action } from '../useAction';
import { useApp } from '../useApp';

interface RouteMaker {
  hasTrack: boolean;
  /** Set once the route is made. */
  routeId: string | null;
  make: Action;
}

export function useMakeRoute(name: string, samples: Samples): RouteMaker {
  const { routes, notify } = useApp();
  const [made, setMade] = useState<{ from: Samples; routeId: string } | null>(null);
  return {
    hasTrack: useMemo(() => hasReadings(samples, 'lat'), [samples]),
    routeId: made?.from === samples ? made.routeId : null,
    make: useAction(async () => {
      const route = await routes.fromRide(name.trim() || i18n.t('routes.previewTitle'), samples);
      setMade({ from: samples, routeId: route.id });
      notify({ kind: 'success', title: i18n.t('routes.made') });
    }),
  };
}
