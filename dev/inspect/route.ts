import { surveyFile } from '../../src/services/routes/routeService';
import { courseFrom } from '../routes/roads';
import { fileAt, type Inspector } from './inspector';

export const inspect: Inspector = async (path) => {
  const surveyed = await surveyFile(fileAt(path), async () => undefined);
  const { route, segments } = courseFrom(surveyed);
  return {
    name: surveyed.name,
    distance_m: route.distanceM,
    gain_m: route.gainM,
    segments: segments.map(({ startM, endM, gradePct, surface }) => ({
      start_m: startM,
      end_m: endM,
      grade_pct: gradePct,
      surface,
    })),
  };
};
