import type { Route } from '../../domain/records/route';
import type { Course } from '../../domain/route/course';
import { useStored, type Stored } from '../useStored';

export function useRoutes(): Stored<Route[]> {
  return useStored({ key: ['routes'], tables: ['routes'], read: ({ routes }) => routes.list() });
}

/** Its data is null without an id, and once the route is deleted. */
export function useCourse(id: string | null | undefined): Stored<Course | null> {
  return useStored({
    key: ['course', id ?? null],
    tables: ['routes'],
    read: async ({ routes }) => (id ? routes.course(id) : null),
  });
}
