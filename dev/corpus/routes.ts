import { SURFACES, type Surface } from '../../src/domain/records/route';
import { segmentAt } from '../../src/domain/route/course';
import { metresBySurface } from '../../src/domain/route/surfaces';
import type { SurveyedRoute } from '../../src/domain/route/survey';
import { surveyFile } from '../../src/services/routes/routeService';
import { Refusal } from '../../src/utils/refusal';
import { fileAt } from '../inspect/inspector';
import { courseFrom } from '../routes/roads';
import { checkEntries, faultsIn, type CorpusCheck, type CorpusEntry } from './expectations';

const END_TOLERANCE_DEG = 0.00002;

function faultsOfRoute(surveyed: SurveyedRoute, entry: CorpusEntry): string[] {
  const { route, points, segments } = courseFrom(surveyed);
  const metres = metresBySurface(surveyed.surfaceRuns);
  const spots = (entry.expect.surface_spots?.value ?? []) as { at_m: number; surface: Surface }[];
  const endAt = (name: string, index: number): number[] => {
    const actual = [points.lat[index], points.lon[index]];
    const expected = (entry.expect[name]?.value ?? []) as number[];
    const isNear = actual.every((degrees, axis) => Math.abs(degrees - expected[axis]) <= END_TOLERANCE_DEG);
    return isNear ? expected : actual;
  };
  return faultsIn(
    {
      result: 'route',
      name: surveyed.name,
      point_count: points.length,
      distance_m: route.distanceM,
      has_elevation: route.hasElevation,
      filtered_gain_m: route.gainM,
      start: endAt('start', 0),
      end: endAt('end', points.length - 1),
      surface_spots: spots.map((spot) => ({ ...spot, surface: segmentAt(segments, spot.at_m).surface })),
      ...Object.fromEntries(SURFACES.map((surface) => [`surface_${surface}_m`, metres[surface]])),
    },
    entry,
  );
}

export const check: CorpusCheck = (folder) =>
  checkEntries(folder, async (path, entry) => {
    try {
      return faultsOfRoute(await surveyFile(fileAt(path), async () => undefined), entry);
    } catch (error) {
      if (!(error instanceof Refusal) || error.key !== 'routeFiles.noTrack') throw error;
      return faultsIn({ result: 'no_track_found' }, entry);
    }
  });
