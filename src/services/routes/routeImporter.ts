import type { Route } from '../../domain/records/route';
import type { PickedFile } from '../../ports/files';
import { createSerialQueue } from '../../utils/serialQueue';
import type { RouteService } from './routeService';

export interface RouteImportState {
  reading: { fileName: string; share: number } | null;
  /** The files of the latest import that gave no route. */
  refused: { fileName: string; error: unknown }[];
}

/** Imports files one by one. A file that is refused never stops the rest. */
export type RouteImporter = (files: readonly PickedFile[]) => Promise<Route[]>;

interface Needs {
  routes: RouteService;
  publish(state: RouteImportState): void;
}

export function createRouteImporter({ routes, publish }: Needs): RouteImporter {
  const enqueue = createSerialQueue();
  return (files) =>
    enqueue(async () => {
      const added: Route[] = [];
      let refused: RouteImportState['refused'] = [];
      for (const file of files) {
        const onProgress = (share: number): void =>
          publish({ reading: { fileName: file.name, share }, refused });
        onProgress(0);
        try {
          added.push(await routes.importFile(file, { onProgress }));
        } catch (error) {
          refused = [...refused, { fileName: file.name, error }];
        }
      }
      publish({ reading: null, refused });
      return added;
    });
}
