import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { fileKindOf, HEAD_BYTES, type FileKind } from '../../domain/formats/fileKind';
import { i18n } from '../../i18n';
import type { PickedFile } from '../../ports/files';
import { Refusal } from '../../utils/refusal';
import { useRouteImport } from '../routes/useRouteImport';
import { useApp } from '../useApp';

export interface RefusedFile {
  fileName: string;
  error: unknown;
}

interface FileDrop {
  isHovering: boolean;
  /** Tracks that could be rides or routes. */
  undecided: PickedFile[];
  /** Null imports none of them. */
  decide(kind: 'ride' | 'route' | null): void;
  refused: RefusedFile[];
  dismissRefused(): void;
}

async function sortByKind(files: PickedFile[]): Promise<Record<FileKind, PickedFile[]>> {
  const sorted: Record<FileKind, PickedFile[]> = {
    ride: [],
    route: [],
    rideOrRoute: [],
    workout: [],
    unknown: [],
  };
  for (const file of files) {
    // A dropped folder cannot be read.
    const kind = await file
      .read(0, HEAD_BYTES)
      .then(fileKindOf)
      .catch((): FileKind => 'unknown');
    sorted[kind].push(file);
  }
  return sorted;
}

/** Imports each dropped file as what it is, and opens the screen that it lands on. */
export function useFileDrop(): FileDrop {
  const { ports, recording, rideImport, routeImportState, workouts, notify, report } = useApp();
  const navigation = useNavigation();
  const routeImport = useRouteImport();
  const [isHovering, setHovering] = useState(false);
  const [undecided, setUndecided] = useState<PickedFile[]>([]);
  const [refused, setRefused] = useState<RefusedFile[]>([]);
  const refuse = (...more: RefusedFile[]): void => setRefused((earlier) => [...earlier, ...more]);
  const mayLeaveScreen = (): boolean => recording.snapshot() === null;

  async function importRides(files: PickedFile[]): Promise<void> {
    if (mayLeaveScreen()) navigation.navigate('RideImport');
    await rideImport.start(files);
  }

  async function importRoutes(files: PickedFile[]): Promise<void> {
    if (mayLeaveScreen()) navigation.navigate('Tabs', { screen: 'Routes' }, { pop: true });
    await routeImport.importFiles(files);
    refuse(...routeImportState.getState().refused);
    routeImportState.setState({ refused: [] });
  }

  async function importWorkouts(files: PickedFile[]): Promise<void> {
    if (mayLeaveScreen()) navigation.navigate('Workouts');
    let count = 0;
    for (const file of files) {
      await workouts.importFile(file).then(
        ({ name }) =>
          notify({ kind: 'success', title: i18n.t('workouts.library.imported', { count: ++count, name }) }),
        (error) => refuse({ fileName: file.name, error }),
      );
    }
  }

  // Rides come last: they take longest, and their screen shows the progress.
  const importers = { workout: importWorkouts, route: importRoutes, ride: importRides };

  const receive = useEffectEvent(async (files: PickedFile[]) => {
    const sorted = await sortByKind(files);
    setUndecided((earlier) => [...earlier, ...sorted.rideOrRoute]);
    refuse(
      ...sorted.unknown.map(({ name }) => ({ fileName: name, error: new Refusal('desktop.drop.unknown') })),
    );
    for (const kind of ['workout', 'route', 'ride'] as const) {
      if (sorted[kind].length > 0) await importers[kind](sorted[kind]);
    }
  });
  useEffect(() => ports.fileDrops?.onHover(setHovering), [ports]);
  useEffect(() => ports.fileDrops?.onDrop((files) => void receive(files).catch(report)), [ports, report]);

  return {
    isHovering,
    undecided,
    refused,
    dismissRefused: () => setRefused([]),
    decide(kind) {
      setUndecided([]);
      if (kind) importers[kind](undecided).catch(report);
    },
  };
}
