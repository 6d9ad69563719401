import { routeGpx } from '../../domain/formats/gpxWriter';
import type { Course } from '../../domain/route/course';
import { gpxFile } from '../../services/files/gpxFile';
import { useAction, type Action } from '../useAction';
import { useApp } from '../useApp';

interface RouteActions {
  rename: Action<[string]>;
  exportGpx: Action;
  remove: Action;
}

export function useRouteActions(course: Course): RouteActions {
  const { routes, ports } = useApp();
  const { id, name } = course.route;
  return {
    rename: useAction((newName: string) => routes.rename(id, newName)),
    exportGpx: useAction(async () => ports.files?.share(gpxFile(name, routeGpx(course), ports.clock))),
    remove: useAction(() => routes.remove(id)),
  };
}
